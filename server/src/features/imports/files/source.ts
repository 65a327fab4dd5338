import { readFile, stat } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { Readable } from 'node:stream';
import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import type { Placement } from '@vitrine/domain/collections/pocket_rules';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';
import { ApiError, invalid, tooLarge } from '#platform/http/errors.ts';
import { rejectUnstorableText } from '#platform/http/storable_text.ts';
import {
  ARCHIVE,
  ArchivedCollection,
  ArchivedLaterPieces,
  ArchivedPocket,
  ArchivedSale,
  ArchivedValue,
} from '../own_format.ts';
import { notASheet, readDelimited } from './delimited.ts';
import type { ReadOptions, Sheet } from './sheet.ts';
import { OPEN_DOCUMENT_CELLS, readOpenDocument } from './workbook/open_document.ts';
import { readWorkbook } from './workbook/sheets.ts';
import { inflatesTooFar, openZip, type Zip, type ZipSpan } from './zip.ts';

export interface Source {
  sheets: Sheet[];
  archive?: {
    collections: ArchivedCollection[];
    photos: Map<string, ZipSpan>;
    sales: Map<string, ArchivedSale[]>;
    values: Map<string, ArchivedValue[]>;
    laterPieces: Map<string, ArchivedLaterPieces[]>;
    pockets: Map<string, Placement[]>;
  };
}

/** Apple's Numbers puts a sheet of its own in front of what it exports. */
const NUMBERS_PREFACE = /^This document was exported from Numbers/;
const MAX_MANIFEST_BYTES = 10 * 1024 * 1024;
const Versioned = z.object({ format: z.literal(ARCHIVE.format), version: z.int() });
const Manifest = z.object({ collections: z.array(ArchivedCollection) });

export function sheetTooLarge(): ApiError {
  return tooLarge(
    `The sheet is larger than ${IMPORT_LIMITS.sheetBytes / 2 ** 20} MB. Split it, and import each part.`,
  );
}

async function readJson(zip: Zip, name: string, maxBytes: number): Promise<unknown> {
  const bytes = await zip.read(name, maxBytes);
  return json(Readable.from([bytes])).catch(() => undefined);
}

/** A list that an older archive may lack, by the exported id of each entry's item. */
async function readByItem<Entry extends { itemId: string }>(
  zip: Zip,
  name: string,
  entry: z.ZodType<Entry>,
): Promise<Map<string, Entry[]>> {
  if (!zip.has(name)) return new Map();
  const entries = z.array(entry).safeParse(await readJson(zip, name, IMPORT_LIMITS.sheetBytes)).data;
  if (!entries) throw invalid('damaged_archive', `The archive's ${name} is damaged. Export it again.`);
  rejectUnstorableText(entries);
  return Map.groupBy(entries, ({ itemId }) => itemId);
}

async function readArchive(zip: Zip): Promise<Source> {
  const manifest = await readJson(zip, ARCHIVE.manifest, MAX_MANIFEST_BYTES);
  const version = Versioned.safeParse(manifest).data?.version;
  if (version !== undefined && version > ARCHIVE.version)
    throw invalid(
      'newer_archive',
      'This archive comes from a newer Vitrine. Update the server, or import its items.csv.',
    );
  const collections = Manifest.safeParse(manifest).data?.collections;
  if (version === undefined || !collections) throw notASheet();
  rejectUnstorableText(collections);
  const sheet = readDelimited(await zip.read(ARCHIVE.items, IMPORT_LIMITS.workbookBytes));
  return {
    sheets: [sheet],
    archive: {
      collections,
      photos: await zip.photoSpans(),
      sales: await readByItem(zip, ARCHIVE.sales, ArchivedSale),
      values: await readByItem(zip, ARCHIVE.values, ArchivedValue),
      laterPieces: await readByItem(zip, ARCHIVE.laterPieces, ArchivedLaterPieces),
      pockets: await readByItem(zip, ARCHIVE.pockets, ArchivedPocket),
    },
  };
}

/** Goes by a file's content, never by its name. */
export async function readSource(path: string, options: ReadOptions = {}): Promise<Source> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  const tooBigForASheet = (await stat(path)).size > IMPORT_LIMITS.sheetBytes;
  if (type?.ext === 'cfb')
    throw invalid(
      'not_a_sheet',
      'This is an old XLS workbook, or one with a password. Save it as XLSX or CSV, with no password.',
    );
  if (!type || !['zip', 'xlsx', 'xlsm', 'ods', 'ots'].includes(type.ext)) {
    if (tooBigForASheet) throw sheetTooLarge();
    if (type && /^(image|video)\/|pdf|document|xml|rtf/.test(type.mime)) throw notASheet();
    return { sheets: [readDelimited(await readFile(path), options)] };
  }
  using zip = await openZip(path);
  if (zip.has(ARCHIVE.manifest)) return await readArchive(zip);
  if (tooBigForASheet) throw sheetTooLarge();
  if (zip.inflatedBytes > IMPORT_LIMITS.workbookBytes) throw inflatesTooFar();
  const read = zip.has('xl/workbook.xml') ? readWorkbook : zip.has(OPEN_DOCUMENT_CELLS) && readOpenDocument;
  if (!read) throw notASheet();
  try {
    const sheets = await read(zip, options.maxRows);
    return { sheets: sheets.filter(({ lines }) => !NUMBERS_PREFACE.test(lines[0]?.cells.join('') ?? '')) };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalid('damaged_sheet', 'This workbook is damaged. Open it, and save it again as XLSX or CSV.');
  }
}
