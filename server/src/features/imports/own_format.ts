import { TARGET_LABELS, type Target } from '@vitrine/domain/collections/imports';
import { FACT_HEADERS } from '@vitrine/domain/collections/item_facts';
import { keysOf } from '@vitrine/domain/core/records';
import { SaleFacts } from '@vitrine/domain/collections/sales';
import { z } from 'zod';
import { Category } from '@vitrine/domain/core/categories';
import { text } from '@vitrine/domain/core/common';

/** The columns of an export, in order. Their headers are the targets' labels. */
export const EXPORTED = [
  'title',
  'collection',
  ...keysOf(FACT_HEADERS).filter((target) => target !== 'title'),
  'id',
] as const satisfies Target[];

/** Sets the collector's own fields apart, whatever they are called. */
export const OWN_FIELD_PREFIX = 'Own: ';

export const ID_HEADER = TARGET_LABELS.id;

/** A leading apostrophe makes a spreadsheet show a cell as text. One that is there already is doubled. */
export const guardFormula = (cell: string): string =>
  /^[=+\-@\t\r'＝＋－＠]/.test(cell) ? `'${cell}` : cell;
export const unguardFormula = (cell: string): string => cell.replace(/^'(?=[=+\-@\t\r'＝＋－＠])/, '');

export const ARCHIVE = {
  format: 'vitrine-archive',
  version: 1,
  manifest: 'manifest.json',
  items: 'items.csv',
  sales: 'sales.json',
} as const;

export const ArchivedCollection = z.object({
  name: text(60),
  description: text(1000),
  category: Category.nullable(),
  cover: z.string().nullable(),
});
export type ArchivedCollection = z.infer<typeof ArchivedCollection>;

export const ArchivedSale = SaleFacts.extend({ itemId: z.string() });
export type ArchivedSale = z.infer<typeof ArchivedSale>;

/** Without it, Excel reads a CSV in the computer's old code page. */
export const BOM = '\ufeff';
