import { sql, type Expression, type RawBuilder } from 'kysely';
import { collectionVisible, itemInStock, itemRecord, type Scope } from '#features/collections/public.ts';
import { personVisible } from '#features/people/public.ts';

type Person = Expression<unknown> | string | null;

/**
 * A table, `list`, of the checklists that the viewer may see, each in the revision that they are on. Every read uses it.
 * Only a `trusted` one may fill fields or supply aliases. Its `set_keys` include the collector's own spellings.
 */
export function checklistsFor(viewerId: string | null, collectorId: Person = viewerId): RawBuilder<unknown> {
  const own = sql`coalesce(checklists.maker_id = ${viewerId}, false)`;
  const offered = sql`(${own} or checklists.from_operator or (checklists.shared and ${personVisible(viewerId, 'checklists.makerId')}))`;
  return sql`(
    select checklists.id, checklists.tracker_count, checklists.digest, checklists.from_operator,
      checklists.shared and ${offered} as shared,
      case when ${offered} then checklists.maker_id end as maker_id,
      case when ${offered} then checklists.revision else edition.revision end as latest,
      edition.revision, edition.name, edition.category, edition.game, edition.code, edition.year, edition.aliases,
      edition.printed_total, edition.number_count, edition.entry_count, edition.search_text,
      edition.piece_game, edition.piece_year, edition.set_keys as stated_keys,
      edition.set_keys || spelt.set_keys as set_keys,
      case when edition.bare_key = any(spelt.set_keys) then null else edition.bare_key end as bare_key,
      coalesce(tracker.spellings, '{}') as spellings,
      tracker.user_id is not null as tracked,
      ${own} or checklists.from_operator or tracker.user_id is not null as trusted
    from checklists
    left join checklist_trackers tracker on tracker.checklist_id = checklists.id and tracker.user_id = ${viewerId}
    left join checklist_trackers spelt on spelt.checklist_id = checklists.id and spelt.user_id = ${collectorId}
    join checklist_revisions edition
      on edition.checklist_id = checklists.id and edition.revision = coalesce(tracker.revision, checklists.revision)
    where tracker.user_id is not null or ${offered}
  ) as list`;
}

/** Whether `entry`, a row of `checklist_entries`, is in `list`. */
export const entryInList = sql<boolean>`(entry.checklist_id = list.id
  and entry.since <= list.revision and (entry.until is null or entry.until > list.revision))`;

/** What the variants of one number share. */
export const entrySlot = sql<string>`coalesce(nullif(entry.piece_number, ''), '=' || entry.piece_name)`;

/** Whether a row of `items` is the piece of `entry` in `list`, in any variant. */
export const itemFitsEntry = sql<boolean>`(piece_fits(entry, ${itemRecord}) and set_fits(
  list.category, list.set_keys, list.bare_key, list.piece_game,
  case when list.piece_year is not null then coalesce(entry.year, list.piece_year) end, ${itemRecord}))`;

/** A lateral table, `filled`, of the entries of `list` whose piece a row of `items` is. `exact` ones have its variant too. */
export const entriesOfItem = ((): RawBuilder<unknown> => {
  const found = (byIndex: RawBuilder<unknown>): RawBuilder<unknown> => sql`
    select entry.id, entry.position, ${entrySlot} as slot, printing_fits(entry, ${itemRecord}) as exact
    from checklist_entries entry where ${entryInList} and ${byIndex} and ${itemFitsEntry}`;
  // Asked once for each list, it spares most items their second look-up.
  const lacksNumber = sql`(items.piece_number = '' or exists (
    select from checklist_entries where checklist_id = list.id and piece_number = '' offset 0))`;
  return sql`lateral (
    ${found(sql`items.piece_number <> '' and entry.piece_number = items.piece_number`)} union all
    ${found(sql`${lacksNumber} and items.piece_name <> '' and entry.piece_name = items.piece_name and '' in (items.piece_number, entry.piece_number)`)}
  ) as filled`;
})();

/** The ids of a collector's collections that the viewer may see, as an array. */
export function shelvesOf(scope: Scope, ownerId: Person): RawBuilder<string[]> {
  return sql`array(select id from collections where owner_id = ${ownerId} and ${collectionVisible(scope)})`;
}

/** `set_fits` implies it. It spares the cards of every other year's "Topps" their look-up. */
const ofListedYear = sql`(coalesce(items.year = list.piece_year, true) or list.category = 'comics' or strpos(items.piece_set, '@') > 0
  or items.year = any(array(select distinct year from checklist_entries where checklist_id = list.id)))`;

/** The rest of a query after its `from`: a collector's `items` on these shelves, and the entries of `list` that they fill. */
export function heldInList(ownerId: Person, shelves: Expression<unknown>): RawBuilder<unknown> {
  // The shelves are tested as a value, so that the set's index is the only way in, whatever the statistics say.
  return sql`items, ${entriesOfItem}
    where items.piece_set = any(list.set_keys) and items.piece_set <> '' and items.owner_id = ${ownerId} and ${itemInStock}
      and (items.collection_id = any(${shelves})) is true and ${ofListedYear}`;
}
