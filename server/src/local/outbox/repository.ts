import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

declare module '#platform/database/tables.ts' {
  interface Tables {
    outboxMail: { id: string; userId: string; address: string; subject: string; text: string };
  }
}

export async function insertMail(db: Db, mail: Tables['outboxMail']): Promise<void> {
  await db.insertInto('outboxMail').values(mail).execute();
}

export function listMail(
  db: Db,
  userId: string,
  { after, take }: Slice<string>,
): Promise<Tables['outboxMail'][]> {
  const newestFirst = db
    .selectFrom('outboxMail')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc');
  return (after ? newestFirst.where('id', '<', after) : newestFirst).limit(take).execute();
}

/** The mail of everyone who had news of this person, since it can quote their handle and their pieces. */
export async function deleteMailAbout(db: Db, userId: string): Promise<void> {
  await sql`delete from outbox_mail where user_id in (
    select user_id from notifications where actor_id = ${userId}
    union select unnest(array[buyer_id, seller_id]) from orders where ${userId} in (buyer_id, seller_id))`.execute(
    db,
  );
}
