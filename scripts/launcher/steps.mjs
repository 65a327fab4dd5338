import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** @type {(program: string, args: string[], cwd?: string) => void} */
export function run(program, args, cwd = ROOT) {
  const { status } = spawnSync(program, args, { cwd, stdio: ['ignore', 'inherit', 'inherit'] });
  if (status === 0) return;
  console.error(`This step failed: ${path.basename(program)} ${args.join(' ')}`);
  process.exit(status ?? 1);
}

/** @type {(files: string[]) => string} */
export function digestOf(files) {
  const digest = createHash('sha256');
  for (const file of files) digest.update(file).update(readFileSync(path.join(ROOT, file)));
  return digest.digest('hex').slice(0, 16);
}

/**
 * Does the work unless `folder` was finished from the same inputs.
 * @type {(title: string, folder: string, digest: string, work: () => void) => void}
 */
export function unlessFresh(title, folder, digest, work) {
  const stamp = path.join(folder, '.vitrine-stamp');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`${title}…`);
  work();
  mkdirSync(folder, { recursive: true });
  writeFileSync(stamp, digest);
}

/**
 * Runs a script on the PATH's Node, and ends when it does.
 * @type {(script: string, args: string[]) => void}
 */
export function handOver(script, args) {
  const child = spawn('node', [path.join(ROOT, script), ...args], { stdio: 'inherit' });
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
