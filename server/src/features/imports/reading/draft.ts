import type { Condition } from '@vitrine/domain/collections/conditions';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import { ITEM_LIMITS, normaliseTag, type Grade, type PrivateFacts } from '@vitrine/domain/collections/items';
import type { Category } from '@vitrine/domain/core/categories';
import { readDate, readKind, readYear, shorten } from './cells.ts';
import { conditionOfWords, readCondition } from './conditions.ts';
import { readDetails } from './details.ts';
import { readMoney } from './money.ts';
import { packOwnFields } from './own_fields.ts';
import { readPlainFacts } from './plain_facts.ts';
import type { Outline, Reading } from './reading.ts';
import type { RowCells } from './row_cells.ts';
import { addSetFacts } from './sets.ts';

/** What a row says. A fact that it leaves out is undefined. */
export interface Draft {
  facts: Partial<ItemFacts> & Pick<ItemFacts, 'title' | 'details' | 'private'>;
  /** Of the whole table, for a row that names none. */
  kind?: Category;
  exportedId?: string;
  cells: RowCells;
  photos: string[];
  /** Whether the item has room for all that is left over. */
  fits: boolean;
}

const SHORT_TEXT = 40;

function readTags(cell: string, own: boolean): string[] | undefined {
  const tags = [...new Set(cell.split(own ? /\s+/ : /[,;|\n]|#(?=[\p{L}\p{N}])/u).map(normaliseTag))].filter(
    Boolean,
  );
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
    barcode: cells.take('barcode', (cell) => (cell.length <= SHORT_TEXT ? cell : undefined)),
    details: { ...(finish && { variant: shorten(finish, SHORT_TEXT) }), ...readDetails(cells, own) },
    private: privateFacts,
  };
  readPlainFacts(cells, facts);
  if (reading.sets) addSetFacts(facts, cells, reading.sets, category ?? kind);
  const photos =
    cells.take('photos', (cell) => (own ? cell.split(/\s+/, ITEM_LIMITS.photos) : undefined)) ?? [];

  const leftOver = cells.leftOver();
  if (title !== facts.title) leftOver.unshift(['Whole title', title]);
  if (leftOver.length > 0) privateFacts.fields = packOwnFields(leftOver);
  return {
    facts,
    kind,
    exportedId,
    cells,
    photos,
    fits: leftOver.length === 0 || privateFacts.fields !== undefined,
  };
}
