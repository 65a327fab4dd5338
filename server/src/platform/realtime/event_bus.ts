import pg from 'pg';

/**
 * The connections through which Socket.IO's adapter talks to other servers. The adapter never gives back a
 * listening connection that breaks, or that is still opening when it closes. A pool would wait for those
 * for ever, so it listens on connections of its own, which end here.
 */
export class EventBus implements AsyncDisposable {
  /** Called when listening goes on after a lost connection. */
  onResumed = (): void => undefined;

  readonly #databaseUrl: string;
  readonly #pool: pg.Pool;
  #listener?: Promise<pg.Client>;
  #closed = false;

  constructor(databaseUrl: string, pool: pg.Pool) {
    this.#databaseUrl = databaseUrl;
    this.#pool = pool;
  }

  /** The two methods of a pool that the adapter calls. */
  asPool(): pg.Pool {
    return { query: this.#pool.query.bind(this.#pool), connect: () => this.#listen() } as pg.Pool;
  }

  async #listen(): Promise<Pick<pg.PoolClient, 'release'>> {
    // A refusal would make the adapter try again, on a timer that nothing clears.
    if (this.#closed) return new Promise(() => undefined);
    const resuming = this.#listener !== undefined;
    const client = new pg.Client({ connectionString: this.#databaseUrl, keepAlive: true });
    // The adapter hears `end`, which follows.
    client.on('error', () => null);
    this.#listener = client.connect().then(() => client);
    await this.#listener;
    if (resuming) this.onResumed();
    return Object.assign(client, { release: () => undefined });
  }

  async [Symbol.asyncDispose](): Promise<void> {
    this.#closed = true;
    await (await this.#listener?.catch(() => undefined))?.end();
  }
}
