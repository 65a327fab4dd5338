import { Collection } from '@vitrine/domain/collections/collections';
import { TARGET_LABELS, type Target } from '@vitrine/domain/collections/imports';
import { FACT_HEADERS } from '@vitrine/domain/collections/item_facts';
import { keysOf } from '@vitrine/domain/core/records';
import { MAX_POCKET } from '@vitrine/domain/collections/pocket_rules';
import { SaleFacts } from '@vitrine/domain/collections/sales';
import { z } from 'zod';
import { Category } from '@vitrine/domain/core/categories';
import { Cents, Currency, text } from '@vitrine/domain/core/common';

/** The columns of an export, in order. Their headers are the targets' labels. */
export const EXPORTED = [
  'title',
  'collection',
  ...keysOf(FACT_HEADERS).filter((target) => target !== 'title'),
  'id',
  'exported',
] as const satisfies Target[];

/** Sets the collector's own fields apart, whatever they are called. */
export const OWN_FIELD_PREFIX = 'Own: ';

export const ID_HEADER = TARGET_LABELS.id;

export interface ExportStamp {
  quantity: number;
  /** Tells one state of the item from another. */
  text: string;
}

/** In words, so that a spreadsheet leaves it alone. */
export const stampText = (quantity: number, edited: Date): string =>
  `${quantity}, edited ${edited.toISOString()}`;

export function readStamp(cell: string): ExportStamp | undefined {
  const quantity = /^(\d{1,7}), edited [\dTZ:.-]{24}$/.exec(cell)?.[1];
  return quantity ? { quantity: Number(quantity), text: cell } : undefined;
}

export { guardFormula, unguardFormula } from '@vitrine/domain/core/formulas';

export const ARCHIVE = {
  format: 'vitrine-archive',
  version: 1,
  manifest: 'manifest.json',
  items: 'items.csv',
  sales: 'sales.json',
  values: 'values.json',
  laterPieces: 'later-pieces.json',
  pockets: 'pockets.json',
} as const;

export const ArchivedCollection = z.object({
  name: text(60),
  description: text(1000),
  category: Category.nullable(),
  cover: z.string().nullable(),
  display: Collection.pick({ view: true, sort: true, sortOrder: true, pocketsPerPage: true }).optional(),
});
export type ArchivedCollection = z.infer<typeof ArchivedCollection>;

export const ArchivedSale = SaleFacts.extend({ itemId: z.string() });
export type ArchivedSale = z.infer<typeof ArchivedSale>;

export const ArchivedValue = z.object({
  itemId: z.string(),
  on: SaleFacts.shape.soldOn,
  valueCents: Cents.nullable(),
  currency: Currency.nullable(),
});
export type ArchivedValue = z.infer<typeof ArchivedValue>;

export const ArchivedLaterPieces = z.object({
  itemId: z.string(),
  on: SaleFacts.shape.soldOn,
  pieces: z.int32().min(1),
});
export type ArchivedLaterPieces = z.infer<typeof ArchivedLaterPieces>;

export const ArchivedPocket = z.object({ itemId: z.string(), pocket: z.int().min(0).max(MAX_POCKET) });

/** Without it, Excel reads a CSV in the computer's old code page. */
export const BOM = '\ufeff';
