import { readStamp } from '../own_format.ts';
import { FIRST_NAMES, LAST_NAMES } from '../vocabulary/headers.ts';
import { NOT_OWNED } from '../vocabulary/values.ts';
import { keyOf, keys } from '../vocabulary/words.ts';
import { readDate, readFlag } from './cells.ts';
import { readCopies } from './row_copies.ts';
import { withCountApart } from './counted_names.ts';
import { draftOf } from './draft.ts';
import { mayOverflow } from './own_fields.ts';
import type { Outline, Reading } from './reading.ts';
import type { Row } from './row.ts';
import { RowCells } from './row_cells.ts';
import { nameByNumber } from './sets.ts';

const FIRST_NAME_KEYS = keys(FIRST_NAMES);
const LAST_NAME_KEYS = keys(LAST_NAMES);

function whyNotOwned(cells: RowCells, { table, ticksOwned, countsOwned }: Reading): string | undefined {
  if (table.own) return undefined;
  const owned = readFlag(cells.peek('owned') ?? '');
  if (owned) return undefined;
  // Someone who has two may want a third.
  if (readFlag(cells.peek('wanted') ?? '') && !(countsOwned && cells.peek('quantity')))
    return 'On the wish list';
  const status = cells.peek('status') ?? '';
  // A tick or a date under "Sold" says what the word itself would. A number beside a quantity only counts sales.
  const ticked =
    NOT_OWNED.has(cells.key('status')) &&
    !(Number(status) && cells.peek('quantity')) &&
    (readFlag(status) ?? readDate(status, 'day_first'));
  const said = [ticked ? cells.key('status') : status, cells.peek('collection'), table.name].map((text) =>
    NOT_OWNED.get(keyOf(text ?? '')),
  );
  return (
    said.find(Boolean) ?? (owned === false || (ticksOwned && !cells.peek('owned')) ? 'Not owned' : undefined)
  );
}

function wholeTitle(cells: RowCells, own: boolean, given?: string): string | undefined {
  const name = given ?? cells.peek('series') ?? cells.peek('player');
  if (own || !name) return name;
  const issue = cells.peek('issue')?.replace(/^#\s*/, '');
  const surname =
    FIRST_NAME_KEYS.includes(cells.key('title')) &&
    cells.beside('title', (key) => LAST_NAME_KEYS.includes(key));
  const title = (surname ? `${name} ${surname}` : name).replace(/\s+/g, ' ');
  if (!issue || title.includes(`#${issue}`)) return title;
  // "Annual 1" is no number.
  return /^\p{L}{3,} /u.test(issue) ? `${title} ${issue}` : `${title} #${issue}`;
}

/** A row's outline, or the reason why it is no item. */
export function outlineRow(row: Row, reading: Reading): Outline | string {
  if (row.notAnItem) return row.notAnItem;
  const { own } = reading.table;
  const cells = new RowCells(reading, row);
  const named = cells.take('title', (cell) => withCountApart(cell, reading.countPattern));
  const title = wholeTitle(cells, own, named?.name) ?? nameByNumber(cells, reading.sets);
  if (!title) return 'No title';
  const notOwned = whyNotOwned(cells, reading);
  if (notOwned) return notOwned;
  const exportedId = cells.take('id', (cell) => cell.toLowerCase());
  const { quantity: counted = named?.count, finish } = readCopies(cells, reading.finishes);
  // A 5 beside "1-5" counts the issues.
  const quantity = counted === row.runLength ? undefined : counted;
  if (reading.countsOwned && quantity === undefined && !cells.peek('quantity')) return 'Not owned';
  // In our own export, 0 is an item that has sold out.
  if (quantity !== undefined && quantity < (exportedId ? 0 : 1)) return `Quantity ${quantity}`;
  const binder = own ? cells.take('collection', String) : cells.peek('collection');
  const outline = {
    cells,
    title,
    exportedId,
    exported: cells.take('exported', readStamp),
    quantity,
    finish,
    binder,
  };
  return mayOverflow(row.cells) && !draftOf(outline, reading).fits
    ? 'Holds more text than an item can'
    : outline;
}
