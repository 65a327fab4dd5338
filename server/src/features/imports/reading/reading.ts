import type { ExportStamp } from '../own_format.ts';
import type { Conventions } from './conventions.ts';
import type { Layout, RowCells } from './row_cells.ts';
import type { RunPrices } from './runs.ts';
import type { SetReading } from './sets.ts';
import type { Column } from './table.ts';

/** How a table's rows are to be read. */
export interface Reading extends Conventions, Layout {
  sports: boolean;
  marketCurrency: string;
  /** The table is a checklist, where a row with no tick is not owned. */
  ticksOwned: boolean;
  /** The same, with a count in place of the tick: "Have", "Owned". */
  countsOwned: boolean;
  /** Its conditions are an app's codes, such as 1 to 5, which are no grades. */
  codedConditions: boolean;
  finishes: Column[];
  /** Finds the count at the end of a name. */
  countPattern?: RegExp;
  runPrices?: RunPrices;
  valuesOn?: string;
  sets?: SetReading;
}

/** As much of a row as it takes to count it. */
export interface Outline {
  cells: RowCells;
  title: string;
  exportedId?: string;
  /** The item as it was when our own export was made. */
  exported?: ExportStamp;
  quantity?: number;
  finish?: string;
  binder?: string;
}
