// The real server, for tests of the whole app under the phone presets.
import { once } from 'node:events';
import { request } from 'node:http';
import axios from 'axios';

/** Loads a module of the server's as Node itself would. Jest's own loader has no `import.meta`. */
export const fromNode = process.getBuiltinModule('module').createRequire(expect.getState().testPath);

/** Jest has no XMLHttpRequest, which is what axios uses on a phone. */
async function overNodeHttp({ baseURL, url, params = {}, method, headers, data }) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value != null));
  const sent = request(`${baseURL}${url}?${query}`, {
    method,
    headers: data ? { ...headers } : { Authorization: headers.Authorization ?? '' },
  }).end(data);
  const [reply] = await once(sent, 'response');
  const text = (await reply.setEncoding('utf8').toArray()).join('');
  const response = { status: reply.statusCode, headers: reply.headers, data: text && JSON.parse(text) };
  if (response.status >= 400) throw Object.assign(new Error('Refused'), { response });
  return response;
}

export function startServer() {
  axios.defaults.adapter = overNodeHttp;
  return fromNode('../../server/testing/command.js').spawnServer();
}
