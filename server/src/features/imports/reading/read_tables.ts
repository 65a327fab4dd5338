import { IMPORT_LIMITS, type ImportChoices, type ImportPreview } from '@vitrine/domain/collections/imports';
import type { Category } from '@vitrine/domain/core/categories';
import { invalid, invalidField } from '#platform/http/errors.ts';
import { tooManyRows, type Sheet } from '../files/sheet.ts';
import { SHARED_TARGETS } from '../vocabulary/headers.ts';
import { NOT_OWNED } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';
import { readFlag } from './cells.ts';
import { askEncoding, settleConventions, settleKind } from './conventions.ts';
import { finishCounts, isCountOfOwned } from './copies.ts';
import { countsInNames } from './counted_names.ts';
import { describeColumn } from './examples.ts';
import { markHeadings } from './headings.ts';
import { Interview } from './interview.ts';
import { evidentKind, isAboutSports } from './kind.ts';
import { fillNamedOnce } from './named_once.ts';
import { proposeTargets } from './proposal.ts';
import type { Reading } from './reading.ts';
import { layoutOf } from './row_cells.ts';
import { expandRuns } from './runs.ts';
import { settleSet, type KnownSets } from './sets.ts';
import { remarkOnSpoiledCells } from './spoiled_cells.ts';
import { columnFor, columnId, hasNames, itemRows, numberColumn, toTable, type Table } from './table.ts';
import { settleTicks } from './ticks.ts';
import { settleValueDate } from './value_date.ts';

export interface Setting {
  fileName: string;
  marketCurrency: string;
  choices: ImportChoices;
  knownSets?: KnownSets;
}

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

const listsPieces = (table: Table): boolean => hasNames(table) || numberColumn(table) !== undefined;

/** Undoes the ways in which people shorten a list, and settles what its cells leave open. */
function settleRows(
  table: Table,
  kind: Category | undefined,
  setting: Setting,
  interview: Interview,
): Partial<Reading> {
  if (!table.own) {
    fillNamedOnce(table, interview);
    markHeadings(table);
  }
  const runPrices = table.own ? undefined : expandRuns(table, interview);
  const sets = settleSet(table, setting, interview);
  remarkOnSpoiledCells(table, interview);
  return {
    runPrices,
    sets,
    countPattern: countsInNames(table, interview),
    ...settleConventions(table, setting.marketCurrency, interview),
    valuesOn: settleValueDate(table, interview),
    kind: setting.choices.valuesOnly ? kind : settleKind(table, sets?.kind ?? kind, interview),
  };
}

function readingOf(
  table: Table,
  kind: Category | undefined,
  setting: Setting,
  interview: Interview,
): Reading {
  for (const place of table.leftOut)
    interview.remark(`The summary at the side, in ${place}, is left out.`, table.name);
  const ticks = columnFor(table, 'owned')?.sample ?? [];
  const isOwned = listsPieces(table) && !NOT_OWNED.has(keyOf(table.name));
  return {
    ...(isOwned && settleRows(table, kind, setting, interview)),
    ...layoutOf(table),
    marketCurrency: setting.marketCurrency,
    sports: isAboutSports(table, setting.fileName),
    ticksOwned: ticks.some(readFlag),
    codedConditions: columnFor(table, 'condition')?.sample.every((cell) => /^[0-5]$/.test(cell)) ?? false,
    countsOwned: isCountOfOwned(columnFor(table, 'quantity')),
    finishes: finishCounts(table),
  };
}

export function readTables(
  sheets: Sheet[],
  setting: Setting,
): { readings: Reading[] } & Pick<ImportPreview, 'columns' | 'questions' | 'remarks'> {
  const tables = sheets.map(toTable).filter(({ rows }) => rows.length > 0);
  const [first] = tables;
  if (!first) throw invalid('empty_file', 'This file has no rows to import.');
  if (tables.flatMap(itemRows).length > IMPORT_LIMITS.rows) throw tooManyRows();

  const { mapping, answers = {} } = setting.choices;
  const interview = new Interview(answers);
  askEncoding(first.codePages ?? [], interview, answers.encoding);
  const kinds = tables.map((table) => (table.own ? 'other' : evidentKind(table, setting.fileName)));
  if (tables.length === 1) first.name = '';
  const anyHasHeader = tables.some(({ knownHeaders }) => knownHeaders >= 2);
  for (const [index, table] of tables.entries()) {
    // Beside real lists, a narrow sheet with no header is a summary or a note.
    if (anyHasHeader && table.knownHeaders === 0 && table.columns.length < 3) continue;
    proposeTargets(table, kinds[index]);
    settleTicks(table, interview);
  }
  applyMapping(tables, mapping);
  if (!tables.some(listsPieces))
    throw invalid(
      'no_names',
      'No column in this file holds the names of the items, or their numbers in a set. Export it again with names included.',
    );

  const readings = tables.map((table, index) => readingOf(table, kinds[index], setting, interview));
  const columns = readings.flatMap((reading) =>
    reading.table.columns.map((column) => describeColumn(column, reading)),
  );
  return { readings, columns, questions: interview.questions, remarks: interview.remarks };
}
