import { parseMoney } from '../../core/money.ts';
import { keysOf } from '../../core/records.ts';
import { bulkFieldForm, type BulkField } from '../bulk_fields.ts';
import { FACTS } from '../item_facts.ts';
import type { Item } from '../items.ts';
import { PLAYED_CONDITIONS } from '../played_conditions.ts';
import { fold } from '../text_search.ts';
import type { CellChanges } from './cell_edits.ts';
import { fieldOf, servesSeveralFields, type Column } from './columns.ts';

export interface TypedCell {
  column: Column;
  text: string;
}

type Read = { changes: CellChanges } | { problem: string };
export type ReadRow = { changes: CellChanges } | { problem: string; column: Column };

/** By the start of its name, or a condition's "NM" or "LP". */
function readChoice({ id, choices = {} }: Column, text: string): Read {
  const typed = fold(text)
    .trim()
    .replace(/ ?\(.*\)$/, '')
    .replaceAll('_', ' ');
  const named = keysOf(choices).filter((value) => typed && fold(choices[value] ?? '').startsWith(typed));
  const played = keysOf(PLAYED_CONDITIONS).find(
    (value) => value in choices && PLAYED_CONDITIONS[value] === typed.toUpperCase(),
  );
  const value = played ?? (named.length === 1 && named[0]);
  return value
    ? { changes: { [id]: value } }
    : { problem: `Use one of ${Object.values(choices).join(', ')}.` };
}

const AMOUNTS = ['pricePaidCents', 'valueCents'] as const;
const amountIn = ({ id }: Column): (typeof AMOUNTS)[number] | undefined =>
  AMOUNTS.find((amount) => id === `private.${amount}`);

/** The other columns read a text alike for every item, which need not be at hand. */
export const dependsOnItem = (column: Column): boolean =>
  servesSeveralFields(column.id) || Boolean(amountIn(column));

function merged(first: CellChanges, second: CellChanges): CellChanges {
  return {
    ...first,
    ...second,
    ...(second.details && { details: { ...first.details, ...second.details } }),
    ...(second.private && { private: { ...first.private, ...second.private } }),
  };
}

/** Reads the cells typed or pasted into one row, by the item editor's rules. */
export function rowReader(
  marketCurrency: string,
): (item: Item | undefined, cells: readonly TypedCell[]) => ReadRow {
  const forms = new Map<BulkField, ReturnType<typeof bulkFieldForm>>();

  function readField(field: BulkField | 'title', text: string): Read {
    if (field === 'title') {
      const title = FACTS.title.given.safeParse(text);
      return title.success
        ? { changes: { title: title.data } }
        : { problem: title.error.issues[0]?.message ?? '' };
    }
    const form = forms.get(field) ?? bulkFieldForm(field, marketCurrency);
    forms.set(field, form);
    const [, name = '', value = text] =
      (field === 'grade' && /^\s*(\p{L}+)(?:\s+|(?=\d))(\S.*)$/u.exec(text)) || [];
    const read = form.safeParse({ name, value });
    return read.success ? { changes: read.data } : { problem: read.error.issues[0]?.message ?? '' };
  }

  return (item, cells) => {
    const stored = item?.private ?? {};
    // An item has one currency, so an amount that stays holds the other to it.
    const oneStays = AMOUNTS.some(
      (amount) => amount in stored && !cells.some(({ column }) => amountIn(column) === amount),
    );
    let changes: CellChanges = {};

    function readAmount(amount: string, text: string): Read {
      if (!text.trim()) return { changes: { private: { [amount]: null } } };
      const bound = changes.private?.currency ?? (oneStays ? stored.currency : undefined);
      const price = parseMoney(text, bound ?? stored.currency ?? marketCurrency, marketCurrency);
      if ('problem' in price) return price;
      const { cents, currency } = price;
      if (bound && currency && currency !== bound)
        return { problem: `This is in ${currency}, but the item’s currency is ${bound}.` };
      return { changes: { private: { [amount]: cents, ...(currency && { currency }) } } };
    }

    for (const { column, text } of cells) {
      const amount = amountIn(column);
      const read = amount
        ? readAmount(amount, text)
        : column.choices
          ? readChoice(column, text)
          : readField(item ? fieldOf(column.id, item) : column.id, text);
      if ('problem' in read) return { ...read, column };
      changes = merged(changes, read.changes);
    }
    return { changes };
  };
}
