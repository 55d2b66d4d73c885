const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';

const unexpected = ({ status }) =>
  `The server gave an unexpected answer (${status}). On public Wi-Fi, you may have to sign in to the network first.`;

/** A failed request. `code` is set only when our own server answered, not a proxy or a Wi-Fi portal. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(response) {
    const error = response?.data?.error;
    const { code, message, id, field } = typeof error?.code === 'string' ? error : {};
    super(message ?? (response ? unexpected(response) : UNREACHABLE));
    Object.assign(this, { status: response?.status, code, id, field, isOffline: !response });
  }
}

/** A Wi-Fi portal can answer 200 to anything, so a reply that is acted on must have our `field`. */
export function expecting(field, body) {
  if (body?.[field] === undefined) throw new ApiError({ status: 200 });
  return body;
}
