import type { CellEdits } from '@vitrine/domain/collections/table/cell_edits';
import { dependsOnItem, type rowReader } from '@vitrine/domain/collections/table/cell_reading';
import { inStretches } from '@/utils/next_task';
import type { TypedRow } from './unsaved_cells';
import type { Rows } from './use_rows';

/** Rows with the same changes share an edit. Items are read only for the columns that depend on them. */
export async function readEdits(
  rows: readonly TypedRow[],
  readRow: ReturnType<typeof rowReader>,
  readItems: Rows['read'],
): Promise<CellEdits> {
  const needsItems = rows[0]?.cells.some(({ column }) => dependsOnItem(column));
  const items = needsItems ? await readItems(rows.map(({ id }) => id)) : [];
  const edits = new Map<string, CellEdits[number]>();
  let edit: CellEdits[number] | undefined;
  let refused: { id: string; label: string; problem: string } | undefined;
  await inStretches(rows, ({ id, cells }, at) => {
    if (refused) return;
    if (edit && !needsItems && cells === rows[at - 1]?.cells) return void edit.ids.push(id);
    const read = readRow(items[at], cells);
    if ('problem' in read) return void (refused = { id, label: read.column.label, problem: read.problem });
    const key = JSON.stringify(read.changes);
    edit = edits.get(key) ?? { ids: [], changes: read.changes };
    edit.ids.push(id);
    edits.set(key, edit);
  });
  if (!refused) return [...edits.values()];
  const [item] = await readItems([refused.id]);
  throw new Error(`${refused.label} of “${item?.title}”: ${refused.problem}`);
}
