// Everything in scripts/ may run before `npm ci` has, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const MOBILE = join(ROOT, 'mobile');

const GENERATED_FOLDERS = new Set(['node_modules', 'dist', 'ios', 'android', 'screenshots']);
const ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** A failure whose message says all that a person needs. */
export class StepError extends Error {}

/** The source files under `folder`, sorted, as paths from `root`. */
export const sourceFiles = (folder, root = ROOT) =>
  readdirSync(join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.') && !GENERATED_FOLDERS.has(name))
    .flatMap((entry) =>
      entry.isDirectory() ? sourceFiles(`${folder}/${entry.name}`, root) : `${folder}/${entry.name}`,
    )
    .sort();

/** Runs a Node script with its output shown. */
export async function runNode(label, args, { cwd = ROOT, env } = {}) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...ENV, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new StepError(`${label} failed.`);
}

/** Runs a command and shows its output only if it fails. A `spare` one gets only the processor time that is left over. */
export async function runSilently(command, args, { cwd = ROOT, shell, spare } = {}) {
  const child = spawn(command, args, { cwd, shell, env: { ...process.env, ...ENV } });
  if (spare) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new StepError(Buffer.concat(output).toString().trim());
}

/** Shows a line of dots until the promise `work` settles. */
export async function showProgress(label, work) {
  process.stderr.write(`${label} `);
  const dots = setInterval(() => process.stderr.write('.'), 2000);
  const [{ status, reason }] = await Promise.allSettled([work]);
  clearInterval(dots);
  console.error(status === 'fulfilled' ? ' done' : ' failed');
  if (reason) throw reason;
}

/** Runs work and says whether it succeeded. A failure is printed and fails the process. */
export async function main(work) {
  try {
    await work();
    return true;
  } catch (error) {
    console.error(error instanceof StepError ? error.message : error);
    process.exitCode = 1;
    return false;
  }
}
