import { expect, test } from 'vitest';
import { NO_USER_DATA } from '#platform/database/policies.ts';
import { createDatabase, query } from '#test/server.ts';
import { declaredPolicies, policyGaps } from './policy_gaps.ts';

async function gapsWith(columns, scratch) {
  const url = await createDatabase();
  if (columns) await query(url, `create table scratch (${columns})`);
  return policyGaps((statement) => query(url, statement), {
    ...declaredPolicies,
    ...(scratch && { scratch }),
  });
}

test('every table says what deletion, blocking and export do to it, and the schema agrees', async () => {
  expect(await gapsWith()).toEqual([]);
});

test.each([
  ['note text', undefined, 'scratch: no policy'],
  ['photo_id uuid references media', NO_USER_DATA, 'scratch.photoId: needs track_media'],
  ['thing_id uuid', NO_USER_DATA, 'scratch.thingId: needs a foreign key, track_media or looseIds'],
  [
    'item_id uuid references items on delete cascade',
    { ...NO_USER_DATA, onAccountDeletion: 'cascade' },
    'scratch: onItemDeletion is "unrelated", but it refers to items',
  ],
  [
    'user_id uuid',
    { ...NO_USER_DATA, onAccountDeletion: 'cascade', looseIds: { userId: ['users'] } },
    'scratch: onAccountDeletion is "cascade", but foreign keys do not cover it',
  ],
])('a scratch table of (%s) is caught', async (columns, policy, gap) => {
  expect(await gapsWith(columns, policy)).toEqual([gap]);
});
