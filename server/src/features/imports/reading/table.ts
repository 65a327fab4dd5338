import type { Target } from '@vitrine/domain/collections/imports';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { HEADER_SEARCH_LINES, type Line, type Sheet } from '../files/sheet.ts';
import { ID_HEADER, OWN_FIELD_PREFIX, unguardFormula } from '../own_format.ts';
import { BLANK, DITTO, KEPT_AS_TEXT, TOTALS_ROW } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';
import { isNumeric, shorten } from './cells.ts';
import { headerKey, isKnownHeader } from './headers.ts';
import type { Row } from './row.ts';
import { withoutSideTables } from './side_tables.ts';
import { withImpliedColumns } from './typed_list.ts';

export interface Column {
  index: number;
  /** Unique in its table, and fit to name an own field. */
  name: string;
  header: string;
  key: string;
  /** Filled cells from all over the table. */
  sample: string[];
  target: Target;
}

export interface Table extends Omit<Sheet, 'lines'> {
  /** One of our own exports, whose cells are taken to the letter. */
  own: boolean;
  knownHeaders: number;
  /** What stands above the header. */
  caption: string;
  columns: Column[];
  rows: Row[];
  /** Where summaries stood beside it. */
  leftOut: string[];
}

export const MONEY: readonly Target[] = ['paid', 'value', 'askingPrice'];
const NUMBERS: readonly Target[] = ['issue', 'number', 'boxNumber'];
/** Digits that are no amount. */
export const IDENTIFIERS = new Set<Target>([...NUMBERS, 'certificate', 'barcode']);

/** No ditto, guard or word for a blank starts so. */
const PLAIN_START = /^[1-9$a-ce-mo-z]/i;
const SAMPLE_SIZE = 300;
const filled = ({ cells }: Line): string[] => cells.filter(Boolean);

/** The line with the most known headers. Failing that, a first full line of words above numbers. */
function findHeader(lines: Line[]): number {
  const top = lines.slice(0, HEADER_SEARCH_LINES);
  const widths = top.map((line) => filled(line).length);
  const usualWidth = widths.toSorted((a, b) => a - b)[top.length >> 1] ?? 0;
  const firstFull = widths.findIndex((width) => width * 2 > usualWidth);
  const scores = top.map((line, index) => {
    const known = new Set(filled(line).filter(isKnownHeader)).size;
    const convincing = known >= 3 || (!line.cells.some(isNumeric) && (known === 2 || index === firstFull));
    return convincing ? known : 0;
  });
  const best = Math.max(0, ...scores);
  // A header is often repeated further down with a column more.
  if (best > 0) return scores.findIndex((score) => score > best * 0.7);
  const [first, ...below] = top.slice(firstFull);
  const headsNumbers = (cell: string, index: number): boolean =>
    cell !== '' && below.filter(({ cells }) => isNumeric(cells[index])).length > below.length * 0.7;
  return first && !first.cells.some(isNumeric) && first.cells.some(headsNumbers) ? firstFull : -1;
}

function layoutFault(line: Line, headers: string[]): string | undefined {
  const first = line.cells.find(Boolean) ?? '';
  if (
    TOTALS_ROW.test(first) &&
    !line.cells.some((cell) => cell !== first && /^\p{L}{4}/u.test(cell) && !TOTALS_ROW.test(cell))
  )
    return 'A totals row';
  const repeats = line.cells.filter((cell, index) => cell && cell.toLowerCase() === headers[index]).length;
  return repeats > 0 && repeats * 2 > filled(line).length ? 'Repeats the header' : undefined;
}

/** Above a numbered list with no header, what starts with words is its title. */
function markTitles(rows: Row[]): void {
  const top = rows.slice(0, HEADER_SEARCH_LINES);
  const isNumbered = (row: Row): boolean => isNumeric(row.cells[0]) && filled(row).length > 1;
  const list = top.slice(Math.max(0, top.findIndex(isNumbered)));
  if (list.length < top.length / 2 || !list.every(isNumbered)) return;
  for (const row of top.slice(0, -list.length))
    if (/\p{L}{4}/u.test(row.cells[0] ?? '')) row.notAnItem ??= 'A title';
}

