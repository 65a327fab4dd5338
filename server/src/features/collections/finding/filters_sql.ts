import {
  CHOICE_FILTERS,
  chosenValues,
  FLAG_FILTERS,
  type ChoiceFilter,
  type FlagFilter,
  type ItemFilters,
} from '@vitrine/domain/collections/item_search';
import { normaliseTag } from '@vitrine/domain/collections/items';
import { mayHaveTypo } from '@vitrine/domain/collections/text_search';
import { sql, type RawBuilder } from 'kysely';
import { narrowedFor, type Visitor } from '../identity/marks_sql.ts';
import { isDuplicate } from '../identity/twins_sql.ts';
import { collectionVisible } from '../visibility_sql.ts';
import { allOf, textMatch } from './text_search_sql.ts';
import { typoProbes } from './typo_probes.ts';

/** Where to look. Whoever makes one has checked that the viewer may see it. */
export interface Place {
  ownerId: string;
  /** Without it, all of the owner's collections. */
  collectionId?: string;
  asOwner: boolean;
  visitor?: Visitor;
}

export const CHOICE_VALUES: Record<ChoiceFilter, RawBuilder<unknown>> = {
  category: sql`items.category`,
  condition: sql`items.condition`,
  set: sql`coalesce(items.details ->> 'set', items.details ->> 'series', items.details ->> 'line')`,
  variant: sql`items.details ->> 'variant'`,
  grade: sql`nullif(btrim(concat(items.grade ->> 'grader', ' ', items.grade ->> 'grade')), '')`,
  language: sql`items.details ->> 'language'`,
  year: sql`items.year`,
  tag: sql`unnest(items.tags)`,
};

export const FLAG_TESTS: Record<FlagFilter, RawBuilder<boolean>> = {
  graded: sql`items.grade is not null`,
  duplicates: isDuplicate,
  listed: sql`(items.held_pieces > 0 and exists (select from holds where item_id = items.id and holder_kind = 'listing'))`,
  needsPhoto: sql`items.photo_ids = '{}'`,
  sold: sql`items.quantity = 0`,
};

/** Every row of the place that its viewer may see. */
export function inPlace({ ownerId, collectionId, asOwner, visitor }: Place): RawBuilder<boolean> {
  const shelf = collectionId
    ? sql`items.collection_id = ${collectionId}`
    : sql`items.owner_id = ${ownerId} and items.collection_id in (
        select id from collections where owner_id = ${ownerId} and ${collectionVisible({ viewerId: ownerId })})`;
  return sql`(${shelf} and items.trashed_at is null${asOwner ? sql`` : sql` and items.quantity > 0${narrowedFor(visitor)}`})`;
}

function choiceTest(filter: ChoiceFilter, values: string[]): RawBuilder<boolean> {
  return filter === 'tag'
    ? sql`items.tags && ${values.map(normaliseTag)}::text[]`
    : sql`${CHOICE_VALUES[filter]} in (${sql.join(values)})`;
}

/** The filters, but not the search. `except` leaves one out, for counting its values. */
export function passesFilters(
  filters: ItemFilters,
  except?: ChoiceFilter | FlagFilter,
  tests = FLAG_TESTS,
): RawBuilder<boolean> {
  const choices = CHOICE_FILTERS.flatMap((filter) => {
    const values = filter === except ? [] : chosenValues(filters, filter);
    return values.length > 0 ? [choiceTest(filter, values)] : [];
  });
  const flags = FLAG_FILTERS.flatMap((filter) => {
    if (filter === except) return [];
    if (filters[filter]) return [tests[filter]];
    // Spelt as the sort indexes spell it.
    if (filter === 'sold') return [sql<boolean>`items.quantity > 0`];
    return filters[filter] === false ? [sql<boolean>`not (${tests[filter]})`] : [];
  });
  return allOf([...choices, ...flags]);
}

/** The owner is named even within one collection, because the text indexes start with it. */
export function hasWords({ ownerId, asOwner }: Place, search = '', typos = false): RawBuilder<boolean> {
  if (!search) return sql`true`;
  const options = { typos, ofItem: true, orIn: asOwner ? 'items.privateText' : undefined };
  return sql`(items.owner_id = ${ownerId} and ${textMatch('items.searchText', search, options)})`;
}

/** Typos are allowed for only when the search finds nothing as typed, and each of its words has a near spelling. */
export function needsTypos(place: Place, { q, sold }: ItemFilters): RawBuilder<boolean> {
  const asTyped = allOf([inPlace(place), passesFilters({ sold }), hasWords(place, q)]);
  // Materialised, or the planner would expect an early hit and read the table in place of the index.
  const findsNothing = sql<boolean>`not exists (with hits as materialized (select from items where ${asTyped}) select from hits)`;
  const probes = typoProbes(q ?? '').map(
    (patterns) => sql<boolean>`(select owner_has_text(${place.ownerId}, ${patterns}, ${place.asOwner}))`,
  );
  return allOf([findsNothing, ...probes]);
}

/** The search with its tolerance of typos, as one condition. */
export function matchesSearch(place: Place, filters: ItemFilters): RawBuilder<boolean> {
  const asTyped = hasWords(place, filters.q);
  if (!mayHaveTypo(filters.q ?? '')) return asTyped;
  return sql`(${asTyped} or (${needsTypos(place, filters)} and ${hasWords(place, filters.q, true)}))`;
}
