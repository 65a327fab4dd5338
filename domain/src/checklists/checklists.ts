import { z } from 'zod';
import { ShownFacts } from '../collections/item_facts.ts';
import { ITEM_LIMITS, textOrNumber } from '../collections/item_values.ts';
import { UserSummary } from '../core/accounts.ts';
import { Category } from '../core/categories.ts';
import { Id, requiredText, text } from '../core/common.ts';
import { formatCount } from '../core/wording.ts';

export const CHECKLIST_LIMITS = { entries: 20_000, aliases: 20, tracked: 2000, made: 10_000 } as const;

const YEAR_HINT = 'Enter a year, such as 1999.';
const Year = z.int(YEAR_HINT).min(1, YEAR_HINT).max(2200, YEAR_HINT);
const Detail = text(ITEM_LIMITS.detail);

export const Spellings = z
  .array(requiredText(ITEM_LIMITS.detail, 'Enter a name.'))
  .max(CHECKLIST_LIMITS.aliases, `Use at most ${CHECKLIST_LIMITS.aliases} other names.`);

export const NewEntry = z
  .object({
    number: textOrNumber(ITEM_LIMITS.detail).optional(),
    name: Detail.optional(),
    variant: Detail.optional(),
    language: Detail.optional(),
    year: Year.nullish(),
  })
  .refine(({ number, name }) => number || name, 'An entry needs a number or a name.');
export type NewEntry = z.output<typeof NewEntry>;

export const ChecklistFields = z.object({
  name: requiredText(ITEM_LIMITS.detail, 'Name the set, as your items do.'),
  category: Category,
  game: Detail.nullish(),
  code: text(40).nullish(),
  year: Year.nullish(),
  aliases: Spellings.optional(),
  shared: z.boolean().optional(),
  entries: z
    .array(NewEntry)
    .min(1, 'Add at least one entry.')
    .max(CHECKLIST_LIMITS.entries, `Use at most ${formatCount(CHECKLIST_LIMITS.entries)} entries.`)
    .optional(),
  range: text(2000).optional(),
});

export const NewChecklist = ChecklistFields.refine(
  ({ entries, range }) => (entries === undefined) !== (range === undefined),
  { path: ['range'], message: 'Give either entries or a range, such as 1-102.' },
);
export type NewChecklist = z.output<typeof NewChecklist>;

/** `entries` or `range` replaces the whole list. */
export const ChecklistChanges = ChecklistFields.partial().refine(
  ({ entries, range }) => !(entries && range),
  {
    path: ['range'],
    message: 'Give entries or a range, not both.',
  },
);
export type ChecklistChanges = z.output<typeof ChecklistChanges>;

const Progress = z.object({ total: z.int(), owned: z.int() });
export type Progress = z.infer<typeof Progress>;

/** `total` and `owned` count numbers, and `withVariants` counts every entry. */
export const Checklist = Progress.extend({
  id: Id,
  name: z.string(),
  category: Category,
  game: z.string().nullable(),
  code: z.string().nullable(),
  year: z.int().nullable(),
  aliases: z.array(z.string()),
  withVariants: Progress,
  /** Null for the operator's, and once its maker has withdrawn it. */
  maker: UserSummary.nullable(),
  shared: z.boolean(),
  trackerCount: z.int(),
  tracked: z.boolean(),
  /** What the caller's own items call this set. */
  spellings: z.array(z.string()),
  /** Its maker has made changes, which wait for the caller's yes. */
  updateWaiting: z.boolean(),
});
export type Checklist = z.infer<typeof Checklist>;

export const progressText = ({ owned, total }: Progress): string =>
  `${formatCount(owned)} of ${formatCount(total)}`;

export const isComplete = ({ owned, total }: Progress): boolean => total > 0 && owned === total;

export const EntryLabel = z.object({ number: z.string(), name: z.string(), variant: z.string() });
export type EntryLabel = z.infer<typeof EntryLabel>;

export const StatedEntry = EntryLabel.extend({ language: z.string(), year: z.int().nullable() });
export type StatedEntry = z.infer<typeof StatedEntry>;

/** "#4 Reef King (Holo)". */
export function entryText({ number, name, variant }: EntryLabel): string {
  return [number && number.replace(/^#?/, '#'), name, variant && `(${variant})`].filter(Boolean).join(' ');
}

export const Entry = StatedEntry.extend({
  id: Id,
  pieces: z.int(),
  spares: z.int(),
  /** One of the items that fill it, with a photo if any has one. */
  item: z.object({ id: Id, title: z.string(), photoUrl: z.string().nullable() }).nullable(),
  /** The caller's open want for it. */
  wantId: Id.nullable(),
  /** For a missing entry that others sell. The price is null when none of them names one. */
  forSale: z.object({ itemId: Id, lowestCents: z.int().nullable() }).nullable(),
});
export type Entry = z.infer<typeof Entry>;

export const SetSummary = z.object({
  missing: z.int(),
  owned: z.int(),
  spares: z.int(),
  /** Of the missing. */
  forSale: z.int(),
  wanted: z.int(),
});
export type SetSummary = z.infer<typeof SetSummary>;

export const ChecklistUpdate = z.object({
  revision: z.int(),
  facts: z.array(z.object({ label: z.string(), before: z.string(), after: z.string() })),
  removed: z.array(EntryLabel),
  added: z.array(EntryLabel),
});
export type ChecklistUpdate = z.infer<typeof ChecklistUpdate>;

/** A set that the collector's items name and no checklist does. */
export const LooseSet = z.object({
  name: z.string(),
  category: Category,
  year: z.int().nullable(),
  items: z.int(),
  gaps: z.object({ first: z.int(), last: z.int(), count: z.int(), text: z.string() }).nullable(),
});
export type LooseSet = z.infer<typeof LooseSet>;

export const EntrySuggestion = ShownFacts.pick({ title: true, category: true, year: true, details: true });
export type EntrySuggestion = z.infer<typeof EntrySuggestion>;
