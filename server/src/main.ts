import { readConfig } from '#platform/config.ts';
import { StartupError } from '#platform/startup_error.ts';
import { startServer } from './server.ts';

try {
  const server = await startServer(readConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void server.stop().then(() => process.exit()));
  console.log(`Vitrine is running at ${server.ctx.origin()}`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
