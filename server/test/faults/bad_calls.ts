import { hash } from 'node:crypto';
import { EXTREME_KEYS, extremeValues, MALFORMED, placesIn } from './values.ts';

const SEED = 1;
/** A run takes a sample of what could go in each place. With BAD_INPUT=all, it tries everything. */
const TRIES_ALL = process.env.BAD_INPUT === 'all';

let draws = 0;
function someOf(values, count) {
  if (TRIES_ALL) return values;
  const ranked = values.map((value) => ({ value, rank: hash('md5', `${SEED}:${draws++}`) }));
  return ranked
    .sort((a, b) => (a.rank < b.rank ? -1 : 1))
    .slice(0, count)
    .map(({ value }) => value);
}

const encode = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Real cursors of each sort, with one part spoilt. A list too short to give one gets likely shapes. */
async function badCursors(target, { client, call, known }) {
  const { cursor, sort } = target.schemas.query?.properties ?? {};
  if (!cursor) return [];
  const calls = [];
  for (const choice of sort?.enum ?? [undefined]) {
    const query = { ...call.query, ...(choice && { sort: choice }) };
    const { text } = await target.send(client, { ...call, query: { ...query, limit: 1 } });
    const real = /"nextCursor":"((?:W|ey|Ij)[\w-]+)"/.exec(text)?.[1];
    const key = real ? JSON.parse(Buffer.from(real, 'base64url').toString()) : [0, known.id('id')];
    const spoilt = Array.isArray(key)
      ? key.flatMap((part, at) =>
          someOf(EXTREME_KEYS, String(part).length === 36 ? 1 : real ? Infinity : 6).map((value) =>
            key.with(at, value),
          ),
        )
      : someOf(EXTREME_KEYS, 3);
    calls.push(...spoilt.map((bad) => ({ ...call, query: { ...query, cursor: encode(bad) } })));
  }
  return calls;
}

/** The valid call, spoilt in one place at a time. */
export async function badCalls(target, valid) {
  const { call, known } = valid;
  const calls = Object.entries(target.schemas).flatMap(([part, partSchema]) =>
    [...placesIn(partSchema, call[part], part, known)]
      .filter(({ name }) => part === 'body' || name !== part)
      .flatMap(({ schema, valid, put }) =>
        [
          ...someOf(extremeValues(schema, valid), schema.type === 'string' ? 4 : Infinity),
          ...someOf(MALFORMED, 2),
        ].map((value) => ({ ...call, [part]: put(value) })),
      ),
  );
  return [...calls, ...(await badCursors(target, valid))];
}
