import { PassThrough, type Readable } from 'node:stream';
import { setImmediate as breathe } from 'node:timers/promises';
import Excel from 'exceljs';
import { guardFormula } from '../own_format.ts';
import type { Cell } from './rows.ts';

const ROWS_PER_BREATH = 100;

/** The format's own escape, for what XML cannot hold or would change. */
function escaped(text: string): string {
  return text.replace(
    /[^\t\n -~\u0080-\ufffd]|_(?=x[0-9A-Fa-f]{4}_)/g,
    (char) => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

async function write(pages: AsyncIterable<Cell[][]>, stream: PassThrough): Promise<void> {
  const workbook = new Excel.stream.xlsx.WorkbookWriter({ stream, useSharedStrings: false });
  const sheet = workbook.addWorksheet('Items', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = [{ width: 40 }, { width: 20 }, { width: 16 }];
  for await (const rows of pages) {
    for (const [index, cells] of rows.entries()) {
      if (stream.destroyed) return;
      sheet
        .addRow(
          cells.map((cell) =>
            typeof cell === 'string' ? escaped(guardFormula(cell)) || null : (cell ?? null),
          ),
        )
        .commit();
      if (index % ROWS_PER_BREATH === 0) await breathe();
    }
  }
  await workbook.commit();
}

export function xlsxStream(pages: AsyncIterable<Cell[][]>): Readable {
  const stream = new PassThrough();
  write(pages, stream).catch((error: Error) => stream.destroy(error));
  return stream;
}
