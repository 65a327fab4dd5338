import type { Category } from '@vitrine/domain/core/categories';
import { WANT_LIMITS, type NewWant } from '@vitrine/domain/market/wants';
import { readSource } from '../files/source.ts';
import { unguardFormula } from '../own_format.ts';
import { readAmount, readCurrency, shorten } from '../reading/cells.ts';
import type { Draft } from '../reading/draft.ts';
import { readTables } from '../reading/read_tables.ts';
import type { Reading } from '../reading/reading.ts';
import type { ListFile } from './checklist_file.ts';
import { piecesListed } from './lacking_rows.ts';

/** A bare "Price" is the market's, and no limit of the collector's. */
const TOP_PRICE =
  /^(?:top|max|maximum|target|wish|highest)(?:price|bid|preis)?$|^(?:budget|limit|pricelimit|upto|wunschpreis)$/;

export interface WantsTask extends ListFile {
  marketCurrency: string;
  /** For a file that does not show its kind. */
  usualKind: Category;
}

function wantOf({ facts, kind, cells }: Draft, { table, decimalMark }: Reading, task: WantsTask): NewWant {
  const column = table.columns.find(({ key }) => TOP_PRICE.test(key));
  const price = column ? cells.under(column) : '';
  const currency = readCurrency(`${column?.header} ${price}`, task.marketCurrency) ?? task.marketCurrency;
  return {
    title: facts.title,
    category: facts.category ?? kind ?? task.usualKind,
    year: facts.year,
    details: { game: facts.private.fields?.Game, ...facts.details },
    maxCents: (currency === task.marketCurrency && readAmount(price, decimalMark)) || undefined,
    leastCondition: facts.condition,
    note: shorten(facts.private.note ?? '', WANT_LIMITS.note),
  };
}

/** Where a file marks some rows as wished for, or else as not owned, only those are wants. */
export async function readWantsFile(task: WantsTask): Promise<NewWant[]> {
  const { sheets } = await readSource(task.uploadPath, { maxRows: WANT_LIMITS.open });
  for (const line of sheets.flatMap(({ lines }) => lines)) line.cells = line.cells.map(unguardFormula);
  const pieces = readTables(sheets, { ...task, choices: { answers: { runs: 'singles' } } }).readings.flatMap(
    (reading) => piecesListed(reading).map((piece) => ({ ...piece, reading })),
  );
  const wished = pieces.filter(({ notOwned }) => notOwned === 'On the wish list');
  const lacking = pieces.filter(({ notOwned }) => notOwned === 'Not owned' || notOwned === 'Quantity 0');
  const wanted = [wished, lacking].find((some) => some.length > 0) ?? pieces;
  return wanted.map(({ draft, reading }) => wantOf(draft, reading, task));
}
