import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const CORS = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*, authorization' };

/** A model's server on loopback. It answers with `replies`, each `[status, body]`, in turn, and keeps its `requests`. */
export async function startMockProvider(t, ...replies) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (method === 'OPTIONS') return response.writeHead(204, CORS).end();
    requests.push({ method, url, headers, body: JSON.parse((await text(request)) || 'null') });
    const [status, body] = replies.shift();
    return response.writeHead(status, CORS).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  t.after(close);
  return { address: `http://127.0.0.1:${server.address().port}/v1`, requests, replies, close };
}

export const openAiSays = (content) => [
  200,
  { choices: [{ message: { role: 'assistant', content }, finish_reason: 'stop' }] },
];

export function openAiCalls(name, json) {
  const call = { id: 'call_1', type: 'function', function: { name, arguments: json } };
  const message = { role: 'assistant', content: null, tool_calls: [call] };
  return [200, { choices: [{ message, finish_reason: 'tool_calls' }] }];
}
