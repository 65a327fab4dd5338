import { existsSync } from 'node:fs';
import pg from 'pg';
import type { Config } from '#platform/startup/config.ts';
import { openDataDir } from '#platform/startup/data_dir.ts';
import { createDb, withSettings } from '#platform/database/connection.ts';
import { clusterDir, pidFile, runningSocketDir, socketUrl } from '#platform/database/own_postgres.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { isInstalled, type Connection } from './dump_repository.ts';

/** It has no time limits, and writes values in the forms that any PostgreSQL reads back. */
const SESSION = [
  'statement_timeout=0',
  'lock_timeout=0',
  'idle_in_transaction_session_timeout=0',
  'datestyle=ISO',
  'intervalstyle=postgres',
  'extra_float_digits=3',
];

export async function connect(connectionString: string, cleanup: AsyncDisposableStack): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString,
    onConnect: withSettings(SESSION),
    max: 1,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: 15_000,
  });
  cleanup.defer(() => pool.on('error', () => null).end());
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`The database cannot be reached: ${error.message || error.code}`);
  });
  client.on('error', () => null).release();
  return { db: createDb(pool), client };
}

function requireDatabase(config: Config): void {
  if (!config.DATABASE_URL && !existsSync(clusterDir(config.DATA_DIR)))
    throw new StartupError(
      `There is no database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
}

async function existingDatabaseUrl(config: Config, cleanup: AsyncDisposableStack): Promise<string> {
  if (config.DATABASE_URL) return config.DATABASE_URL;
  const socketDir = await runningSocketDir(config.DATA_DIR);
  if (socketDir) return socketUrl(socketDir);
  // It may be running in another container, and a second PostgreSQL would ruin its data.
  if (existsSync(pidFile(config.DATA_DIR)))
    throw new StartupError(
      `The database in ${config.DATA_DIR} was not stopped, and does not answer. Run this where the server runs and as its user, or start the server first.`,
    );
  return openDataDir(config, cleanup);
}

type Connect = (config: Config, cleanup: AsyncDisposableStack) => Promise<Connection>;

function connectingBy(findUrl: typeof openDataDir): Connect {
  return async (config, cleanup) => {
    requireDatabase(config);
    const connection = await connect(await findUrl(config, cleanup), cleanup);
    if (!(await isInstalled(connection.db)))
      throw new StartupError('Vitrine has never run on this database.');
    return connection;
  };
}

/** To a server's database, whether or not that server runs. */
export const connectToExisting = connectingBy(existingDatabaseUrl);
/** Refuses while a server runs on the data folder, and keeps one from starting there. */
export const connectToStopped = connectingBy(openDataDir);
