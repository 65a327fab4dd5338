import type { ImportPreview } from '@vitrine/domain/collections/imports';
import { csvLines } from '../exporting/csv.ts';
import { BOM } from '../own_format.ts';
import type { Row } from '../reading/row.ts';
import type { Table } from '../reading/table.ts';
import type { Entry } from './entries.ts';
import type { KnownItem } from './known_items.ts';

export const HELD_REASON = 'Listed in the marketplace, so it cannot change';
export const SKIPPED_HEADERS = ['Skipped row', 'Why skipped'];
const SHOWN_RECOUNTS = 50;

/** What a file would do, as its preview tells it. */
export class Tally {
  rows = 0;
  filePieces = 0;
  added = 0;
  changed = 0;
  same = 0;
  readonly remarks: string[] = [];
  #recounted = 0;
  readonly #recounts: ImportPreview['recounts'] = [];
  readonly #skips: { table: Table; row: Row; reason: string }[] = [];

  skip(table: Table, row: Row, reason: string): void {
    this.#skips.push({ table, row, reason });
  }

  skipEntry({ reading, outline }: Entry, reason: string): void {
    this.skip(reading.table, outline.cells.row, reason);
  }

  change({ id, title, quantity: from }: KnownItem, to: number = from): void {
    this.changed++;
    if (from !== to && ++this.#recounted <= SHOWN_RECOUNTS) this.#recounts.push({ id, title, from, to });
  }

  preview(): Omit<ImportPreview, 'columns' | 'questions' | 'destinations' | 'sameNamed'> {
    const { rows, filePieces, added, changed, same, remarks } = this;
    const skipped = this.#skips.map(({ table, row, reason }) => ({
      row: row.number,
      reason,
      sheet: table.name || undefined,
    }));
    return {
      rows,
      filePieces,
      added,
      changed,
      same,
      remarks,
      skipped,
      recounted: this.#recounted,
      recounts: this.#recounts,
    };
  }

  /** Each sheet's skipped rows under its own header, so that they can be corrected and imported. */
  skippedCsv(): string {
    const lines = [...Map.groupBy(this.#skips, ({ table }) => table)].flatMap(([{ columns }, rows]) => [
      [...SKIPPED_HEADERS, ...columns.map(({ name }) => name)],
      ...rows.map(({ row, reason }) => [
        String(row.number),
        reason,
        ...columns.map(({ index }) => row.cells[index] ?? ''),
      ]),
    ]);
    return BOM + csvLines(lines);
  }
}
