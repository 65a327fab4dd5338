import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DestinationStream } from 'pino';
import { attachFileStore, openFileStore } from '#adapters/file_store.ts';
import { authenticate } from '#features/accounts/public.ts';
import type { Area } from '#platform/area.ts';
import { Clock } from '#platform/clock.ts';
import type { Config } from '#platform/startup/config.ts';
import type { Context } from '#platform/context.ts';
import { openDataDir } from '#platform/startup/data_dir.ts';
import { createDb, createPool, type Db } from '#platform/database/connection.ts';
import { claimInstallation } from '#platform/database/installation_repository.ts';
import { migrate } from '#platform/database/migrate.ts';
import { EventBus } from '#platform/realtime/event_bus.ts';
import { isPortFree } from '#platform/startup/free_port.ts';
import { createHttp } from '#platform/http/create_http.ts';
import { registerRoute } from '#platform/http/register_route.ts';
import { requestsFinished } from '#platform/http/under_way.ts';
import { createBoss, createQueues, startWorkers } from '#platform/work/jobs.ts';
import { createLogger } from '#platform/startup/logger.ts';
import { createRealtime, serveEvents } from '#platform/realtime/realtime.ts';
import { closeResources } from '#platform/resources.ts';
import { StartupError } from '#platform/startup/startup_error.ts';
import { createSweeper, type Sweeper } from '#platform/work/sweeper.ts';
import { productAreas } from './areas.ts';
import { requireSameStore } from './operating/store_place.ts';

export interface RunningServer {
  ctx: Context;
  /** Its address on this machine. */
  url: string;
  databaseUrl: string;
  sweeper: Sweeper;
  stop(): Promise<void>;
}

function listenHost(config: Config): string {
  if (config.mode === 'deployment') return config.HOST ?? '0.0.0.0';
  return config.mode === 'lan' ? '0.0.0.0' : '127.0.0.1';
}

/** Anyone can sign in as anyone in local mode, so the two kinds of data never mix. */
async function prepareDatabase(db: Db, config: Config, clock: Clock): Promise<Buffer> {
  await migrate(db);
  const deployment = config.mode === 'deployment';
  const installation = await claimInstallation(db, deployment);
  if (installation.deployment !== deployment) {
    throw new StartupError(
      deployment
        ? 'This database was made in local mode and cannot be deployed. Start on a new one, and move collections by export and import.'
        : 'This database belongs to a deployment. Set PUBLIC_URL to serve it.',
    );
  }
  clock.offsetMs = installation.clockOffsetMs;
  return installation.secret;
}

export async function startServer(config: Config, logTo?: DestinationStream): Promise<RunningServer> {
  const host = listenHost(config);
  if (!(await isPortFree(config.PORT, host))) {
    throw new StartupError(`Port ${config.PORT} is in use. Stop what is using it, or set another PORT.`);
  }
  await using cleanup = new AsyncDisposableStack();
  const log = createLogger(config, logTo);
  const onDatabaseError = (err: Error): void => log.warn({ err }, 'database connection lost');

  const files = await openFileStore(config);
  const databaseUrl = await openDataDir(config, cleanup);
  const pool = cleanup.adopt(createPool(databaseUrl, config.DATABASE_POOL_SIZE, onDatabaseError), (pool) =>
    pool.end(),
  );
  // Jobs and socket events have their own connections, so that busy requests cannot starve them.
  const sidePool = cleanup.adopt(createPool(databaseUrl, 5, onDatabaseError), (pool) => pool.end());
  const db = createDb(pool);
  const clock = new Clock();
  const secret = await prepareDatabase(db, config, clock);
  await requireSameStore(db, config, files);

  const areas: Area[] = [...productAreas];
  if (config.mode !== 'deployment')
    areas.push(...(await import('#local/areas.ts')).localAreas(() => sweeper));
  const fromAreas = <Part>(part: (area: Area) => Part[] | undefined): Part[] =>
    areas.flatMap((area) => part(area) ?? []);

  const app = await createHttp(config, log);
  const eventBus = cleanup.use(new EventBus(databaseUrl, sidePool));
  const port = (): number => (app.server.address() as AddressInfo | null)?.port ?? config.PORT;
  const ctx: Context = {
    db,
    config,
    clock,
    log,
    secret,
    origin: () => config.PUBLIC_URL ?? `http://${config.lanAddress ?? 'localhost'}:${port()}`,
    boss: createBoss(sidePool),
    io: createRealtime(app.server, eventBus, onDatabaseError),
    listeners: fromAreas((area) => area.listeners),
    policies: Object.assign({}, ...areas.map((area) => area.policies)),
    resources: new Map(),
  };
  attachFileStore(ctx, files);
  const sweeper = createSweeper(
    ctx,
    fromAreas((area) => area.sweeps),
  );
  const jobs = fromAreas((area) => area.jobs);
  cleanup.defer(() => ctx.io.close().catch(() => undefined));
  cleanup.defer(() => closeResources(ctx.resources));
  cleanup.defer(() => ctx.boss.stop({ timeout: 3000 }));
  cleanup.defer(() => sweeper.stop());
  cleanup.defer(async () => {
    ctx.io.engine.close();
    const closed = app.close();
    await Promise.race([closed.then(() => requestsFinished(ctx)), sleep(3000, null, { ref: false })]);
    app.server.closeAllConnections();
    await closed;
  });

  for (const handler of fromAreas((area) => area.routes)) registerRoute(app, ctx, authenticate, handler);
  for (const area of areas.filter((area) => 'plugin' in area))
    await app.register(async (scope) => area.plugin?.(scope, ctx));
  serveEvents(
    ctx,
    fromAreas((area) => area.events),
    authenticate,
  );
  await createQueues(ctx, jobs);
  await app.listen({ host, port: config.PORT });
  for (const area of areas) await area.start?.(ctx);
  await startWorkers(ctx, jobs);
  sweeper.start();

  const running = cleanup.move();
  return { ctx, url: `http://127.0.0.1:${port()}`, databaseUrl, sweeper, stop: () => running.disposeAsync() };
}
