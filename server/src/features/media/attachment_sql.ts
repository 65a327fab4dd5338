import { sql, type RawBuilder } from 'kysely';
import type { MediaRow } from './repository.ts';

export type AttachmentRow = Pick<
  MediaRow,
  'id' | 'epoch' | 'placeholder' | 'kind' | 'width' | 'height' | 'durationS' | 'compressed'
>;

/** The photo or video that a uuid column names, for `attachmentView`. */
export function attachment(column: string): RawBuilder<AttachmentRow> {
  return sql`(
    select json_build_object('id', file.id, 'epoch', file.epoch, 'placeholder', file.placeholder, 'kind', file.kind,
      'width', file.width, 'height', file.height, 'durationS', file.duration_s, 'compressed', file.compressed)
    from media file where file.id = ${sql.ref(column)}
  )`;
}

export function attachments(column: string): RawBuilder<AttachmentRow[]> {
  return sql`to_json(array(select ${attachment('wanted.id')} from unnest(${sql.ref(column)}) as wanted (id)))`;
}
