import { expect, test } from 'vitest';
import { risingIds } from '#features/imports/planning/rising_ids.ts';
import { newId } from '#platform/ids.ts';

const timeOf = (id) => id.slice(0, 13);

test('the ids of a file keep its order, at the time of other new ids, and never repeat', () => {
  const [before, nextId, rivalId, after] = [newId(), risingIds(), risingIds(), newId()];
  const ids = Array.from({ length: 70_000 }, nextId);
  expect(ids.every((id, index) => index === 0 || id > ids[index - 1])).toBe(true);
  const times = [before, ids[0], ids.at(-1), after].map(timeOf);
  expect(times.toSorted()).toEqual(times);
  expect(ids).not.toContain(rivalId());
});
