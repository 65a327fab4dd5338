import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { formatCount } from '@vitrine/domain/core/wording';
import { tooLarge, type ApiError } from '#platform/http/errors.ts';
import { countRowFound } from '../headway.ts';
import type { CodePage } from './encodings.ts';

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
  /** The ways to read a file that is not Unicode. */
  codePages?: CodePage[];
}

export interface ReadOptions {
  /** The id of a code page. */
  encoding?: string;
  maxRows?: number;
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_LINES = 30;

export function tooManyRows(maxRows: number = IMPORT_LIMITS.rows): ApiError {
  return tooLarge(`The file has more than ${formatCount(maxRows)} rows. Split it, and import each part.`);
}

const SHARED_TEXTS = 50_000;

/** Collects a sheet's lines, within the limits. */
export class Grid {
  readonly lines: Line[] = [];
  /** Most cells repeat an earlier one, and sharing its string saves much of a large sheet's memory. */
  readonly #texts = new Map<string, string>();
  readonly #maxRows: number;

  constructor(maxRows: number = IMPORT_LIMITS.rows) {
    this.#maxRows = maxRows;
  }

  add(number: number, raw: string[]): void {
    const cells = raw.map((cell) => this.#shared(cell.trim()));
    cells.length = cells.findLastIndex(Boolean) + 1;
    if (cells.length > IMPORT_LIMITS.columns)
      throw tooLarge(`Row ${number} has more than ${formatCount(IMPORT_LIMITS.columns)} columns.`);
    if (cells.length === 0) return;
    this.lines.push({ number, cells });
    countRowFound();
    if (this.lines.length > this.#maxRows + HEADER_SEARCH_LINES) throw tooManyRows(this.#maxRows);
  }

  #shared(text: string): string {
    const known = this.#texts.get(text);
    if (known === undefined && this.#texts.size < SHARED_TEXTS) this.#texts.set(text, text);
    return known ?? text;
  }
}
