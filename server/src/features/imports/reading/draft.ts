import type { Category } from '@vitrine/domain/core/categories';
import type { Condition } from '@vitrine/domain/collections/conditions';

import type { Target } from '@vitrine/domain/collections/imports';
import { ITEM_LIMITS, normaliseTag, type Grade, type PrivateFacts } from '@vitrine/domain/collections/items';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { IN_PENNIES, NOT_OWNED } from '../vocabulary/values.ts';
import { FIRST_NAMES, LAST_NAMES, VALUE_CURRENCY } from '../vocabulary/headers.ts';
import { keyOf, keys } from '../vocabulary/words.ts';
import { readAmount, readCurrency, readDate, readFlag, readKind, readYear, shorten } from './cells.ts';
import { conditionOfWords, readCondition } from './conditions.ts';
import type { Conventions } from './conventions.ts';
import { readDetails } from './details.ts';
import { readCopies } from './copies.ts';
import { mayOverflow, packOwnFields } from './own_fields.ts';
import { readPlainFacts } from './plain_facts.ts';
import { RowCells } from './row_cells.ts';
import type { Row } from './row.ts';
import type { Column, Table } from './table.ts';

export interface Reading extends Conventions {
  table: Table;
  sports: boolean;
  marketCurrency: string;
  /** The table is a checklist, where a row with no tick is not owned. */
  ticksOwned: boolean;
  /** The same, with a count in place of the tick: "Have", "Owned". */
  countsOwned: boolean;
  /** Its conditions are an app's codes, such as 1 to 5, which are no grades. */
  codedConditions: boolean;
  finishes: Column[];
}

/** What a row says. A fact that it leaves out is undefined. */
export interface Draft {
  facts: Partial<ItemFacts> & Pick<ItemFacts, 'title' | 'details' | 'private'>;
  /** Of the whole table, for a row that names none. */
  kind?: Category;
  exportedId?: string;
  photos: string[];
  /** Whether the item has room for all that is left over. */
  fits: boolean;
}

const SHORT_TEXT = 40;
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

