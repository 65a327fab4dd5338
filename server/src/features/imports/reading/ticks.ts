import { TICK_HEADERS } from '../vocabulary/headers.ts';
import { keys } from '../vocabulary/words.ts';
import { readFlag } from './cells.ts';
import { holdsSetNumbers, isFlag } from './column_values.ts';
import type { Interview } from './interview.ts';
import { columnFor, itemRows, numberColumn, type Column, type Table } from './table.ts';

const TICK_KEYS = keys(TICK_HEADERS);

/** Ticks under no header, or one that does not say what they are for, may mark what is owned or what is missing. */
export function settleTicks(table: Table, interview: Interview): void {
  if (
    ['owned', 'wanted', 'status', 'quantity'].some((target) =>
      table.columns.some((column) => column.target === target),
    )
  )
    return;
  const rows = itemRows(table);
  const ticksSome = ({ key, sample, index, target }: Column): boolean =>
    target === 'field' &&
    (key === '' || TICK_KEYS.includes(key)) &&
    sample.every((cell) => isFlag(cell) && !(Number(cell) > 1)) &&
    sample.some(readFlag) &&
    rows.some(({ cells }) => !readFlag(cells[index] ?? ''));
  const [column, another] = table.columns.filter(ticksSome);
  if (!column || another) return;
  const answer = interview.ask(
    'ticks',
    `Some rows are ticked under “${column.name}”. Do the ticks mean that you own those?`,
    {
      owned: 'Yes, I own the ticked ones',
      wanted: 'No, those are the missing ones',
      other: 'No, I own them all',
    },
    table.name,
  );
  if (!answer || answer === 'other') return;
  column.target = answer;
  // In a checklist, the column that counts the rows holds the numbers.
  const numbers = table.columns.find((other) => other.target === 'field' && holdsSetNumbers(other));
  if (numbers && !numberColumn(table) && columnFor(table, 'title')) numbers.target = 'number';
}
