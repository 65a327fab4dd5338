import { spawnSync } from 'node:child_process';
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
