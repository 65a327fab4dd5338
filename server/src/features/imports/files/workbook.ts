import readWorkbookFile from 'read-excel-file/node';
import { invalid } from '#platform/errors.ts';
import { addLine, type Line, type Sheet } from './sheet.ts';

/** A spreadsheet shows 15 digits, which hides the noise of binary fractions. */
const SHOWN_DIGITS = 15;

function cellText(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  if (typeof cell === 'number')
    return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(SHOWN_DIGITS)));
  return String(cell ?? '')
    .replaceAll('\0', '')
    .toWellFormed();
}

export async function readWorkbook(path: string): Promise<Sheet[]> {
  const sheets = await readWorkbookFile(path, { trim: false }).catch(() => {
    throw invalid('damaged_sheet', 'This workbook is damaged. Open it, and save it again as XLSX or CSV.');
  });
  return sheets.map(({ sheet, data }) => {
    const lines: Line[] = [];
    data.forEach((cells, index) => addLine(lines, index + 1, cells.map(cellText)));
    return { name: cellText(sheet), lines, decimalMark: '.' };
  });
}
