import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { runningSocketDir, socketUrl } from '../server/src/platform/database/own_postgres.ts';
import { freePort } from '../server/src/platform/startup/free_port.ts';
import { MEMORY_SETTINGS } from './launcher/steps.mjs';

const MAIN = path.resolve(import.meta.dirname, '../server/src/main.ts');

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  dataDir: string;
  child: ChildProcess;
  stop(): Promise<void>;
}

/** A server in a process of its own, as users run it. With no `DATA_DIR` given, its data goes when it stops. */
export async function startServerProcess(
  settings: Record<string, string> = {},
  [program = '', ...args]: string[] = [process.execPath, MAIN],
): Promise<ServerProcess> {
  const dataDir = settings.DATA_DIR ?? (await mkdtemp('/tmp/vitrine-throwaway-'));
  if (!settings.DATA_DIR) await chmod(dataDir, 0o711);
  const port = settings.PORT ?? String(await freePort());
  const child = spawn(program, args, {
    env: { PATH: process.env.PATH, ...MEMORY_SETTINGS, ...settings, PORT: port, DATA_DIR: dataDir },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) =>
      chunk.includes('is running at') ? resolve() : process.stderr.write(chunk),
    );
    void exited.then(() => reject(new Error('The server stopped before it was ready.')));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: settings.DATABASE_URL ?? socketUrl((await runningSocketDir(dataDir)) ?? ''),
    dataDir,
    child,
    async stop() {
      child.kill('SIGTERM');
      await exited;
      if (!settings.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    },
  };
}
