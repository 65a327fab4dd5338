import { z } from 'zod';
import { Category } from '../core/categories.ts';
import { Cents, Currency, requiredText, text } from '../core/common.ts';
import { keysOf, pick, pluck } from '../core/records.ts';
import { Condition } from './conditions.ts';
import { factsThatAre, fileColumns, type Fact, type StoredFact } from './fact_table.ts';
import { DETAIL_KEYS, DETAIL_LABELS } from './item_fields.ts';
import { Grade, ITEM_LIMITS, OwnFields, Tags, textOrNumber } from './item_values.ts';

/** The parts of the fact `private`. Prices are per piece. */
export const PRIVATE_FACTS = {
  pricePaidCents: {
    label: 'Price paid',
    shown: z.int(),
    given: Cents.nullish(),
    is: ['exported', 'bulkEditable'],
    columns: { paid: 'Paid' },
  },
  valueCents: {
    label: 'Value',
    shown: z.int(),
    given: Cents.nullish(),
    is: ['exported', 'bulkEditable'],
    columns: { value: 'Value' },
  },
  currency: {
    label: 'Currency',
    shown: z.string(),
    given: Currency.nullish(),
    is: ['exported', 'bulkEditable'],
    columns: { currency: 'Currency' },
  },
  acquiredOn: {
    label: 'Date acquired',
    shown: z.string(),
    given: z.iso.date('Enter a date, such as 2024-03-12.').nullish(),
    is: ['exported', 'bulkEditable'],
    columns: { acquiredOn: 'Acquired' },
  },
  location: {
    label: 'Kept in',
    shown: z.string(),
    given: text(ITEM_LIMITS.detail).nullish(),
    is: ['exported', 'searched', 'bulkEditable'],
    columns: { location: 'Kept in' },
  },
  note: {
    label: 'Private note',
    shown: z.string(),
    given: text(ITEM_LIMITS.notes).nullish(),
    is: ['exported', 'searched', 'bulkEditable'],
    columns: { note: 'Private note' },
  },
  certificate: {
    label: 'Certificate number',
    shown: z.string(),
    given: text(ITEM_LIMITS.detail).nullish(),
    is: ['exported', 'searched', 'bulkEditable'],
    columns: { certificate: 'Certificate' },
  },
  // In a file, each has a column under its own name.
  fields: {
    label: 'A field of your own',
    shown: z.record(z.string(), z.string()),
    given: OwnFields.nullish(),
    is: ['exported', 'searched', 'bulkEditable'],
    columns: {},
  },
} as const satisfies Record<string, Fact>;

/** Only the owner ever receives this. */
export const PrivateFacts = z.object(pluck(PRIVATE_FACTS, 'shown')).partial();
export type PrivateFacts = z.infer<typeof PrivateFacts>;
export const PrivateChanges = z.strictObject(pluck(PRIVATE_FACTS, 'given'));

const YEAR_HINT = 'Enter a year, such as 1999.';