function sampleOf(rows: Row[], index: number): string[] {
  const cells: string[] = [];
  for (const row of rows) if (!row.notAnItem && row.cells[index]) cells.push(row.cells[index]);
  const stride = Math.ceil(cells.length / SAMPLE_SIZE);
  return cells
    .filter((_, position) => position % stride === 0)
    .map((cell) => shorten(cell, ITEM_LIMITS.detail));
}

/** "Purchase" over "Date" and "Price" makes them "Purchase Date" and "Purchase Price". */
function withGroups(header: Line | undefined, above: Line | undefined): string[] {
  if (!header || above?.number !== header.number - 1 || filled(above).length < 2) return header?.cells ?? [];
  let group = '';
  return header.cells.map((cell, index) => {
    group = above.cells[index] || group;
    return cell && group && isKnownHeader(`${group} ${cell}`) ? `${group} ${cell}` : cell;
  });
}

/** Without the marks that only tell a spreadsheet, or a reader, how to take it. */
function plainCell(cell: string, above = ''): string {
  if (PLAIN_START.test(cell)) return cell;
  if (DITTO.test(cell)) return above;
  const text = cell.replace(KEPT_AS_TEXT, '$1$2');
  return BLANK.test(text) ? '' : text;
}

export function toTable({ lines: read, ...sheet }: Sheet): Table {
  const { lines: listed, leftOut } = withoutSideTables(read);
  const lines = withImpliedColumns(listed);
  const ownHeader = lines
    .slice(0, HEADER_SEARCH_LINES)
    .findIndex(({ cells }) => cells.some((cell) => keyOf(cell) === keyOf(ID_HEADER)));
  const own = ownHeader >= 0;
  const headerAt = own ? ownHeader : findHeader(lines);
  const headers = withGroups(lines[headerAt], own ? undefined : lines[headerAt - 1]);
  const lowered = lines[headerAt]?.cells.map((header) => header.toLowerCase()) ?? [];
  const rows: Row[] = lines.slice(headerAt + 1);
  if (headerAt < 0) markTitles(rows);
  const idIndex = lowered.indexOf(ID_HEADER.toLowerCase());
  let width = headers.length;
  for (const [position, row] of rows.entries()) {
    width = Math.max(width, row.cells.length);
    row.cells.forEach((cell, index, cells) => {
      cells[index] = own ? unguardFormula(cell) : plainCell(cell, rows[position - 1]?.cells[index]);
    });
    const exported = own && row.cells[idIndex]?.includes('-');
    row.notAnItem ??= exported ? undefined : layoutFault(row, lowered);
  }

  const taken = new Set<string>();
  const columns = Array.from({ length: width }, (_, index): Column => {
    const header = headers[index] ?? '';
    const room = own && header.startsWith(OWN_FIELD_PREFIX) ? header.length : ITEM_LIMITS.ownFieldName - 20;
    const plain = shorten(header, room) || `Column ${index + 1}`;
    const name = taken.has(plain) || plain === '__proto__' ? `${plain} (column ${index + 1})` : plain;
    taken.add(name);
    return { index, name, header, key: headerKey(header), sample: sampleOf(rows, index), target: 'field' };
  });
  return {
    ...sheet,
    own,
    rows,
    leftOut,
    caption: lines.slice(0, Math.max(0, headerAt)).flatMap(filled).join(' ').slice(0, ITEM_LIMITS.detail),
    knownHeaders: headers.filter(isKnownHeader).length,
    columns: columns.filter(({ header, sample }) => header || sample.length > 0),
  };
}

export function columnFor(table: Table, target: Target): Column | undefined {
  return table.columns.find((column) => column.target === target);
}

/** The column that numbers pieces within their set. */
export function numberColumn(table: Table): Column | undefined {
  return NUMBERS.map((target) => columnFor(table, target)).find((column) => column?.sample.length);
}

export const columnId = (table: Table, column: Column): string =>
  table.name ? `${table.name}: ${column.name}` : column.name;

export const itemRows = ({ rows }: Table): Row[] => rows.filter(({ notAnItem }) => !notAnItem);

/** The part of a column's cells that pass, from 0 to 1. */
export function share({ sample }: Column, passes: (cell: string) => unknown): number {
  return sample.length === 0 ? 0 : sample.filter(passes).length / sample.length;
}

export function hasNames(table: Table): boolean {
  return (['title', 'series', 'player'] as const).some((target) => columnFor(table, target)?.sample.length);
}
