import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, SECOND } from '../clock.ts';
import type { Context } from '../context.ts';
import {
  claimKey,
  findKey,
  releaseKey,
  renewLease,
  storeReply,
  type KeyOwner,
} from '../database/idempotency_repository.ts';
import { ApiError, conflict, invalid } from './errors.ts';
import type { Runner } from './runner.ts';

/** Long enough for a phone that was put away with work queued. */
const KEPT_FOR = 90 * DAY;
/** A slow write renews its lease as it runs. Once that stops, its server is taken for dead and the key is free. */
const LEASE = 6 * SECOND;
const WAIT_FOR_FIRST = 35 * SECOND;

interface KeyedWrite {
  owner: KeyOwner;
  fingerprint: string;
  /** Does the write, and resolves to its reply. */
  run(ctx: Context): Promise<string>;
}

function withKeysSorted(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** It is stored, so it must not change when a later release orders a schema's fields differently. */
export function fingerprintOf(request: unknown[]): string {
  return hash('sha256', JSON.stringify(request, withKeysSorted));
}

async function attempt(ctx: Context, write: KeyedWrite): Promise<string | null> {
  const { owner, fingerprint } = write;
  if (!(await claimKey(ctx.db, { ...owner, fingerprint, expiresAt: ctx.clock.after(LEASE) }))) {
    const first = await findKey(ctx.db, owner);
    if (first?.fingerprint && first.fingerprint !== fingerprint) {
      throw invalid(
        'idempotency_key_reused',
        'This Idempotency-Key was already used for a different request.',
      );
    }
    if (first?.erased)
      throw new ApiError(
        404,
        'since_deleted',
        'This was already done, and what it concerned has since been deleted.',
      );
    return first?.reply ?? null;
  }
  const renew = (): unknown => renewLease(ctx.db, owner, ctx.clock.after(LEASE)).catch(() => null);
  const renewing = ctx.pending ? undefined : setInterval(renew, LEASE / 3);
  try {
    const reply = await write.run(ctx);
    await storeReply(ctx.db, owner, reply, ctx.clock.after(KEPT_FOR));
    return reply;
  } catch (error) {
    if (!ctx.pending) await releaseKey(ctx.db, owner);
    throw error;
  } finally {
    clearInterval(renewing);
  }
}

/**
 * The key, the write and its reply commit together, so no crash can part them. A slow write cannot
 * hold a transaction, and holds a lease instead. A refusal is not stored: it changed nothing.
 */
export async function writeOnce(ctx: Context, write: KeyedWrite, atomically: Runner): Promise<string> {
  const deadline = ctx.clock.after(WAIT_FOR_FIRST);
  do {
    const reply = await atomically((ctx) => attempt(ctx, write));
    if (reply !== null) return reply;
    await sleep(100);
  } while (ctx.clock.now() < deadline);
  throw conflict('in_progress', 'The first request with this Idempotency-Key is still running.');
}
