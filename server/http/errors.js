import { RuleError } from '#entities';

export const notFound = (message) => new RuleError(404, 'not_found', message);

export const conflict = (code, message) => new RuleError(409, code, message);

export const notJson = () =>
  new RuleError(400, 'not_json', 'The request must be JSON, sent as application/json.');

// SQLite reports a used-up quota or file size limit as a failed write.
const DISK_FULL = /^(SQLITE_(FULL|IOERR_(WRITE|SHMSIZE))|ENOSPC|EDQUOT|EFBIG|53100)$/;

// Network errors, SQLite's I/O errors, and PostgreSQL's classes for connections, resources and shutdown.
const DATABASE_AWAY = /^(E[A-Z_]+|SQLITE_(BUSY|IOERR|CANTOPEN).*|(08|53|57)...)$/;
const CONNECTION_LOST = /connection (terminated|error)|timeout exceeded when trying to connect/i;

const sizeOf = (bytes) => `${bytes / 1024 / 1024} MB`;

function asRuleError(error, request) {
  if (error.validationContext === 'body' && request.body === undefined) return notJson();
  if (error instanceof RuleError) return error;
  if (error.statusCode === 413) {
    const limit = sizeOf(request.routeOptions.bodyLimit);
    return new RuleError(413, 'too_large', `That is too large to send. The limit is ${limit}.`);
  }
  if (error.code?.startsWith?.('FST_ERR_CTP') && error.statusCode < 500) return notJson();
  if (error.statusCode < 500) return new RuleError(400, 'bad_request', 'The request could not be read.');
  if (DISK_FULL.test(error.code)) {
    return new RuleError(503, 'storage_full', "The server's disk is full, so nothing was saved there.");
  }
  if (DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new RuleError(503, 'unavailable', 'The server cannot reach its database. Try again shortly.');
  }
  return new RuleError(500, 'server_error', 'Something went wrong on the server. Try again shortly.');
}

export function replyWithError(error, request, reply) {
  const { status, code, message, id, field, retryAfter } = asRuleError(error, request);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, code);
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.status(status).type('application/json').send({ error: { code, message, id, field } });
}

/** What the log keeps of an error. Its message and details are left out, since they can quote people's data. */
export const describeError = (error) => ({
  type: error.name,
  code: error.code,
  stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
});
