const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';

/** A failed request. `code` is set only when our own server answered, not a proxy or a Wi-Fi portal. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(response) {
    const { code, message, id } = response?.data?.error ?? {};
    super(message ?? (response ? `The server gave an unexpected answer (${response.status}).` : UNREACHABLE));
    Object.assign(this, { status: response?.status, code, id, isOffline: !response });
  }
}
