import type { ImportChoices, ImportPreview, ImportQuestion } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import type { CollectionSeed } from '#features/collections/public.ts';
import type { Source } from '../files/source.ts';
import type { ZipSpan } from '../files/zip.ts';
import { countRowPassed } from '../headway.ts';
import { tickedSets, type TickedSets } from '../lists/ticked_sets.ts';
import { listName } from '../reading/list_name.ts';
import { outlineRow } from '../reading/outline.ts';
import { readTables, type Setting } from '../reading/read_tables.ts';
import type { Reading } from '../reading/reading.ts';
import type { SetsSought } from '../reading/sets.ts';
import { Destinations, type Destination, type KnownCollection } from './destinations.ts';
import { combineRepeats, Entry } from './entries.ts';
import type { KnownItem } from './known_items.ts';
import { matchEntries } from './matching.ts';
import type { SampledRow } from './overlap_repository.ts';
import type { Addition, Steps } from './plan_file.ts';
import { risingIds } from './rising_ids.ts';
import { Tally } from './tally.ts';
import { planUpdates } from './updates.ts';
import { planValues } from './values.ts';

export interface PlanRequest extends Setting {
  collections: KnownCollection[];
  isPreview?: boolean;
}

export interface Plan {
  preview: ImportPreview;
  newCollections: (Omit<CollectionSeed, 'coverId'> & { cover?: ZipSpan })[];
  skippedCsv: string;
  setsSought: SetsSought;
  ticked: TickedSets;
  /** Rows from all through the file: enough to tell whether the owner has its items already. */
  sample: SampledRow[];
}

const SAMPLE_SIZE = 40;

function sampleOf(entries: Entry[]): SampledRow[] {
  const step = Math.ceil(entries.length / SAMPLE_SIZE);
  return entries
    .filter((_, at) => at % step === 0)
    .map(({ facts: { title, details } }) => ({ title, details }));
}

function entriesOf(readings: Reading[], fileName: string, destinations: Destinations, tally: Tally): Entry[] {
  const entries: Entry[] = [];
  for (const reading of readings) {
    const { table } = reading;
    const sheetName = listName(table.name, fileName);
    tally.rows += table.rows.length;
    for (const row of table.rows) {
      countRowPassed();
      const outline = outlineRow(row, reading);
      if (typeof outline === 'string') tally.skip(table, row, outline);
      else {
        tally.filePieces += outline.quantity ?? 1;
        entries.push(new Entry(outline, reading, destinations.for(outline.binder ?? sheetName)));
      }
    }
  }
  return entries;
}

function fromArchive(
  { draft, destination }: Entry,
  archive: NonNullable<Source['archive']>,
): Partial<Addition> {
  const { photos, exportedId = '' } = draft;
  const extras = {
    photos: photos.map((name) => archive.photos.get(name) ?? null),
    sales: archive.sales.get(exportedId),
    values: archive.values.get(exportedId),
    laterPieces: archive.laterPieces.get(exportedId),
    pocket: destination.isNew ? archive.pockets.get(exportedId)?.[0]?.pocket : undefined,
  };
  // A row that was copied, id and all, must not repeat them.
  archive.sales.delete(exportedId);
  archive.laterPieces.delete(exportedId);
  archive.pockets.delete(exportedId);
  return extras;
}

function datedValue({ reading: { valuesOn }, facts }: Entry): Partial<Addition> | undefined {
  const { valueCents, currency = null } = facts.private;
  return valuesOn && valueCents ? { values: [{ on: valuesOn, valueCents, currency }] } : undefined;
}

function planItems(
  rows: Entry[],
  { archive }: Source,
  known: KnownItem[],
  tally: Tally,
  steps?: Steps,
): void {
  const entries = combineRepeats(rows);
  const matches = matchEntries(entries, known);
  planUpdates(matches, tally, steps);
  const nextId = risingIds();
  let combined = 0;
  for (const entry of entries) {
    countRowPassed();
    if (matches.has(entry)) continue;
    tally.added++;
    entry.destination.added++;
    combined += entry.quantities.length - 1;
    steps?.add(
      Object.assign(
        entry.said,
        { id: nextId(), collectionId: entry.destination.id },
        archive ? fromArchive(entry, archive) : datedValue(entry),
      ),
      entry.quantities.length,
    );
    entry.forget();
  }
  if (combined > 0)
    tally.remarks.push(
      `${countOf(combined, 'row repeats', 'rows repeat')} an earlier one in every fact, so their pieces are added up.`,
    );
}

/** Whether a run that follows this preview would plan the same, whatever happens to the owner's items meanwhile. */
function restsOnFileAlone(choices: ImportChoices, readings: Reading[], questions: ImportQuestion[]): boolean {
  const updates = choices.collectionId || choices.updateSameNamed || choices.valuesOnly;
  return !updates && !readings.some(({ sets }) => sets) && questions.every(({ id }) => choices.answers?.[id]);
}

/** Works out what a file would do, and with `steps` writes that down. It changes nothing itself. */
export function planImport(source: Source, request: PlanRequest, known: KnownItem[], offered?: Steps): Plan {
  const { sheets, archive } = source;
  const { readings, columns, questions, remarks } = readTables(sheets, request);
  const steps =
    !request.isPreview || restsOnFileAlone(request.choices, readings, questions) ? offered : undefined;
  const destinations = new Destinations(request.collections, request.choices);
  const archived = new Map(
    archive?.collections.filter(({ name }) => name).map((entry) => [destinations.for(entry.name), entry]),
  );
  const tally = new Tally();
  const ticked = tickedSets(request.choices.valuesOnly ? [] : readings);
  tally.remarks.push(...remarks, ...ticked.remarks);
  const entries = entriesOf(readings, request.fileName, destinations, tally);
  let used: Destination[];
  if (request.choices.valuesOnly) {
    const homes = new Set(planValues(entries, known, tally, steps).map(({ collectionId }) => collectionId));
    used = request.collections
      .filter(({ id }) => homes.has(id))
      .map((home) => ({ ...home, isNew: false, added: 0 }));
  } else {
    planItems(entries, source, known, tally, steps);
    // A new collection is not made for rows whose items are all somewhere else by now.
    const listed = new Set(entries.map(({ destination }) => destination));
    used = [...destinations.byName.values()].filter((one) => !one.isNew || one.added > 0 || !listed.has(one));
  }
  return {
    preview: {
      ...tally.preview(),
      columns,
      questions,
      destinations: used,
      sameNamed: [...destinations.sameNamed],
    },
    newCollections: used
      .filter(({ isNew }) => isNew)
      .map((destination) => {
        const { description = '', category = null, cover, display } = archived.get(destination) ?? {};
        return {
          ...display,
          id: destination.id,
          name: destination.name,
          description,
          chosenCategory: category,
          cover: archive?.photos.get(cover ?? ''),
        };
      }),
    skippedCsv: tally.skippedCsv(),
    ticked,
    sample: sampleOf(entries),
    setsSought: {
      spellings: readings.flatMap(({ sets }) => sets?.spellings ?? []),
      numbers: readings.find(({ sets }) => sets?.numbers.length)?.sets?.numbers ?? [],
    },
  };
}
