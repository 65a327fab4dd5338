import { HEADER_SEARCH_LINES, type Line } from '../files/sheet.ts';
import { SUMMARY_WORDS } from '../vocabulary/values.ts';
import { folded } from '../vocabulary/words.ts';
import { isNumeric } from './cells.ts';
import { isKnownHeader } from './headers.ts';

/** Neighbouring columns, with an empty one on either side. */
interface Block {
  start: number;
  end: number;
  /** Those that have something here, cut to it. */
  lines: Line[];
}

const MOST_BLOCKS = 20;

function blocksOf(lines: Line[]): Block[] {
  const used: boolean[] = [];
  for (const { cells } of lines) for (let at = 0; at < cells.length; at++) if (cells[at]) used[at] = true;
  const pattern = Array.from(used, (isUsed) => (isUsed ? 'x' : ' ')).join('');
  const runs = [...pattern.matchAll(/x+/g)];
  if (runs.length < 2 || runs.length > MOST_BLOCKS) return [];
  return runs.map(({ index: start, 0: run }) => {
    const end = start + run.length;
    const cut = lines.map(({ number, cells }) => ({ number, cells: cells.slice(start, end) }));
    return { start, end, lines: cut.filter(({ cells }) => cells.some(Boolean)) };
  });
}

const headerOf = ({ lines }: Block): Line | undefined =>
  lines.slice(0, HEADER_SEARCH_LINES).find(({ cells }) => cells.filter(isKnownHeader).length >= 2);

/** Labels that each come once, with a figure beside them. */
function isSummary(block: Block, list: Block): boolean {
  const { lines } = block;
  const isFigure = (cell: string): boolean => isNumeric(cell.replace(/[A-Z]{3}/, ''));
  const labels = lines
    .filter(({ cells: [label = '', ...rest] }) => /\p{L}/u.test(label) && rest.some(isFigure))
    .map(({ cells }) => cells[0]);
  const saysSo = lines.some(({ cells }) => cells.some((cell) => SUMMARY_WORDS.test(folded(cell))));
  const isShort = lines.length <= list.lines.length * 0.6;
  if (labels.length * 2 < lines.length - 2 || labels.length === 0 || new Set(labels).size < labels.length)
    // "Total value" over a single figure.
    return saysSo && isShort && lines.filter(({ cells }) => cells.some(isFigure)).length * 2 <= lines.length;
  const listHeader = headerOf(list);
  const headers =
    lines.find(({ number }) => number === listHeader?.number)?.cells.filter(isKnownHeader) ?? [];
  const continuesList =
    headers.length >= (isShort ? 2 : 1) &&
    !(isShort && saysSo) &&
    !headers.some((cell) => listHeader?.cells.includes(cell));
  const isSolid = (lines.at(-1)?.number ?? 0) - (lines[0]?.number ?? 0) < lines.length + 2;
  return !continuesList && (saysSo || (isShort && isSolid && labels.length > 1));
}

/** Column 27 is "AB". */
function letterOf(index: number): string {
  return (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

/** Puts lists that stand side by side under one another, and leaves out summaries, which it names by their columns. */
export function withoutSideTables(lines: Line[]): { lines: Line[]; leftOut: string[] } {
  const blocks = blocksOf(lines);
  const size = (block: Block): number => block.lines.length * (block.end - block.start);
  const [list] = blocks.toSorted((a, b) => size(b) - size(a));
  if (!list) return { lines, leftOut: [] };
  const heading = (block: Block): string | undefined => headerOf(block)?.cells.join().toLowerCase();
  const alike = heading(list) ? blocks.filter((block) => heading(block) === heading(list)) : [list];
  const summaries = blocks.filter((block) => !alike.includes(block) && isSummary(block, list));
  const leftOut = summaries.map(({ start, end }) =>
    end - start > 1 ? `columns ${letterOf(start)} to ${letterOf(end - 1)}` : `column ${letterOf(start)}`,
  );
  if (alike.length > 1 && alike.length + summaries.length === blocks.length) {
    const below = (block: Block): Line[] =>
      block.lines.slice(block.lines.indexOf(headerOf(block) as Line) + 1);
    return { leftOut, lines: alike.flatMap((block, index) => (index === 0 ? block.lines : below(block))) };
  }
  for (const { start, end } of summaries) for (const { cells } of lines) cells.fill('', start, end);
  return { leftOut, lines: lines.filter(({ cells }) => cells.some(Boolean)) };
}
