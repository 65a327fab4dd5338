import { formatDate } from '@vitrine/domain/core/dates';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import {
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportColumn,
  type ImportQuestion,
} from '@vitrine/domain/collections/imports';
import { amountText } from '@vitrine/domain/core/money';
import { invalid, invalidField } from '#platform/http/errors.ts';
import { tooManyRows, type Sheet } from '../files/sheet.ts';
import { SHARED_TARGETS } from '../vocabulary/headers.ts';
import { NOT_OWNED } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';
import { readDate, readFlag, shorten } from './cells.ts';
import { Interview, settleConventions, settleKind } from './conventions.ts';
import { amountIn, draftOf, outlineRow, type Reading } from './draft.ts';
import { finishCounts, isCountOfOwned } from './copies.ts';
import { evidentKind, isAboutSports } from './kind.ts';
import { hasNames, proposeTargets } from './proposal.ts';
import type { Row } from './row.ts';
import { columnFor, share, toTable, type Column, type Table } from './table.ts';

interface Setting {
  fileName: string;
  marketCurrency: string;
  choices: ImportChoices;
}

const EXAMPLE_LENGTH = 60;

const columnId = (table: Table, column: Column): string =>
  table.name ? `${table.name}: ${column.name}` : column.name;

/** A chosen column takes its target from the one that was proposed for it. */
function applyMapping(tables: Table[], mapping: ImportChoices['mapping'] = {}): void {
  const unused = new Map(Object.entries(mapping));
  for (const table of tables) {
    for (const column of table.columns) {
      const target = unused.get(columnId(table, column));
      if (!target) continue;
      unused.delete(columnId(table, column));
      for (const rival of table.columns)
        if (
          rival.target === target &&
          !SHARED_TARGETS.includes(target) &&
          !Object.hasOwn(mapping, columnId(table, rival))
        )
          rival.target = 'field';
      column.target = target;
    }
  }
  for (const id of unused.keys()) throw invalidField('mapping', `The file has no column “${id}”.`);
}

/**
 * A name with nothing beside it, among full rows, heads a section if it alone is in capitals, or if the
 * table starts with one and each is followed by a full row.
 */
function markHeadings(table: Table): void {
  const title = columnFor(table, 'title');
  if (table.own || !title) return;
  const isShouted = (cell = ''): boolean =>
    /^\P{Ll}*$/u.test(cell) && /\p{Lu}{3}/u.test(cell) && !/\d/.test(cell);
  const isLone = ({ cells }: Row): boolean => cells.every((cell, index) => !cell || index === title.index);
  const rows = table.rows.filter(({ notAnItem }) => !notAnItem);
  const lone = rows.filter(isLone);
  const isFull = (row?: Row): boolean => (row?.cells.filter(Boolean).length ?? 0) >= 3;
  const inSections =
    lone.length > 1 &&
    lone.length * 3 <= rows.length &&
    lone[0] === rows[0] &&
    rows.every((row, index) => isFull(row) || (isLone(row) && isFull(rows[index + 1])));
  const shoutingStandsOut = share(title, isShouted) <= 0.2 && lone.length <= table.rows.length / 5;
  for (const row of lone)
    if (inSections || (shoutingStandsOut && isShouted(row.cells[title.index])))
      row.notAnItem = 'A section heading';
}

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

function describe(column: Column, reading: Reading): ImportColumn {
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

export function readTables(
  sheets: Sheet[],
  { fileName, marketCurrency, choices }: Setting,
): { readings: Reading[]; columns: ImportColumn[]; questions: ImportQuestion[] } {
  const tables = sheets.map(toTable).filter(({ rows }) => rows.length > 0);
  const [first] = tables;
  if (!first) throw invalid('empty_file', 'This file has no rows to import.');
  if (tables.flatMap(({ rows }) => rows.filter((row) => !row.notAnItem)).length > IMPORT_LIMITS.rows)
    throw tooManyRows();

  const kinds = tables.map((table) => (table.own ? 'other' : evidentKind(table, fileName)));
  if (tables.length === 1) first.name = '';
  const anyHasHeader = tables.some(({ knownHeaders }) => knownHeaders >= 2);
  for (const [index, table] of tables.entries()) {
    // Beside real lists, a narrow sheet with no header is a summary or a note.
    const isAside = anyHasHeader && table.knownHeaders === 0 && table.columns.length < 3;
    if (!isAside) proposeTargets(table, kinds[index]);
  }
  applyMapping(tables, choices.mapping);
  if (!tables.some(hasNames))
    throw invalid(
      'no_names',
      'No column in this file holds the names of the items, so they would have no titles. Export it again with names included.',
    );

  tables.forEach(markHeadings);
  const interview = new Interview(choices.answers ?? {});
  const readings = tables.map((table, index): Reading => {
    const ticks = columnFor(table, 'owned')?.sample ?? [];
    return {
      ...(hasNames(table) &&
        !NOT_OWNED.has(keyOf(table.name)) && {
          ...settleConventions(table, marketCurrency, interview),
          kind: settleKind(table, kinds[index], interview),
        }),
      table,
      marketCurrency,
      sports: isAboutSports(table, fileName),
      ticksOwned: ticks.length > 0 && ticks.every(readFlag),
      codedConditions: columnFor(table, 'condition')?.sample.every((cell) => /^[0-5]$/.test(cell)) ?? false,
      countsOwned: isCountOfOwned(columnFor(table, 'quantity')),
      finishes: finishCounts(table),
    };
  });
  const columns = readings.flatMap((reading) =>
    reading.table.columns.map((column) => describe(column, reading)),
  );
  return { readings, columns, questions: interview.questions };
}
