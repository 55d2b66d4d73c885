import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** A folder that goes when the process ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'household-'));
  process.setMaxListeners(0).on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const launch = (args, env, stdio) =>
  spawn(process.execPath, [CLI, ...args], {
    env: { PORT: '0', ECB_URL: '', NBP_URL: '', DATA_DIR: env.DATA_DIR ?? temporaryFolder(), ...env },
    stdio,
  });

/** Runs the real command to its end. Gives `{ out, errors, code }`. */
export async function runCommand(args, env = {}) {
  const child = launch(args, env);
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, errors, code };
}

/** The real server in a process of its own, on loopback, until the test `t` ends or `close(signal)`. */
export async function spawnServer(t, env = {}, { errors = 'inherit' } = {}) {
  const child = launch([], env, ['ignore', 'pipe', errors]);
  const ended = once(child, 'exit');
  const close = (signal) => {
    child.kill(signal);
    return ended;
  };
  t?.after(() => close());
  const [line] = await Promise.race([once(child.stdout, 'data'), ended]);
  const [url] = /http\S+/.exec(line) ?? [];
  if (!url) throw new Error('The server did not start.');
  return { url, pid: child.pid, now: Date.now, close };
}
