import type { Mark } from '@vitrine/domain/collections/items';
import { sql, type RawBuilder } from 'kysely';
import { hasTwin } from './twins_sql.ts';

type Viewer = RawBuilder<unknown> | string;

/** A row of `items` as a function's argument. In a subquery, plain `items` is copied whole for each field that is read. */
export const itemRecord = sql`row(items.*)::items`;

/** Whether a row of `items` is the piece of one of the viewer's open wants. Only they may be told. */
export function wantedBy(viewerId: Viewer): RawBuilder<boolean> {
  return sql`exists (select from wants_met_by(${itemRecord}, ${viewerId}))`;
}

/** What another collector's row of `items` is to the viewer. */
export function markFor(viewerId: Viewer | null): RawBuilder<Mark | null> {
  if (!viewerId) return sql`null`;
  return sql`case when items.owner_id = ${viewerId} then null
    when ${wantedBy(viewerId)} then 'wanted' when ${hasTwin(viewerId)} then 'owned' end`;
}

export interface Visitor {
  id: string | null;
  wanted?: boolean;
  lacking?: boolean;
}

/** A visitor's filters, each after an `and`. Someone who is not signed in wants nothing and lacks all. */
export function narrowedFor({ id, wanted, lacking }: Visitor = { id: null }): RawBuilder<unknown> {
  if (!id) return wanted ? sql` and false` : sql``;
  return sql`${wanted ? sql` and ${wantedBy(id)}` : sql``}${lacking ? sql` and not ${hasTwin(id)}` : sql``}`;
}
