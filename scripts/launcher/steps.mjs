import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @type {(program: string, args: string[], cwd?: string) => boolean} */
export function succeeds(program, args, cwd = ROOT) {
  return spawnSync(program, args, { cwd, stdio: ['ignore', 'inherit', 'inherit'] }).status === 0;
}

/** @type {(program: string, args: string[], cwd?: string) => void} */
export function run(program, args, cwd = ROOT) {
  if (succeeds(program, args, cwd)) return;
  console.error(`This step failed: ${path.basename(program)} ${args.join(' ')}`);
  process.exit(1);
}

/** @type {(files: string[]) => string} */
export function digestOf(files) {
  const digest = createHash('sha256');
  for (const file of files) digest.update(file).update(readFileSync(path.join(ROOT, file)));
  return digest.digest('hex').slice(0, 16);
}

/**
 * Does the work unless `folder` was finished from the same inputs. Work that returns false is not finished.
 * @type {(title: string, folder: string, digest: string, work: () => unknown) => void}
 */
export function unlessFresh(title, folder, digest, work) {
  const stamp = path.join(folder, '.vitrine-stamp');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`${title}…`);
  if (work() === false) return;
  mkdirSync(folder, { recursive: true });
  writeFileSync(stamp, digest);
}

/** Left alone, glibc keeps the memory of large pictures after they are freed. */
export const MEMORY_SETTINGS = { MALLOC_MMAP_THRESHOLD_: '1048576' };

/**
 * Runs a script on the PATH's Node, and ends when it does.
 * @type {(script: string, args: string[]) => void}
 */
export function handOver(script, args) {
  const child = spawn('node', [path.join(ROOT, script), ...args], {
    stdio: 'inherit',
    env: { ...MEMORY_SETTINGS, ...process.env },
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']))
    process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));

  // npm, killed outright, cannot pass a signal on.
  const parent = process.ppid;
  if (process.env.npm_command) setInterval(() => process.ppid !== parent && child.kill(), 250);
}

/** When npm runs a script for some other project, its settings there must not steer the installs made here. */
export function forgetOuterInstall() {
  for (const name of ['global', 'prefix', 'location', 'omit', 'dry_run'])
    delete process.env[`npm_config_${name}`];
}
