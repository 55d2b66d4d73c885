// Plain fetch, never the app's API client: a provider's 401 must not sign anyone out.

// A model on a computer at home can be slow.
const TIMEOUT_MS = 120_000;

const UNREACHABLE = 'The model cannot be reached. Check your connection and its address.';
const NO_CREDIT = 'Your account with the provider is out of credit.';
const CAUSES = {
  401: 'The provider did not accept your key.',
  402: NO_CREDIT,
  403: 'The provider does not allow this request.',
  404: 'The provider does not know this model or address.',
  413: 'This conversation is too long. Start a new one.',
  429: 'The provider’s rate or spending limit was reached. Try again later.',
};

export const unexpectedReply = () =>
  new Error('That address did not answer as a model does. Check it in AI key.');

function causeOf(status, { type, code }) {
  if ([type, code].includes('insufficient_quota')) return NO_CREDIT;
  return (
    CAUSES[status] ??
    (status >= 500 ? 'The provider is having trouble. Try again later.' : 'The provider refused.')
  );
}

function refusal(status, body, key) {
  const error = body?.error ?? {};
  const said = [error.message, error].find((text) => typeof text === 'string') ?? '';
  const detail = (key ? said.replaceAll(key, '…') : said).slice(0, 300);
  const message = causeOf(status, error) + (detail && ` It said: ${detail}`);
  return Object.assign(new Error(message), { status });
}

/** The JSON that a provider answers with. It posts when there is a `body`. */
export async function request(url, { key, headers, body }) {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), TIMEOUT_MS);
  const sending = body && {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
  const options = { headers, ...sending, credentials: 'omit', redirect: 'error', signal: stop.signal };
  const [response, reply] = await fetch(url, options)
    .then(async (answer) => [answer, await answer.json().catch(() => null)])
    .catch((cause) => Promise.reject(new Error(UNREACHABLE, { cause })))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw refusal(response.status, reply, key);
  if (!reply) throw unexpectedReply();
  return reply;
}

export function modelIdsOf({ data }) {
  if (!Array.isArray(data)) throw unexpectedReply();
  return data.map(({ id }) => id);
}
