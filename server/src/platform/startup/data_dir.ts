import { hash } from 'node:crypto';
import { once } from 'node:events';
import { chmod, mkdir, realpath, rm, stat } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import path from 'node:path';
import { isRoot, type Config } from './config.ts';
import { startOwnPostgres } from '../database/own_postgres.ts';
import { StartupError } from './startup_error.ts';

/** Uploads and other working files. Emptied at each start. */
export function scratchDir(dataDir: string): string {
  return path.join(dataDir, 'vitrine-scratch');
}

async function listen(socketPath: string): Promise<Server> {
  const lock = createServer((caller) => caller.end()).listen(socketPath);
  await once(lock, 'listening');
  return lock.unref();
}

/** The lock is a listening socket, which the system frees however the process ends. */
async function lock(dataDir: string): Promise<Server> {
  const socketPath = `/tmp/vitrine-${hash('sha256', await realpath(dataDir)).slice(0, 24)}.lock`;
  return listen(socketPath).catch(async () => {
    const held = await once(connect(socketPath), 'connect').then(
      () => true,
      () => false,
    );
    if (held)
      throw new StartupError(`Vitrine is already running on ${dataDir}. Stop it, or set another DATA_DIR.`);
    await rm(socketPath, { force: true });
    return listen(socketPath);
  });
}

/** Makes the folder this process's own, until the returned function is called. */
export async function claimDataDir(dataDir: string): Promise<() => void> {
  try {
    await mkdir(dataDir, { recursive: true });
    // PostgreSQL's user must pass through. Everything inside is closed to others.
    if (isRoot()) await chmod(dataDir, (await stat(dataDir)).mode | 0o011);
    await mkdir(scratchDir(dataDir), { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new StartupError(
      `DATA_DIR ${dataDir} cannot be written (${(error as NodeJS.ErrnoException).code}). Choose another folder.`,
    );
  }
  const held = await lock(dataDir);
  await rm(scratchDir(dataDir), { recursive: true });
  await mkdir(scratchDir(dataDir), { mode: 0o700 });
  return () => held.close();
}

/** The database's address: the operator's, or that of a PostgreSQL which lasts as long as `cleanup`. */
export async function openDataDir(config: Config, cleanup: AsyncDisposableStack): Promise<string> {
  cleanup.defer(await claimDataDir(config.DATA_DIR));
  if (config.DATABASE_URL) return config.DATABASE_URL;
  return cleanup.adopt(await startOwnPostgres(config.DATA_DIR), (postgres) => postgres.stop()).url();
}
