import { z } from 'zod';
import { Visibility } from './collections.ts';
import { Id, IdParams, pageOf, PageQuery, Timestamp } from '../core/common.ts';
import { keysOf, pick } from '../core/records.ts';
import { FACT_HEADERS, FACTS } from './item_facts.ts';
import { Item } from './items.ts';
import { MediaUrl } from '../core/media.ts';
import { Staying, UndoPreview } from './import_undo.ts';
import { defineRoutes } from '../core/route.ts';

const MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  rows: 100_000,
  columns: 2000,
  collections: 500,
  sheetBytes: 50 * MB,
  /** What the XML inside a workbook may inflate to. */
  workbookBytes: 400 * MB,
  archiveBytes: 20 * 1024 * MB,
  undoDays: 30,
} as const;

/** What a column can become, in the order that the picker offers: the likeliest come first. */
export const TARGET_LABELS = {
  ...pick(FACT_HEADERS, ['title']),
  field: 'Own field',
  ...pick(FACT_HEADERS, ['quantity', 'condition', 'year']),
  ...FACTS.private.columns,
  collection: 'Collection',
  ...FACT_HEADERS,
  status: 'Status',
  owned: 'Owned?',
  wanted: 'Wish list?',
  id: 'Vitrine ID',
  exported: 'Quantity when exported',
  photos: 'Photos',
} as const;
export type Target = keyof typeof TARGET_LABELS;
export const Target = z.enum(Object.keys(TARGET_LABELS) as [Target, ...Target[]]);

export const PRIVATE_TARGETS: readonly Target[] = [
  'field',
  ...keysOf(FACTS.private.columns),
  'status',
  'owned',
  'wanted',
];

export const ImportChoices = z.object({
  /** Puts every row in this collection, and updates the items that it already has. */
  collectionId: Id.nullish(),
  /** Without `collectionId`: updates the collections that have the file's names, instead of making new ones. */
  updateSameNamed: z.boolean().optional(),
  /** Changes only the values of items that are there: in `collectionId`, or else in every collection. */
  valuesOnly: z.boolean().optional(),
  /** By column id. Columns that are left out keep the proposal. */
  mapping: z.record(z.string().max(500), Target).optional(),
  answers: z.record(z.string().max(500), z.string().max(200)).optional(),
});
export type ImportChoices = z.output<typeof ImportChoices>;

export const ImportQuestion = z.object({
  id: z.string(),
  text: z.string(),
  options: z.array(z.object({ id: z.string(), label: z.string() })),
  /** Any text is an answer too. */
  takesText: z.boolean().optional(),
  /** What a run does without an answer. */
  ifUnanswered: z.string(),
});
export type ImportQuestion = z.infer<typeof ImportQuestion>;

export const ImportColumn = z.object({
  id: z.string(),
  /** In a workbook with several. */
  sheet: z.string().optional(),
  target: Target,
  example: z.string(),
  /** How the example is understood, where that differs from its text. */
  readAs: z.string().nullable(),
});
export type ImportColumn = z.infer<typeof ImportColumn>;

/** What a file would do under some choices. */
export const ImportPreview = z.object({
  rows: z.int(),
  filePieces: z.int(),
  added: z.int(),
  changed: z.int(),
  same: z.int(),
  /** How many items get another quantity, and the first of them. */
  recounted: z.int(),
  recounts: z.array(z.object({ id: Id, title: z.string(), from: z.int(), to: z.int() })),
  skipped: z.array(z.object({ row: z.int(), reason: z.string(), sheet: z.string().optional() })),
  columns: z.array(ImportColumn),
  questions: z.array(ImportQuestion),
  /** What was left out, combined or found spoiled. */
  remarks: z.array(z.string()),
  destinations: z.array(
    z.object({ id: Id, name: z.string(), isNew: z.boolean(), visibility: Visibility, added: z.int() }),
  ),
  /** The owner's collections that have a name which the file uses. */
  sameNamed: z.array(z.string()),
  /** The owner's collection that has most of the file's items already, going by a sample of its rows. */
  mostlyIn: z.object({ id: Id, name: z.string() }).optional(),
});
export type ImportPreview = z.infer<typeof ImportPreview>;

export const ImportSummary = z.object({
  id: Id,
  fileName: z.string(),
  status: z.enum(['preview', 'running', 'done', 'failed']),
  /** Rows that have added or changed an item so far, and their pieces. */
  imported: z.int(),
  pieces: z.int(),
  /** Those items. They are fewer where rows were combined. */
  itemsWritten: z.int(),
  undone: z.boolean(),
  createdAt: Timestamp,
});
export type ImportSummary = z.infer<typeof ImportSummary>;

