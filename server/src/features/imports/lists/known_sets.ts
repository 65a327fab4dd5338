import { setKey } from '@vitrine/domain/collections/identity_keys';
import { entriesOf, listTrustedChecklists } from '#features/checklists/public.ts';
import type { Context } from '#platform/context.ts';
import type { KnownSet, KnownSets, SetsSought } from '../reading/sets.ts';
import { namesOfSetsWith } from './repository.ts';

/** What a collector's checklists know of a file's sets, if anything. */
export async function findKnownSets(
  ctx: Context,
  userId: string,
  { spellings, numbers }: SetsSought,
): Promise<KnownSets | undefined> {
  if (spellings.length === 0) return undefined;
  const likely = numbers.length > 0 ? await namesOfSetsWith(ctx.db, userId, numbers) : [];
  const named = await listTrustedChecklists(
    ctx.db,
    userId,
    spellings.map((spelling) => setKey(spelling)),
  );
  const lists = named.filter(({ entryCount }) => entryCount > 0);
  if (likely.length + lists.length === 0) return undefined;
  const entries = Map.groupBy(
    await entriesOf(
      ctx.db,
      userId,
      lists.map(({ id }) => id),
    ),
    (entry) => entry.checklistId,
  );
  const byKey = Map.groupBy(
    lists.flatMap(({ id, name, category, game, year, setKeys }) => {
      const names = new Map(entries.get(id)?.map((entry) => [entry.pieceNumber, entry.name]));
      const set: KnownSet = { id, name, category, game: game ?? undefined, year: year ?? undefined, names };
      return setKeys.map((key) => ({ key, set }));
    }),
    ({ key }) => key,
  );
  const setsOf = (spelling: string): KnownSet[] => byKey.get(setKey(spelling))?.map(({ set }) => set) ?? [];
  return { likely, bySpelling: new Map(spellings.map((spelling) => [spelling, setsOf(spelling)])) };
}
