import type { FastifyInstance } from 'fastify';
import type { Context, Listener } from './context.ts';
import type { Policies } from './database/policies.ts';
import type { RouteHandler } from './http/handler.ts';
import type { JobWorker } from './work/jobs.ts';
import type { EventHandler } from './realtime/realtime.ts';
import type { Sweep } from './work/sweeper.ts';

/** All that one area adds to the server. Each area's `index.ts` exports one. */
export interface Area {
  policies?: Policies;
  routes?: RouteHandler[];
  events?: EventHandler[];
  /** Its reactions to lower areas' hooks. */
  listeners?: Listener[];
  jobs?: JobWorker[];
  sweeps?: Sweep[];
  /** For what `routes` cannot express, such as a raw body. Runs in a Fastify scope of its own. */
  plugin?(app: FastifyInstance, ctx: Context): void | Promise<void>;
  /** Runs once the server listens. */
  start?(ctx: Context): void | Promise<void>;
}
