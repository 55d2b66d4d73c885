// The real server, for tests of the whole app under the phone presets.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';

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

export async function startServer() {
  axios.defaults.adapter = overNodeHttp;
  const dataDir = mkdtempSync(join(tmpdir(), 'household-native-'));
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    HOST: '127.0.0.1',
    PORT: '0',
    ECB_URL: '',
    NBP_URL: '',
  };
  const child = spawn(process.execPath, ['../server/cli.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const [line] = await once(child.stdout, 'data');
  return {
    url: /http\S+/.exec(line)[0],
    async close() {
      child.kill();
      await once(child, 'exit');
      rmSync(dataDir, { recursive: true });
    },
  };
}
