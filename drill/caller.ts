import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Reply } from '../server/src/local/api_client.ts';

export type Fault = 'kill' | 'postgres' | 'disk' | 'processor';

/** What a caller may be told while each part is down. */
export const EXPECTED_ERRORS: Record<Fault, string> = {
  kill: 'no connection',
  postgres: '503 unavailable',
  disk: '507 storage_full',
  processor: '503 processor_unavailable',
};

const GIVE_UP_MS = 120_000;
const RETRY_MS = 200;

export type Send<Body> = (headers: Record<string, string>) => Promise<Pick<Reply<Body>, 'status' | 'body'>>;

/** Retries as the app does, with one Idempotency-Key, and keeps count of what it was told meanwhile. */
export class Caller {
  readonly errors = new Map<string, number>();
  /** Errors that a caller could not act on. */
  readonly unclear = new Set<string>();
  private readonly waiting = new Set<Promise<unknown>>();

  /** Resolves to the reply's body, or to nothing for a refusal whose code is in `refusals`. */
  insist<Body>(what: string, send: Send<Body>): Promise<Body>;
  insist<Body>(what: string, send: Send<Body>, refusals: string[]): Promise<Body | undefined>;
  insist<Body>(what: string, send: Send<Body>, refusals: string[] = []): Promise<Body | undefined> {
    const answered = this.retry(what, send, refusals).finally(() => this.waiting.delete(answered));
    this.waiting.add(answered);
    return answered;
  }

  /** Resolves once every call that is now under way has its answer. */
  async caughtUp(): Promise<void> {
    await Promise.all(this.waiting);
  }

  private async retry<Body>(what: string, send: Send<Body>, refusals: string[]): Promise<Body | undefined> {
    const headers = { 'idempotency-key': randomUUID() };
    const giveUp = AbortSignal.timeout(GIVE_UP_MS);
    const hung = new Promise<never>((_, reject) => {
      giveUp.onabort = () => reject(new Error(`${what}: no answer in ${GIVE_UP_MS / 1000} s.`));
    });
    try {
      for (;;) {
        const reply = await Promise.race([send(headers).catch(() => undefined), hung]);
        if (reply && reply.status < 300) return reply.body;
        const { code = '', retryAfterSeconds } = Object(reply?.body) as Record<string, string>;
        if (refusals.includes(code)) return undefined;
        if (reply && reply.status < 500 && reply.status !== 429)
          throw new Error(`${what}: ${reply.status} ${JSON.stringify(reply.body)}`);
        const error = reply ? `${reply.status} ${code}` : EXPECTED_ERRORS.kill;
        this.errors.set(error, (this.errors.get(error) ?? 0) + 1);
        if (reply && !retryAfterSeconds) this.unclear.add(`${what}: ${error}`);
        await sleep(RETRY_MS);
      }
    } finally {
      giveUp.onabort = null;
    }
  }
}
