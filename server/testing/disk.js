import { execFileSync, spawnSync } from 'node:child_process';

/** The options of a test that calls `limitFiles`. */
export const NEEDS_FILE_LIMITS = {
  skip: Boolean(spawnSync('prlimit', ['--version']).error) && 'needs prlimit',
};

/**
 * Has the kernel refuse a process any write past `bytes` into a file, as a full disk would, but with
 * no privileges. Gives a function that makes room again.
 */
export function limitFiles(pid, bytes) {
  const setLimit = (limit) => void execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${limit}:`]);
  setLimit(bytes);
  return () => setLimit('unlimited');
}
