import { create } from 'axios';
import { ApiError } from './ApiError.js';

const TIMEOUT_MS = 30_000;
const OUR_TYPES = /^(application\/json|image\/)/;

/** An axios instance that resolves to the reply's body and rejects with an ApiError. */
export function createClient(addressOf, config) {
  const client = create({ timeout: TIMEOUT_MS, ...config });
  client.interceptors.request.use((request) => ({ ...request, baseURL: addressOf() }));
  client.interceptors.response.use(
    (response) => {
      if (response.status !== 204 && !OUR_TYPES.test(response.headers['content-type']))
        throw new ApiError(response);
      return response.data;
    },
    (error) => Promise.reject(new ApiError(error.response)),
  );
  return client;
}

/** Signs each request with the session's token. A 401 gets one refresh and one more try. */
export function signedIn(client, { accessToken, refresh }) {
  const send = (config, token) =>
    client.request({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });

  async function request(config) {
    const token = accessToken();
    try {
      return await send(config, token);
    } catch (error) {
      if (error.status !== 401) throw error;
      await refresh(token);
      return send(config, accessToken());
    }
  }

  const withBody = (method) => (url, data, config) => request({ ...config, method, url, data });
  return {
    get: (url, config) => request({ ...config, url }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: withBody('delete'),
  };
}
