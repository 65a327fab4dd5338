import pg from 'pg';

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 5;

/** For work that PostgreSQL rolls back whole when it loses: a transaction, or a statement outside one. */
export async function retryDeadlocks<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && error.code === DEADLOCK) || attempt === MAX_ATTEMPTS)
        throw error;
    }
  }
}
