// Everything in scripts/ may run before `npm ci` has, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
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

/** Runs a step that shows a line of dots as it goes, and its output only if it fails. */
export async function runQuietly(label, command, args, { cwd = ROOT, shell } = {}) {
  process.stderr.write(`${label} `);
  const dots = setInterval(() => process.stderr.write('.'), 2000);
  const child = spawn(command, args, { cwd, shell, env: { ...process.env, ...ENV } });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close').finally(() => clearInterval(dots));
  console.error(code === 0 ? ' done' : ' failed');
  if (code !== 0) throw new StepError(Buffer.concat(output).toString().trim());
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