export const Import = ImportSummary.extend({
  ...ImportPreview.shape,
  choices: ImportChoices,
  /** From 0 to 1. */
  progress: z.number(),
  collectionIds: z.array(Id),
  /** The sets of a ticked sheet, which are now tracked. */
  checklistIds: z.array(Id),
  /** Photos of an archive that were missing or damaged. */
  photosLost: z.int(),
  /** False once nothing that it added or changed is left. */
  undoable: z.boolean(),
  /** After an undo. */
  staying: Staying,
});
export type Import = z.infer<typeof Import>;

export const MAX_PHOTO_PAIRS = 50;

/** In file order, or by set and number. */
export const PairingSort = z.enum(['added', 'set']);
export type PairingSort = z.infer<typeof PairingSort>;

export const ExportFormat = z.enum(['csv', 'xlsx', 'zip'], 'Choose csv, xlsx or zip.');
export type ExportFormat = z.infer<typeof ExportFormat>;

const ofImport = { access: 'member', params: IdParams } as const;
const download = {
  method: 'GET',
  access: 'account',
  query: z.object({ format: ExportFormat.default('csv') }),
  produces: 'application/octet-stream',
} as const;
const inventory = { method: 'GET', access: 'account', produces: 'text/html; charset=utf-8' } as const;

export const importRoutes = defineRoutes('imports', {
  upload: {
    method: 'POST',
    path: '/imports',
    summary: 'Upload a CSV, TSV, XLSX, ODS or Vitrine archive, and get the proposal',
    access: 'member',
    upload: { maxBytes: IMPORT_LIMITS.archiveBytes },
    slow: true,
    status: 201,
    response: Import,
  },
  list: {
    method: 'GET',
    path: '/imports',
    summary: 'Recent imports, newest first',
    access: 'member',
    query: PageQuery,
    response: pageOf(ImportSummary),
  },
  get: { ...ofImport, method: 'GET', path: '/imports/:id', summary: 'An import', response: Import },
  preview: {
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/preview',
    summary: 'Preview the import under other choices',
    body: ImportChoices,
    slow: true,
    response: Import,
  },
  run: {
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/run',
    summary: 'Start the import. What the body leaves out is as last previewed',
    body: ImportChoices,
    slow: true,
    response: Import,
  },
  discard: {
    ...ofImport,
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Discard a file that was not imported',
  },
  skippedRows: {
    ...ofImport,
    method: 'GET',
    path: '/imports/:id/skipped',
    summary: 'The skipped rows, each with its reason',
    produces: 'text/csv; charset=utf-8',
  },
  undoPreview: {
    ...ofImport,
    method: 'GET',
    path: '/imports/:id/undo',
    summary: 'What undoing would trash, change back and leave',
    response: UndoPreview,
  },
  undo: {
    ...ofImport,
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Undo an import',
    lengthy: true,
    response: Import,
  },
  needsPhoto: {
    method: 'GET',
    path: '/collections/:id/needs-photo',
    summary: 'The items that have no photo, in the order of pairing',
    access: 'member',
    params: IdParams,
    query: PageQuery.extend({ sort: PairingSort.default('added') }),
    response: pageOf(Item),
  },
  pairPhotos: {
    method: 'POST',
    path: '/collections/:id/photo-pairs',
    summary: 'Give each of these items a photo, all or nothing',
    access: 'member',
    params: IdParams,
    body: z.object({
      pairs: z
        .array(z.object({ itemId: Id, url: MediaUrl }))
        .min(1)
        .max(MAX_PHOTO_PAIRS),
    }),
  },
  exportCollection: {
    ...download,
    path: '/collections/:id/export',
    summary: 'Export a collection',
    params: IdParams,
  },
  exportAll: { ...download, path: '/me/export', summary: 'Export every collection' },
  collectionInventory: {
    ...inventory,
    path: '/collections/:id/inventory',
    summary: 'A printable inventory of a collection',
    params: IdParams,
  },
  wholeInventory: {
    ...inventory,
    path: '/me/inventory',
    summary: 'A printable inventory of every collection',
  },
});

export const EXPORT_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** A name that every file system takes. */
export function exportFileName(name: string, format: ExportFormat): string {
  return `${name.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '') || 'collection'}.${format}`;
}
