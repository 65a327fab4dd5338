import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { countOf } from '@vitrine/domain/core/wording';
import type { LoadedSet } from '#features/checklists/public.ts';
import type { Reading } from '../reading/reading.ts';
import { setIn } from '../reading/sets.ts';
import { FoundSets } from './found_sets.ts';
import { piecesListed } from './lacking_rows.ts';

export interface TickedSets {
  /** To be made and tracked. */
  made: LoadedSet[];
  /** There already, and only to be tracked. */
  knownIds: string[];
  remarks: string[];
}

/** A sheet that is ticked off lists the whole of its sets. */
export function tickedSets(readings: Reading[]): TickedSets {
  const [found, known] = [new FoundSets(), new Map<string, string>()];
  let missing = 0;
  for (const reading of readings) {
    const { sets } = reading;
    if (!sets?.ticked) continue;
    for (const { draft, notOwned } of piecesListed(reading)) {
      const { title, details, category = draft.kind ?? 'other' } = draft.facts;
      const [name, number] = [groupOf(details), numberOf(details)];
      const list = sets.known.get(setIn(draft.cells, sets) ?? '');
      if (!name || !number) continue;
      if (notOwned) missing++;
      if (list?.category === category) known.set(list.id, list.name);
      else
        found.add(
          { name, category, game: details.game },
          { number, name: title.startsWith(`${name} #`) ? '' : title, variant: details.variant },
        );
    }
  }
  const made = found.list();
  const names = [...made.map(({ name }) => name), ...known.values()];
  const which = names.length === 1 ? `“${names[0]}”` : countOf(names.length, 'set');
  const remarks =
    names.length > 0 ? [`You will track ${which}, with ${countOf(missing, 'piece')} missing.`] : [];
  return { made, knownIds: [...known.keys()], remarks };
}
