import { setsOfItems } from '#features/checklists/public.ts';
import type { Context } from '#platform/context.ts';
import type { PostRow } from './repository.ts';

/** Gives each pickups card its owner's progress in the set that most of its shown pieces belong to. */
export async function withSets(ctx: Context, viewerId: string, rows: PostRow[]): Promise<PostRow[]> {
  const typical = rows.map(({ pickups }) => {
    const inSets = pickups?.items.filter(({ setKey }) => setKey !== '') ?? [];
    const [commonest] = [...Map.groupBy(inSets, ({ setKey }) => setKey).values()].sort(
      (a, b) => b.length - a.length,
    );
    return commonest?.[0]?.id ?? '';
  });
  const sets = await setsOfItems(ctx, { viewerId, listed: true }, typical.filter(Boolean));
  return rows.map((row, index) => ({
    ...row,
    pickups: row.pickups && { ...row.pickups, set: sets.get(typical[index] ?? '') },
  }));
}
