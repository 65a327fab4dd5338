import { CATEGORIES } from '@vitrine/domain/core/categories';
import { AFFINITY_POINTS, MAX_COUNTED_FOLLOWS, type Affinity } from '@vitrine/domain/social/suggestions';
import { sql, type RawBuilder } from 'kysely';
import { personVisible, visiblePeople, type PersonRow } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Slice } from '#platform/http/paging.ts';
import { inOrder, isDiscoverable } from './discoverable_sql.ts';

/** How many candidates each kind of lead may bring. Only they are ranked, however many people there are. */
const BY_INTERESTS = 100;
const PER_KIND = 25;
const FOLLOWED_ASKED = 30;
const PER_FOLLOWED = 5;

/** Every possible set of interests, spelled as `interest_set` spells it. */
const INTEREST_SETS = CATEGORIES.toSorted()
  .reduce<string[][]>((sets, category) => [...sets, ...sets.map((set) => [...set, category])], [[]])
  .map((set) => set.join());

const isPublic = isDiscoverable(null);

const kindsKept = (collections: RawBuilder<unknown>): RawBuilder<string[]> => sql`array(
  select kind.key from collections, jsonb_each(category_counts) kind
  where ${collections} and kind.value::integer > 0 group by 1 order by sum(kind.value::integer) desc, 1
)`;

const shared = (some: RawBuilder<unknown>, others: RawBuilder<unknown>): RawBuilder<string[]> =>
  sql`array(select one from unnest(${some}) one where one = any(${others}))`;

function candidates(viewerId: string): RawBuilder<unknown> {
  const isNew = (column: string): RawBuilder<boolean> => sql`${sql.ref(column)} <> ${viewerId}
    and ${sql.ref(column)} not in (select id from followed) and ${personVisible(viewerId, column)}`;
  const around = (from: string, to: string): RawBuilder<unknown> => sql`
    select near.id from (select id from followed limit ${FOLLOWED_ASKED}) asked, lateral (
      select ${sql.ref(to)} as id from follows where ${sql.ref(from)} = asked.id and ${isNew(to)} order by 1 desc limit ${PER_FOLLOWED}
    ) near`;
  return sql`
    (select alike.id from (
      select spelled from me, unnest(${INTEREST_SETS}::text[]) spelled
      order by cardinality(${shared(sql`string_to_array(spelled, ',')`, sql`me.interests`)}) desc
    ) closest, lateral (
      select id from users where interest_set(interests) = spelled and ${isNew('users.id')} order by id desc limit ${BY_INTERESTS}
    ) alike limit ${BY_INTERESTS})
    union select keeper.id from me, unnest(me.kinds) kind, lateral (
      select owner_id as id from collections where category = kind and item_count > 0 and ${isPublic} and ${isNew('collections.ownerId')}
      order by collections.id desc limit ${PER_KIND}
    ) keeper
    union ${around('follows.followerId', 'follows.followeeId')}
    union ${around('follows.followeeId', 'follows.followerId')}`;
}

/** People whom the viewer follows, and who stand at `end` of a follow with the candidate. */
const linkedHandles = (end: string, otherEnd: string): RawBuilder<string[]> => sql`array(
  select followed.handle from follows join followed on followed.id = ${sql.ref(end)}
  where ${sql.ref(otherEnd)} = candidate.id limit ${MAX_COUNTED_FOLLOWS}
)`;

export type SuggestionKey = [score: number, id: string];
type Ranked = Affinity & { id: string; score: number };

export async function listSuggestions(
  db: Db,
  viewerId: string,
  setsByOwner: Record<string, string[]>,
  { after, take }: Slice<SuggestionKey>,
): Promise<(PersonRow & Ranked)[]> {
  const { rows: ranked } = await sql<Ranked>`
    with me as materialized (
      select interests, ${kindsKept(sql`owner_id = ${viewerId} and trashed_at is null`)} as kinds from users where id = ${viewerId}
    ), followed as materialized (
      select followee_id as id, (select handle from users where id = followee_id) from follows
      where follower_id = ${viewerId} and ${personVisible(null, 'followeeId')} order by created_at desc
    ), affinities as materialized (
      select candidate.id,
        array(select jsonb_array_elements_text(${JSON.stringify(setsByOwner)}::jsonb -> candidate.id::text)) as shared_sets,
        (select cardinality(${shared(sql`users.interests`, sql`me.interests`)}) from users where id = candidate.id) as shared_interests,
        ${shared(kindsKept(sql`owner_id = candidate.id and ${isPublic}`), sql`me.kinds`)} as shared_kinds,
        ${linkedHandles('followerId', 'followeeId')} as followed_by,
        ${linkedHandles('followeeId', 'followerId')} as also_follows
      from me, (${candidates(viewerId)} union select unnest(${Object.keys(setsByOwner)}::uuid[])) candidate
    )
    select * from affinities, lateral (select
      cardinality(shared_sets) * ${AFFINITY_POINTS.set}
      + shared_interests * ${AFFINITY_POINTS.interest} + cardinality(shared_kinds) * ${AFFINITY_POINTS.kind}
      + cardinality(followed_by) * ${AFFINITY_POINTS.followedBy} + cardinality(also_follows) * ${AFFINITY_POINTS.alsoFollows} as score
    ) points
    where ${after ? sql`(score, id) < (${sql.join(after)})` : sql`true`}
    order by score desc, id desc limit ${take}`.execute(db);
  const people = await inOrder(
    visiblePeople(db, viewerId),
    'users.id',
    ranked.map(({ id }) => id),
  );
  return ranked.flatMap((affinity) =>
    people.filter(({ id }) => id === affinity.id).map((person) => ({ ...person, ...affinity })),
  );
}
