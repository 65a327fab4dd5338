import { sql } from 'kysely';
import { batchedRead } from '#platform/database/batched_sql.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Session } from '#platform/http/viewer.ts';

export async function insertSession(db: Db, session: Tables['sessions']): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export const findSession = batchedRead<{ tokenHash: string }, Session>(
  (asked) => sql`
    select id, auth_id as "authId", (
      select json_build_object('id', id, 'handle', handle, 'role', role, 'suspended', suspended, 'deletionRequested', deletion_requested)
      from users where users.auth_id = sessions.auth_id
    ) as "user"
    from sessions where token_hash = ${asked('tokenHash')}`,
);

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export function deleteSessionsOf(db: Db, authId: string, keptId?: string): Promise<{ id: string }[]> {
  const all = db.deleteFrom('sessions').where('authId', '=', authId).returning('id');
  return (keptId ? all.where('id', '<>', keptId) : all).execute();
}
