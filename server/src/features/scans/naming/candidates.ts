import { factsOfEntry, type EntryFacts } from '@vitrine/domain/checklists/sought';
import { compareBarcodes, parseBarcode } from '@vitrine/domain/collections/barcodes';
import { nameKey } from '@vitrine/domain/collections/identity_keys';
import type { DetailKey } from '@vitrine/domain/collections/item_fields';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import type { Context } from '#platform/context.ts';
import type { Clues } from './clues/clues.ts';
import { lookupFor } from './lookup.ts';
import type { Printing } from './printings.ts';
import { findEntries, findOwnItems, findPublicItems, type FoundEntry } from './repository.ts';

/** What is true of one collector's piece, and not of every one like it. */
const OF_ONE_COPY: string[] = [
  'boxCondition',
  'signedBy',
  'authenticator',
  'completeness',
] satisfies DetailKey[];
/** What a barcode tells apart, and a photo does not. */
const OF_ONE_BARCODE: string[] = ['variant', 'language', 'exclusive'] satisfies DetailKey[];

function fromEntry({ setName, setYear, number, name, year, ...list }: FoundEntry, clues: Clues): Printing {
  // A checklist made from a range has no names.
  const title = name || (list.category === 'comics' ? undefined : clues.names[0]);
  const facts = factsOfEntry(
    { ...list, name: setName, year: setYear },
    { number, name: title, year: year ?? undefined },
  );
  return { ...list, ...facts, trusted: list.trusted && (name !== '' || !title), copies: [] };
}

type ItemFacts = EntryFacts & { barcode: string | null };

function fromItem({ title, category, year, details, barcode }: ItemFacts, clues: Clues): Printing {
  const isThisBarcode = clues.barcode && compareBarcodes(clues.barcode, barcode ?? '') === 'same';
  const leftOut = isThisBarcode ? OF_ONE_COPY : [...OF_ONE_COPY, ...OF_ONE_BARCODE];
  const shared = Object.fromEntries(Object.entries(details).filter(([key]) => !leftOut.includes(key)));
  return { title, category, year, barcode, details: shared, trusted: false, copies: [] };
}

/** A series keeps its code from issue to issue, and the add-on gives the issue. */
function laterIssues(items: readonly ItemFacts[], { barcode = '', details: { issue } }: Clues): Printing[] {
  const { main, addOn } = parseBarcode(barcode) ?? {};
  return items.flatMap(({ barcode: theirs, details: { series, publisher } }) => {
    const other = parseBarcode(theirs ?? '');
    if (!issue || !addOn || !series || other?.main !== main || other?.addOn === addOn) return [];
    const details = { series, issue, publisher };
    return {
      title: `${series} #${issue}`.slice(0, ITEM_LIMITS.title),
      category: 'comics',
      year: null,
      details,
      barcode,
      trusted: false,
      copies: [],
    };
  });
}

/** Whatever the asker may see that the clues could be of, the trusted first. */
export async function findPrintings(ctx: Context, viewerId: string, clues: Clues): Promise<Printing[]> {
  const lookup = lookupFor(clues);
  const barcode = parseBarcode(clues.barcode ?? '');
  const [entries, ofOthers] = await Promise.all([
    findEntries(ctx.db, viewerId, lookup),
    findPublicItems(ctx.db, viewerId, lookup, barcode ? [barcode.main, barcode.main + barcode.addOn] : []),
  ]);
  // The asker's copy of an entry counts, however the entry was found.
  const alsoOfEntries = {
    ...lookup,
    nearNames: [...new Set([...lookup.nearNames, ...entries.map(({ name }) => nameKey(name))])],
    series: [...new Set([...lookup.series, ...entries.flatMap(({ setKeys }) => setKeys)])],
  };
  const own = await findOwnItems(ctx.db, viewerId, alsoOfEntries, barcode?.main);
  return [
    ...entries.map((entry) => fromEntry(entry, clues)),
    ...own.map((item) => ({ ...fromItem(item, clues), trusted: true, copies: [item] })),
    ...ofOthers.map((item) => fromItem(item, clues)),
    ...laterIssues([...own, ...ofOthers], clues),
  ].sort((a, b) => Number(b.trusted) - Number(a.trusted));
}
