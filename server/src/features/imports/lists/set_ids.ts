import type { LoadedSet } from '#features/checklists/public.ts';
import { GAMES } from '../vocabulary/games.ts';

type Named = Pick<LoadedSet, 'name' | 'aliases' | 'game'>;

/** pokemon-tcg-data names a set in one file, and knows it only by this id in the file of its cards. */
export const idOf = ({ game, aliases }: Named): string => (game === GAMES.pokemon && aliases?.[0]) || '';

export function withSetNames(sets: LoadedSet[], others: readonly Named[]): LoadedSet[] {
  const names = new Map(
    others.flatMap(({ name, aliases = [] }) =>
      aliases.filter((id) => id !== name).map((id) => [id, name] as const),
    ),
  );
  return sets.map((set) =>
    set.name === idOf(set) ? { ...set, name: names.get(set.name) ?? set.name } : set,
  );
}