function wholeTitle(cells: RowCells, own: boolean): string | undefined {
  const name = cells.take('title', String) ?? cells.peek('series') ?? cells.peek('player');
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

function readTags(cell: string, own: boolean): string[] | undefined {
  const tags = [...new Set(cell.split(own ? /\s+/ : /[,;|\n]|\s#/).map(normaliseTag))].filter(Boolean);
  return tags.length <= ITEM_LIMITS.tags && tags.every((tag) => tag.length <= ITEM_LIMITS.tag)
    ? tags
    : undefined;
}

function readState(
  cells: RowCells,
  { table, sports, codedConditions }: Reading,
  kind?: Category,
): { condition?: Condition; grade?: Grade } {
  if (table.own) {
    const [grader = '', grade = ''] = [cells.text('grader', SHORT_TEXT), cells.text('grade', SHORT_TEXT)];
    return {
      condition: cells.take('condition', (cell) => conditionOfWords(cell, 'general')),
      grade: grader || grade ? { grader, grade } : undefined,
    };
  }
  const scale =
    kind === 'comics' ? 'comics' : kind === 'trading_cards' && sports ? 'sports_cards' : 'general';
  const { condition, grade } = readCondition(
    {
      condition: codedConditions && !cells.peek('grader') ? undefined : cells.peek('condition'),
      grade: cells.peek('grade'),
      grader: cells.peek('grader'),
      gradeHeader: cells.header('grade'),
    },
    scale,
  );
  return { condition, grade: grade && { ...grade, grader: shorten(grade.grader, SHORT_TEXT) } };
}

/** Apps write 0 for a price that they do not know. */
export function amountIn(cell: string, header: string, { table, decimalMark }: Reading): number | undefined {
  const cents = readAmount(cell, decimalMark);
  if (cents === undefined || table.own) return cents;
  return (
    (IN_PENNIES.test(header.toLowerCase().replaceAll('_', ' ')) ? Math.round(cents / 100) : cents) ||
    undefined
  );
}

/** An item has one currency, so an amount in a second is left over as text. */
function readMoney(
  cells: RowCells,
  reading: Reading,
  quantity: number,
): PrivateFacts & { askingPriceCents?: number } {
  const named = (text = ''): string | undefined => readCurrency(text, reading.marketCurrency);
  const ofRow = cells.take('currency', (cell) =>
    reading.table.own && /^[A-Z]{3}$/.test(cell) ? cell : named(cell),
  );
  const currencyOf = (target: Target): string | undefined =>
    named(cells.peek(target)) ??
    named(cells.header(target)) ??
    (target === 'value' ? named(cells.beside(target, (key) => VALUE_CURRENCY.test(key))) : undefined) ??
    ofRow ??
    reading.currency;
  const amount = (target: Target): number | undefined => {
    const read = (cell = ''): number | undefined => amountIn(cell, cells.header(target), reading);
    if (quantity < 2 || !/total/i.test(cells.header(target))) return cells.take(target, read);
    const total = read(cells.peek(target));
    return total && Math.round(total / quantity);
  };

  const pricePaidCents = amount('paid');
  const valueFits = pricePaidCents === undefined || currencyOf('value') === currencyOf('paid');
  const valueCents = valueFits ? amount('value') : undefined;
  const priced = pricePaidCents !== undefined ? 'paid' : valueCents !== undefined ? 'value' : undefined;
  const askingFits =
    reading.table.own || (currencyOf('askingPrice') ?? reading.marketCurrency) === reading.marketCurrency;
  return {
    askingPriceCents: askingFits ? amount('askingPrice') : undefined,
    pricePaidCents,
    valueCents,
    currency: priced ? currencyOf(priced) : ofRow,
  };
}

/** As much of a row as it takes to count it. */
export interface Outline {
  cells: RowCells;
  title: string;
  exportedId?: string;
  quantity?: number;
  finish?: string;
  binder?: string;
}

/** A row's outline, or the reason why it is no item. */
export function outlineRow(row: Row, reading: Reading): Outline | string {
  if (row.notAnItem) return row.notAnItem;
  const { own } = reading.table;
  const cells = new RowCells(reading.table, row);
  const title = wholeTitle(cells, own);
  if (!title) return 'No title';
  const notOwned = whyNotOwned(cells, reading);
  if (notOwned) return notOwned;
  const exportedId = cells.take('id', (cell) => cell.toLowerCase());
  const { quantity, finish } = readCopies(cells, reading.finishes);
  if (reading.countsOwned && quantity === undefined && !cells.peek('quantity')) return 'Not owned';
  // In our own export, 0 is an item that has sold out.
  if (quantity !== undefined && quantity < (exportedId ? 0 : 1)) return `Quantity ${quantity}`;
  const binder = own ? cells.take('collection', String) : cells.peek('collection');
  const outline = { cells, title, exportedId, quantity, finish, binder };
  return mayOverflow(row.cells) && !draftOf(outline, reading).fits
    ? 'Holds more text than an item can'
    : outline;
}

export function draftOf({ cells, title, exportedId, quantity, finish }: Outline, reading: Reading): Draft {
  const { table, kind, dateOrder } = reading;
  const { own } = table;
  const category = own ? cells.take('category', readKind) : readKind(cells.peek('category') ?? '');
  const { askingPriceCents, ...money } = readMoney(cells, reading, quantity ?? 1);
  const plainYear = (cell: string): number | undefined =>
    /^\d{1,4}$/.test(cell)
      ? own && Number(cell) <= 2200
        ? Number(cell) || undefined
        : readYear(cell)
      : undefined;
  const privateFacts: PrivateFacts = {
    ...money,
    acquiredOn: cells.take('acquiredOn', (cell) => readDate(cell, dateOrder)),
    location: cells.text('location', ITEM_LIMITS.detail),
    note: cells.text('note', ITEM_LIMITS.notes),
    certificate: cells.text('certificate', ITEM_LIMITS.detail),
  };
  const facts: Draft['facts'] = {
    ...readState(cells, reading, category ?? kind),
    title: shorten(title, ITEM_LIMITS.title),
    category,
    quantity,
    askingPriceCents,
    year: cells.take('year', plainYear) ?? readYear(cells.peek('year') ?? ''),
    notes: cells.text('notes', ITEM_LIMITS.notes),
    tags: cells.take('tags', (cell) => readTags(cell, own)),
    // A spreadsheet that has turned a barcode into 7.59606E+16 has lost its digits.
    barcode: cells.take('barcode', (cell) =>
      cell.length <= SHORT_TEXT && (own || !/e\+\d+$/i.test(cell)) ? cell : undefined,
    ),
    details: { ...(finish && { variant: shorten(finish, SHORT_TEXT) }), ...readDetails(cells, own) },
    private: privateFacts,
  };
  readPlainFacts(cells, facts);
  const photos =
    cells.take('photos', (cell) => (own ? cell.split(/\s+/, ITEM_LIMITS.photos) : undefined)) ?? [];

  const leftOver = cells.leftOver();
  if (title !== facts.title) leftOver.unshift(['Whole title', title]);
  if (leftOver.length > 0) privateFacts.fields = packOwnFields(leftOver);
  return {
    facts,
    kind,
    exportedId,
    photos,
    fits: leftOver.length === 0 || privateFacts.fields !== undefined,
  };
}
