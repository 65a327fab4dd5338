import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Server } from 'socket.io';
import type { Clock } from './clock.ts';
import type { Config } from './startup/config.ts';
import type { Db } from './database/connection.ts';
import type { TablePolicy } from './database/policies.ts';

/** Something that each running server has one of: an adapter, a worker pool, a cache. */
export type Resources = Map<object, { value: unknown; close(): unknown }>;

export interface Listener {
  hook: object;
  run(ctx: Context, payload: unknown): Promise<unknown> | void;
}

/** The first argument of every service. Inside `transaction`, `db` is that transaction. */
export interface Context {
  db: Db;
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  /** Where people reach this server, with no trailing slash. */
  origin(): string;
  /** A random key kept in the database, so that all servers sign alike. */
  secret: Buffer;
  boss: PgBoss;
  io: Server;
  listeners: readonly Listener[];
  policies: Record<string, TablePolicy>;
  resources: Resources;
  /** Set inside a transaction: its parent context, and what waits for its commit. */
  pending?: { outside: Context; effects: ((ctx: Context) => unknown)[] };
}