/** All that an item says, in the order of an export's columns. Photos travel apart. */
export const FACTS = {
  title: {
    label: 'Title',
    shown: z.string(),
    given: requiredText(ITEM_LIMITS.title, 'Give the item a title.'),
    sql: 'text',
    blank: '',
    is: ['public', 'frozen', 'exported', 'searched'],
  },
  category: {
    label: 'Kind',
    shown: Category,
    given: Category,
    sql: 'text',
    blank: 'other',
    is: ['public', 'frozen', 'exported', 'bulkEditable'],
  },
  condition: {
    label: 'Condition',
    shown: Condition.nullable(),
    given: Condition,
    sql: 'text',
    blank: null,
    is: ['public', 'frozen', 'exported', 'bulkEditable'],
  },
  /** 0 means sold out. */
  quantity: {
    label: 'Quantity',
    shown: z.int(),
    given: z
      .int('Enter a whole number.')
      .min(1, 'The quantity is at least 1.')
      .max(ITEM_LIMITS.quantity)
      .optional(),
    sql: 'integer',
    blank: 1,
    is: ['public', 'exported', 'bulkEditable'],
  },
  year: {
    label: 'Year',
    shown: z.int().nullable(),
    given: z.int(YEAR_HINT).min(1, YEAR_HINT).max(2200, YEAR_HINT).nullish(),
    sql: 'integer',
    blank: null,
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
  },
  grade: {
    label: 'Grade',
    shown: Grade.nullable(),
    given: z.object({ grader: text(40), grade: textOrNumber(40) }).nullish(),
    sql: 'jsonb',
    blank: null,
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
    columns: { grader: 'Grader', grade: 'Grade' },
  },
  details: {
    label: 'Details',
    shown: z.partialRecord(z.enum(DETAIL_KEYS), z.string()),
    given: z.partialRecord(z.enum(DETAIL_KEYS), textOrNumber(ITEM_LIMITS.detail).nullable()).optional(),
    sql: 'jsonb',
    blank: {},
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
    columns: DETAIL_LABELS,
  },
  barcode: {
    label: 'Barcode',
    shown: z.string().nullable(),
    given: text(40).nullish(),
    sql: 'text',
    blank: null,
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
  },
  tags: {
    label: 'Tags',
    shown: z.array(z.string()),
    given: Tags.optional(),
    sql: 'text[]',
    blank: [] as string[],
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
  },
  notes: {
    label: 'Public notes',
    shown: z.string(),
    given: text(ITEM_LIMITS.notes).optional(),
    sql: 'text',
    blank: '',
    is: ['public', 'frozen', 'exported', 'searched', 'bulkEditable'],
  },
  /** In the marketplace's currency. Always shown as null in a Display Only collection. */
  askingPriceCents: {
    label: 'Asking price',
    shown: z.int().nullable(),
    given: Cents.nullish(),
    sql: 'bigint',
    blank: null,
    is: ['public', 'exported', 'bulkEditable'],
    columns: { askingPrice: 'Asking price' },
  },
  private: {
    label: 'Private',
    shown: PrivateFacts.optional(),
    given: PrivateChanges.optional(),
    sql: 'jsonb',
    blank: {},
    is: ['exported', 'searched', 'bulkEditable'],
    columns: fileColumns(PRIVATE_FACTS),
  },
} as const satisfies Record<string, StoredFact>;

export const ShownFacts = z.object(pluck(FACTS, 'shown'));
export const GivenFacts = z.object(pluck(FACTS, 'given'));
export type ItemFacts = Required<z.infer<typeof ShownFacts>>;

export const ITEM_FACTS = keysOf(FACTS);
export const BLANK_FACTS: ItemFacts = pluck(FACTS, 'blank');
export const FACT_SQL_TYPES = pluck(FACTS, 'sql');
export const FACT_HEADERS = fileColumns(FACTS);
export const PUBLIC_FACTS = factsThatAre('public', FACTS);
export const SEARCHED_FACTS = factsThatAre('searched', FACTS);
export const BULK_FACTS = factsThatAre('bulkEditable', FACTS);

export const PIECE_FACTS = factsThatAre('frozen', FACTS) satisfies typeof PUBLIC_FACTS;
export const FROZEN_FACTS = [...PIECE_FACTS, 'photoIds'] as const;

/** What a buyer is told about the piece. */
export const PieceFacts = z.object(pick(ShownFacts.shape, PIECE_FACTS));
export type PieceFacts = z.infer<typeof PieceFacts>;

/** A deal's copy of the facts may be older than one of them. */
export function pieceFactsOf(copy: Partial<PieceFacts>): PieceFacts {
  return pick({ ...BLANK_FACTS, ...copy }, PIECE_FACTS);
}

export interface IdentifiedFacts extends ItemFacts {
  id: string;
}

export interface Replacement extends IdentifiedFacts {
  /** It applies only while the item has this many pieces. A sale takes one, and is no edit. */
  whileQuantity: number;
}

export interface NewFacts extends IdentifiedFacts {
  collectionId: string;
  photoIds?: string[];
}

export interface OwnedItem extends IdentifiedFacts {
  collectionId: string;
  photoIds: string[];
  heldPieces: number;
}
