import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import type { ImportColumn } from '@vitrine/domain/collections/imports';
import { formatDate } from '@vitrine/domain/core/dates';
import { amountText } from '@vitrine/domain/core/money';
import { readDate, shorten } from './cells.ts';
import { draftOf } from './draft.ts';
import { amountIn } from './money.ts';
import { outlineRow } from './outline.ts';
import type { Reading } from './reading.ts';
import { columnId, type Column } from './table.ts';

const EXAMPLE_LENGTH = 60;

function meaningOf(cell: string, column: Column, reading: Reading): string | undefined {
  const { target } = column;
  if (target === 'paid' || target === 'value' || target === 'askingPrice')
    return amountText(amountIn(cell, column.header, reading));
  if (target === 'acquiredOn') {
    const date = readDate(cell, reading.dateOrder);
    return date && formatDate(date);
  }
  if (target !== 'condition' && target !== 'grade' && target !== 'title' && target !== 'year')
    return undefined;
  const row = reading.table.rows.find(({ cells }) => cells[column.index] === cell);
  const outline = row && outlineRow(row, reading);
  if (typeof outline !== 'object') return undefined;
  const draft = draftOf(outline, reading);
  if (target === 'title' || target === 'year') return draft.facts[target]?.toString();
  return draft.facts.condition ? CONDITION_LABELS[draft.facts.condition] : undefined;
}

export function describeColumn(column: Column, reading: Reading): ImportColumn {
  const [example = ''] = column.sample;
  const meaning = example && meaningOf(example, column, reading);
  return {
    id: columnId(reading.table, column),
    sheet: reading.table.name || undefined,
    target: column.target,
    example: shorten(example, EXAMPLE_LENGTH),
    readAs: meaning && meaning !== example ? shorten(meaning, EXAMPLE_LENGTH) : null,
  };
}
