import type { ImportChoices, ImportPreview } from '@vitrine/domain/collections/imports';
import type { OwnedItem } from '@vitrine/domain/collections/item_facts';
import type { CollectionSeed } from '#features/collections/public.ts';
import { csvLines } from '../exporting/csv.ts';
import type { Source } from '../files/source.ts';
import type { ZipSpan } from '../files/zip.ts';
import { BOM } from '../own_format.ts';
import { draftOf, type Draft } from '../reading/draft.ts';
import { listName } from '../reading/list_name.ts';
import { outlineRow } from '../reading/outline.ts';
import { readTables } from '../reading/read_tables.ts';
import type { Row } from '../reading/row.ts';
import type { Table } from '../reading/table.ts';
import { Destinations, type Destination, type KnownCollection } from './destinations.ts';
import { factsAfter, isSame, matchDrafts } from './matching.ts';
import type { PlanFile } from './plan_file.ts';
import { risingIds } from './rising_ids.ts';

export interface PlanRequest {
  fileName: string;
  marketCurrency: string;
  choices: ImportChoices;
  collections: KnownCollection[];
}

export interface Plan {
  preview: ImportPreview;
  newCollections: (Omit<CollectionSeed, 'coverId'> & { cover?: ZipSpan })[];
  skippedCsv: string;
}

interface Skip {
  table: Table;
  row: Row;
  reason: string;
}

/** Each sheet's skipped rows under its own header, so that they can be corrected and imported. */
function skippedCsv(skips: Skip[]): string {
  const lines = [...Map.groupBy(skips, ({ table }) => table)].flatMap(([{ columns }, rows]) => [
    ['Skipped row', 'Why skipped', ...columns.map(({ name }) => name)],
    ...rows.map(({ row, reason }) => [
      String(row.number),
      reason,
      ...columns.map(({ index }) => row.cells[index] ?? ''),
    ]),
  ]);
  return BOM + csvLines(lines);
}

/** Works out what a file would do, and with `steps` writes that down. It changes nothing itself. */
export function planImport(
  { sheets, archive }: Source,
  request: PlanRequest,
  existing: OwnedItem[],
  steps?: Pick<PlanFile, 'add' | 'change'>,
): Plan {
  const { readings, ...explained } = readTables(sheets, request);
  const destinations = new Destinations(request.collections, request.choices);
  const archived = new Map(
    archive?.collections.filter(({ name }) => name).map((entry) => [destinations.for(entry.name), entry]),
  );
  const itemsByCollection = Map.groupBy(existing, ({ collectionId }) => collectionId);
  const counts = { rows: 0, filePieces: 0, added: 0, changed: 0, same: 0 };
  const skips: Skip[] = [];
  const toMatch = new Map<Destination, Map<Draft, Omit<Skip, 'reason'>>>();
  const nextId = risingIds();

  function add(draft: Draft | undefined, destination: Destination): void {
    counts.added++;
    destination.added++;
    if (!draft) return;
    const photos = archive && draft.photos.map((name) => archive.photos.get(name) ?? null);
    steps?.add({
      ...factsAfter(draft, request.marketCurrency),
      id: nextId(),
      collectionId: destination.id,
      photos,
      sales: archive?.sales.get(draft.exportedId ?? ''),
    });
    // A row that was copied, id and all, must not repeat the sales.
    archive?.sales.delete(draft.exportedId ?? '');
  }

  for (const reading of readings) {
    const { table } = reading;
    const sheetName = listName(table.name, request.fileName);
    for (const row of table.rows) {
      counts.rows++;
      const outline = outlineRow(row, reading);
      if (typeof outline === 'string') {
        skips.push({ table, row, reason: outline });
        continue;
      }
      counts.filePieces += outline.quantity ?? 1;
      const destination = destinations.for(outline.binder ?? sheetName);
      if (itemsByCollection.has(destination.id)) {
        const drafts = toMatch.get(destination) ?? new Map();
        toMatch.set(destination, drafts.set(draftOf(outline, reading), { table, row }));
      }
      // A preview only counts a new item, and so need not read the rest of its row.
      else add(steps && draftOf(outline, reading), destination);
    }
  }

  for (const [destination, drafts] of toMatch) {
    const matches = matchDrafts(
      [...drafts.keys()],
      itemsByCollection.get(destination.id) ?? [],
      request.marketCurrency,
    );
    for (const [draft, origin] of drafts) {
      const item = matches.get(draft);
      const after = item && factsAfter(draft, request.marketCurrency, item);
      if (!item || !after) add(draft, destination);
      else if (isSame(after, item)) counts.same++;
      else if (item.heldPieces > 0)
        skips.push({ ...origin, reason: 'Listed in the marketplace, so it cannot change' });
      else {
        counts.changed++;
        steps?.change({ ...after, id: item.id, whileQuantity: item.quantity });
      }
    }
  }

  const used = [...destinations.byName.values()];
  return {
    preview: {
      ...counts,
      ...explained,
      destinations: used,
      sameNamed: [...destinations.sameNamed],
      skipped: skips.map(({ table, row, reason }) => ({
        row: row.number,
        reason,
        sheet: table.name || undefined,
      })),
    },
    newCollections: used
      .filter(({ isNew }) => isNew)
      .map((destination) => {
        const { description = '', category = null, cover } = archived.get(destination) ?? {};
        return {
          id: destination.id,
          name: destination.name,
          description,
          chosenCategory: category,
          cover: archive?.photos.get(cover ?? ''),
        };
      }),
    skippedCsv: skippedCsv(skips),
  };
}
