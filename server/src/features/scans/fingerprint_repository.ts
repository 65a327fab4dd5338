import { sql } from 'kysely';
import type { Db } from '#platform/database/connection.ts';
import type { Fingerprint } from './vision/fingerprint.ts';

export interface OwnedPhoto {
  mediaId: string;
  ownerId: string;
}

/** Takes the photo that has waited longest, and puts its deadline off in case this server dies. */
export function leaseUnread(db: Db, now: Date, until: Date): Promise<OwnedPhoto | undefined> {
  const due = db
    .selectFrom('fingerprints')
    .select(['mediaId', 'ownerId'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('fingerprints')
    .set({ dueAt: until })
    .where(sql<boolean>`(media_id, owner_id) = (${due})`)
    .returning(['mediaId', 'ownerId'])
    .executeTakeFirst();
}

export function newestUnread(db: Db, ownerId: string, limit: number): Promise<OwnedPhoto[]> {
  return db
    .selectFrom('fingerprints')
    .select(['mediaId', 'ownerId'])
    .where('ownerId', '=', ownerId)
    .where('serial', 'is', null)
    .orderBy('mediaId', 'desc')
    .limit(limit)
    .execute();
}

/** Without a fingerprint, the photo counts as read and never matches. */
export async function saveFingerprint(db: Db, photo: OwnedPhoto, fingerprint?: Fingerprint): Promise<void> {
  await db
    .updateTable('fingerprints')
    .set({
      dueAt: null,
      serial: sql`nextval('fingerprint_serial')`,
      layouts: Buffer.from(fingerprint?.layouts ?? []),
      detail: Buffer.from(fingerprint?.detail ?? []),
    })
    .where('mediaId', '=', photo.mediaId)
    .where('ownerId', '=', photo.ownerId)
    .where('serial', 'is', null)
    .execute();
}

/** The sum changes whenever a fingerprint is made or deleted. */
export function tallyFingerprints(db: Db, ownerId: string): Promise<{ serialSum: number; unread: number }> {
  return db
    .selectFrom('fingerprints')
    .select([
      sql<number>`coalesce(sum(serial), 0)::float8`.as('serialSum'),
      sql<number>`(count(*) - count(serial))::integer`.as('unread'),
    ])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}

export interface StoredLayouts {
  mediaId: string;
  serial: number;
  layouts: Buffer;
}

export function layoutsAfter(db: Db, ownerId: string, serial: number): Promise<StoredLayouts[]> {
  return db
    .selectFrom('fingerprints')
    .select(['mediaId', 'serial', 'layouts'])
    .where('ownerId', '=', ownerId)
    .where('serial', '>', serial)
    .orderBy('serial')
    .$castTo<StoredLayouts>()
    .execute();
}

export async function detailsOf(
  db: Db,
  ownerId: string,
  mediaIds: string[],
): Promise<Map<string, Buffer | null>> {
  const rows = await db
    .selectFrom('fingerprints')
    .select(['mediaId', 'detail'])
    .where('ownerId', '=', ownerId)
    .where(sql<boolean>`media_id = any(${mediaIds}::uuid[])`)
    .execute();
  return new Map(rows.map((row) => [row.mediaId, row.detail]));
}

export async function isPhotoOfOwner(db: Db, photo: OwnedPhoto): Promise<boolean> {
  const row = await db
    .selectFrom('fingerprints')
    .select('mediaId')
    .where('mediaId', '=', photo.mediaId)
    .where('ownerId', '=', photo.ownerId)
    .executeTakeFirst();
  return row !== undefined;
}
