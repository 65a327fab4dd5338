import { readConfig, type StartOptions } from '#platform/startup/config.ts';
import { exitWithReason } from '#platform/startup/startup_error.ts';
import { startServer, type RunningServer } from './server.ts';

const ORPHAN_CHECK_MS = 250;

/** Runs the server until a signal comes, or until the process that started it is gone. */
export async function serve(
  environment: NodeJS.ProcessEnv,
  options: StartOptions = {},
): Promise<RunningServer> {
  const parent = process.ppid;
  try {
    const starting = startServer(readConfig(environment, options));
    let stopping: Promise<void> | undefined;
    // A signal during the start waits for it, so that PostgreSQL is not left running.
    const stop = (): void => {
      stopping ??= starting.then((server) => server.stop(), exitWithReason).then(() => process.exit());
    };
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
    setInterval(() => process.ppid !== parent && stop(), ORPHAN_CHECK_MS);
    const server = await starting;
    console.log(`Vitrine is running at ${server.ctx.origin()}`);
    return server;
  } catch (error) {
    return exitWithReason(error);
  }
}
