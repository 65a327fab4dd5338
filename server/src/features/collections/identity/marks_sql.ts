import type { Mark } from '@vitrine/domain/collections/identity';
import { sql, type RawBuilder } from 'kysely';
import { hasTwin } from './twins_sql.ts';

type Viewer = RawBuilder<unknown> | string;

/** Whether a row of `items` is the piece of one of the viewer's open wants. Only they may be told. */
export function wantedBy(viewerId: Viewer): RawBuilder<boolean> {
  return sql`exists (select from wants_met_by(items, ${viewerId}))`;
}

/** What another collector's row of `items` is to the viewer. */
export function markFor(viewerId: Viewer | null): RawBuilder<Mark | null> {
  if (!viewerId) return sql`null`;
  return sql`case when items.owner_id = ${viewerId} then null
    when ${wantedBy(viewerId)} then 'wanted' when ${hasTwin(viewerId)} then 'owned' end`;
}
