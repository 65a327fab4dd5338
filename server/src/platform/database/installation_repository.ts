import { randomBytes } from 'node:crypto';
import type { Selectable, Updateable } from 'kysely';
import type { Db } from './connection.ts';
import type { Tables } from './tables.ts';

/** The first start records the mode and makes the secret; later ones read them. */
export async function claimInstallation(
  db: Db,
  deployment: boolean,
): Promise<Selectable<Tables['installation']>> {
  await db
    .insertInto('installation')
    .values({ deployment, secret: randomBytes(32), clockOffsetMs: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readInstallation(db);
}

export function readInstallation(db: Db): Promise<Selectable<Tables['installation']>> {
  return db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

export async function advanceClockOffset(db: Db, milliseconds: number): Promise<number> {
  const { clockOffsetMs } = await db
    .updateTable('installation')
    .set((eb) => ({ clockOffsetMs: eb('clockOffsetMs', '+', milliseconds) }))
    .returning('clockOffsetMs')
    .executeTakeFirstOrThrow();
  return clockOffsetMs;
}

export async function updateInstallation(db: Db, changes: Updateable<Tables['installation']>): Promise<void> {
  await db.updateTable('installation').set(changes).execute();
}
