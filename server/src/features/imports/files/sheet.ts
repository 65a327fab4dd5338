import { IMPORT_LIMITS } from '@vitrine/domain/imports';
import { formatCount } from '@vitrine/domain/wording';
import { tooLarge, type ApiError } from '#platform/errors.ts';

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A grid of trimmed text, without its blank lines. */
export interface Sheet {
  name: string;
  lines: Line[];
  /** Known for a workbook, whose numbers we spell ourselves. */
  decimalMark?: '.';
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_LINES = 30;

export function tooManyRows(): ApiError {
  return tooLarge(
    `The file has more than ${formatCount(IMPORT_LIMITS.rows)} rows. Split it, and import each part.`,
  );
}

export function addLine(lines: Line[], number: number, raw: string[]): void {
  const above = lines.at(-1)?.cells;
  // Most cells repeat the one above them, and sharing its string saves much of a large sheet's memory.
  const cells = raw.map((cell, index) => (above?.[index] === cell ? above[index] : cell.trim()));
  cells.length = cells.findLastIndex(Boolean) + 1;
  if (cells.length > IMPORT_LIMITS.columns)
    throw tooLarge(`Row ${number} has more than ${formatCount(IMPORT_LIMITS.columns)} columns.`);
  if (cells.length > 0) lines.push({ number, cells });
  if (lines.length > IMPORT_LIMITS.rows + HEADER_SEARCH_LINES) throw tooManyRows();
}
