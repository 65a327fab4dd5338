import { countOf } from '@vitrine/domain/core/wording';
import { MONTHS } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';
import type { Interview } from './interview.ts';
import { IDENTIFIERS, itemRows, type Table } from './table.ts';

const ROUNDED = /^\d(?:[.,]\d+E\+?|E\+)(?!0?[0-3]$)\d+$/i;
const FULL_DATE = /^(?:(?:19|20)\d\d[-/][01]?\d[-/][0-3]?\d|[0-3]?\d[-/.][0-3]?\d[-/.](?:19|20)?\d\d)$/;
/** In capitals, "MAR-1" is a card's number: a spreadsheet writes "Mar-01". */
const WITH_MONTH = /^(?:\d\d?(?:-|\. ?)(\p{L}\p{Ll}{2,3})\.?(?:-\d\d)?|(\p{L}\p{Ll}{2,3})\.?[- ]\d\d)$/u;
const TIME_OF_DAY = /[ T]\d+:[\d:.]+(?: ?[AP]M)?$/;
const LONGEST = 40;
const NAMED_CELLS = 5;
const EXACT_DIGITS = 15;

const day = (text: string): string => text.replace(TIME_OF_DAY, '');

function monthIn(cell: string): number | undefined {
  const [, after, before] = WITH_MONTH.exec(cell) ?? [];
  const word = after ?? before;
  return word ? Number(MONTHS.get(keyOf(word))) || undefined : undefined;
}

/** Whether a spreadsheet has made a date or a rounded figure of a number: 4/64 as Apr-64, a barcode as 8.9E+11. */
export function isSpoiled(cell: string): boolean {
  return cell.length > 4 && (ROUNDED.test(cell) || FULL_DATE.test(day(cell)) || monthIn(cell) !== undefined);
}

function isSameNumber(stored: string, cell: string): boolean {
  const [was, is] = [stored, cell].map((text) => Number(text.replace(',', '.'))) as [number, number];
  const digits = ROUNDED.test(cell) ? cell.replace(/[.,]|E.*/gi, '').length : EXACT_DIGITS;
  // A spreadsheet drops zeros and never adds any, so "007" for "7" is an edit.
  if (was === is) return cell.length < stored.length || /[,E]/i.test(cell) || /^\d{15}0+$/.test(cell);
  return Math.abs(was - is) < 10 ** (Math.floor(Math.log10(Math.abs(was))) + 1 - digits);
}

function isSameDate(stored: string, cell: string): boolean {
  const month = monthIn(cell);
  if (!/^\d+(?:[-/.]\d+){1,2}$/.test(day(stored)) || !(month ?? FULL_DATE.test(day(cell)))) return false;
  const partsOf = (text: string): number[] =>
    (day(text).match(/\d+/g) ?? []).map((part) => Number(part) % 100);
  const shapeOf = (text: string): string => text.replace(/\d/g, '0');
  if (shapeOf(stored) === shapeOf(cell)) return false;
  const shown = [month, ...partsOf(cell)];
  return partsOf(stored).every((part) => shown.includes(part) && shown.splice(shown.indexOf(part), 1));
}

/** A model's scale is taken for a time: 1:43 as 01:43:00, and 1:64 as 02:04 or as that part of a day. */
function isSameTime(stored: string, cell: string): boolean {
  const minutesIn = (text: string): number => {
    const [, hours, minutes] = /^(\d\d?):(\d{1,4})(?::00)?(?: ?AM)?$/.exec(text) ?? [];
    return Number(hours) * 60 + Number(minutes);
  };
  return (
    minutesIn(stored) ===
    (/^0[.,]\d+$/.test(cell) ? Math.round(Number(cell.replace(',', '.')) * 24 * 60) : minutesIn(cell))
  );
}

/** Whether opening and saving a file in a spreadsheet could have made this cell of the stored text. */
export function isSpoiledFrom(stored: string, cell: string): boolean {
  if (stored === cell || !stored || !cell || stored.length > LONGEST || cell.length > LONGEST) return false;
  if (/^(?:true|false)$/i.test(stored)) return cell === stored.toUpperCase();
  return isSameNumber(stored, cell) || isSameDate(stored, cell) || isSameTime(stored, cell);
}

export function remarkOnSpoiledCells(table: Table, interview: Interview): void {
  for (const { name, index, target } of table.columns) {
    if (!IDENTIFIERS.has(target)) continue;
    const rows = itemRows(table).filter(({ cells }) => isSpoiled(cells[index] ?? ''));
    if (rows.length === 0) continue;
    const named = rows.slice(0, NAMED_CELLS).map(({ number, cells }) => `${cells[index]} in row ${number}`);
    const harm = ROUNDED.test(rows[0]?.cells[index] ?? '') ? 'rounded' : 'made dates of';
    interview.remark(
      `A spreadsheet has ${harm} ${countOf(rows.length, 'cell')} under “${name}”: ${named.join(', ')}` +
        `${rows.length > NAMED_CELLS ? ' and more' : ''}. They are kept only as private text, and overwrite nothing.`,
      table.name,
    );
  }
}
