import type { Line } from '../files/sheet.ts';
import { CLEAR_COUNT } from '../vocabulary/counts.ts';
import { isCountedList, withCountsApart } from './counted_list.ts';
import { isKnownHeader } from './headers.ts';
import { numbersInRun } from './number_runs.ts';
import type { Row } from './row.ts';

// Lists as people type them into a notes app, with no columns.

const BULLET = /^[-–*•◦·] +(?=\S)/;
const CHECKBOX = /^(?:\[([ x✓]?)\]|([☐☑☒✅]))\ufe0f? *(?:#?(\d{1,3}(?:\/\d+)?)[.)]? +)?(\S.*)$/iu;
const ISSUES = /^(\p{L}[^#]*?)[ :]+#(\d.*)$/u;
const LONGEST_LINE = 500;

const mostly = (lines: string[], passes: (line: string) => unknown): boolean =>
  lines.filter(passes).length * 2 > lines.length;

function seriesAndIssues(line: string): string[] | undefined {
  const [, series, issues = ''] = (line.length < LONGEST_LINE && ISSUES.exec(line)) || [];
  return series && (numbersInRun(issues) ?? /^\d+$/.test(issues)) ? [series, issues] : undefined;
}

const listsRuns = (lines: string[]): boolean =>
  mostly(lines, seriesAndIssues) && lines.some((line) => numbersInRun(seriesAndIssues(line)?.[1]));

const listsNumbers = (lines: string[]): boolean =>
  lines.length > 0 && lines.every((line) => numbersInRun(line));

/** Whether its commas are part of the text: "1 Jace, the Mind Sculptor", "Lune #1-3, 7". */
export function isTypedList(lines: string[]): boolean {
  if (lines.some((line) => /[;|]|,\S/.test(line))) return false;
  if ((lines[0] ?? '').split(',').filter(isKnownHeader).length > 1) return false;
  if (
    isCountedList(lines) ||
    mostly(lines, (line) => BULLET.test(line) || (CHECKBOX.test(line) && !/^\S+,/.test(line)))
  )
    return true;
  const widths = new Set(lines.map((line) => line.split(',').length));
  const inColumns = lines.length > 1 && widths.size === 1 && !widths.has(1);
  return (
    !inColumns && (mostly(lines, (line) => CLEAR_COUNT.test(line)) || listsRuns(lines) || listsNumbers(lines))
  );
}

function tickedCells(line: string): string[] | undefined {
  const [, typed, drawn, number = '', name] = CHECKBOX.exec(line) ?? [];
  return name ? [/^[ ☐]?$/.test(typed ?? drawn ?? '') ? '' : 'x', number, name] : undefined;
}

/** Gives a list of one column the columns that it implies. Other sheets come back as they are. */
export function withImpliedColumns(read: Line[]): Row[] {
  if (read.some(({ cells }) => cells.length > 1)) return read;
  const written = read.map(({ cells }) => cells.join());
  const lines = written.map((line) => line.replace(BULLET, ''));
  const rowsBy = (cellsOf: (line: string, at: number) => string[] | undefined): Row[] =>
    read.map(({ number }, at) => {
      const cells = cellsOf(lines[at] ?? '', at);
      return cells ? { number, cells } : { number, cells: [lines[at] ?? ''], notAnItem: 'A section heading' };
    });
  if (mostly(lines, tickedCells))
    return [{ number: 0, cells: ['Tick', 'Number', 'Name'] }, ...rowsBy(tickedCells)];
  if (listsRuns(lines))
    return [{ number: 0, cells: ['Series', 'Issues'] }, ...rowsBy((line) => seriesAndIssues(line) ?? [line])];
  if (listsNumbers(lines)) return [{ number: 0, cells: ['Numbers'] }, ...read];
  const bulleted = mostly(written, (line) => BULLET.test(line));
  return withCountsApart(rowsBy((line, at) => (bulleted && line === written[at] ? undefined : [line])));
}
