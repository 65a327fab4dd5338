import { sql, type Selectable } from 'kysely';
import { batched } from './batched_sql.ts';
import type { Db } from './connection.ts';
import { prepared } from './prepared_sql.ts';
import type { Tables } from './tables.ts';

type Stored = Selectable<Tables['idempotencyKeys']>;
export type KeyOwner = Pick<Stored, 'authId' | 'key'>;

/** Waits for a transaction that holds the same key. False when the key is taken. */
export const claimKey = batched(
  async (db, claims: readonly (KeyOwner & Pick<Stored, 'fingerprint' | 'expiresAt'>)[]) => {
    const { rows } = await sql<Stored>`
    insert into idempotency_keys (auth_id, key, fingerprint, expires_at)
    select * from json_to_recordset(${JSON.stringify(claims)}) as claim ("authId" uuid, key text, fingerprint text, "expiresAt" timestamptz)
    order by key on conflict do nothing returning auth_id, key, fingerprint ${prepared}`.execute(db);
    const won = new Set(rows.map(({ authId, key, fingerprint }) => authId + fingerprint + key));
    // Of two claims to one key, only the first has it.
    return claims.map(({ authId, key, fingerprint }) => won.delete(authId + fingerprint + key));
  },
);

export function findKey(db: Db, owner: KeyOwner): Promise<Stored | undefined> {
  return db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where((eb) => eb.and(owner))
    .executeTakeFirst();
}

export async function storeReply(db: Db, owner: KeyOwner, reply: string, expiresAt: Date): Promise<void> {
  await db
    .updateTable('idempotencyKeys')
    .set({ reply, expiresAt, shownIds: sql`ids_in(${reply})` })
    .where((eb) => eb.and(owner))
    .execute();
}

export async function renewLease(db: Db, owner: KeyOwner, expiresAt: Date): Promise<void> {
  await db
    .updateTable('idempotencyKeys')
    .set({ expiresAt })
    .where((eb) => eb.and(owner))
    .where('reply', 'is', null)
    .execute();
}

export async function releaseKey(db: Db, owner: KeyOwner): Promise<void> {
  await db
    .deleteFrom('idempotencyKeys')
    .where((eb) => eb.and(owner))
    .where('reply', 'is', null)
    .execute();
}

export async function deleteKeysOf(db: Db, authId: string): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('authId', '=', authId).execute();
}
