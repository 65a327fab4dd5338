import { sql, type Expression, type RawBuilder } from 'kysely';

/** What it takes to make a file's URL. */
export interface MediaLink {
  id: string;
  epoch: number;
  placeholder: string;
}

const link = sql`json_build_object('id', linked.id, 'epoch', linked.epoch, 'placeholder', linked.placeholder)`;

/** For a uuid column, such as `users.avatarId`. */
export function mediaLink(column: string): RawBuilder<MediaLink | null> {
  return sql`(select ${link} from media linked where linked.id = ${sql.ref(column)})`;
}

/** For a uuid[] column or expression, in its order. */
export function mediaLinks(ids: string | Expression<unknown>): RawBuilder<MediaLink[]> {
  return sql`to_json(array(
    select (select ${link} from media linked where linked.id = wanted.id)
    from unnest(${typeof ids === 'string' ? sql.ref(ids) : ids}) as wanted (id)
  ))`;
}
