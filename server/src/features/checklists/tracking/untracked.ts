import type { Checklist, LooseSet } from '@vitrine/domain/checklists/checklists';
import { gapsBetween } from '@vitrine/domain/checklists/ranges';
import { splitSetKey } from '@vitrine/domain/collections/identity_keys';
import type { Context } from '#platform/context.ts';
import { withProgress } from '../progress.ts';
import { listNamedBy, listTracked } from '../repository.ts';
import { listNamedSets, type NamedSet } from './repository.ts';

const MOST_LOOSE_SETS = 500;

/** Cards of one name and several years, such as "Topps", are a set for each year. A series runs across years. */
function looseSetsOf(years: NamedSet[]): LooseSet[] {
  const [{ name, category, pieceSet }] = years as [NamedSet];
  const yearly =
    category === 'trading_cards' &&
    !splitSetKey(pieceSet).year &&
    years.filter(({ year }) => year).length > 1;
  return (yearly ? years.map((part) => [part]) : [years]).map((parts) => {
    const numbers = parts.flatMap((part) => part.numbers);
    return {
      name,
      category,
      year: yearly ? (parts[0]?.year ?? null) : null,
      items: parts.reduce((sum, { items }) => sum + items, 0),
      gaps: numbers.length > 0 ? gapsBetween(numbers) : null,
    };
  });
}

/** A checklist is offered only if it holds some of the items, so a code that two games share is settled by the names. */
export async function untrackedSets(
  ctx: Context,
  ownerId: string,
): Promise<{ known: Checklist[]; loose: LooseSet[] }> {
  const named = await listNamedSets(ctx.db, ownerId);
  const tracked = await listTracked(ctx.db, { viewerId: ownerId, collectorId: ownerId });
  const others = await listNamedBy(ctx.db, ownerId, [...new Set(named.map(({ pieceSet }) => pieceSet))]);
  const lists = [...tracked, ...others.filter((list) => !list.tracked)];
  const progress = await withProgress(ctx, { viewerId: ownerId }, ownerId, lists);

  const known: Checklist[] = [];
  const [offered, covered] = [new Set<string>(), new Set<string>()];
  for (const [at, { category, setKeys, pieceYear, tracked }] of lists.entries()) {
    const checklist = progress[at];
    if (!checklist?.owned) continue;
    const year = category === 'trading_cards' ? pieceYear : null;
    const [name = '', ...aliases] = setKeys.map((key) => `${category} ${key} ${year}`);
    if (!tracked && !offered.has(name)) known.push(checklist);
    offered.add(name);
    for (const key of [name, ...aliases]) covered.add(key);
    for (const key of setKeys) covered.add(`${category} ${key}`);
  }
  const uncovered = named.filter(({ category, pieceSet, year }) => {
    const set = `${category} ${pieceSet}`;
    const needsYear = year !== null && !splitSetKey(pieceSet).year;
    return needsYear ? !covered.has(`${set} ${year}`) && !covered.has(`${set} null`) : !covered.has(set);
  });
  const loose = [...Map.groupBy(uncovered, ({ category, pieceSet }) => `${category} ${pieceSet}`).values()]
    .flatMap(looseSetsOf)
    .sort((a, b) => b.items - a.items || a.name.localeCompare(b.name));
  return { known: known.sort((a, b) => b.owned - a.owned), loose: loose.slice(0, MOST_LOOSE_SETS) };
}
