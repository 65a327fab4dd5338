import type { Target } from '@vitrine/domain/collections/imports';
import type { PrivateFacts } from '@vitrine/domain/collections/items';
import { VALUE_CURRENCY } from '../vocabulary/headers.ts';
import { IN_PENNIES } from '../vocabulary/values.ts';
import { readAmount, readCurrency } from './cells.ts';
import type { Reading } from './reading.ts';
import type { RowCells } from './row_cells.ts';

/** Apps write 0 for a price that they do not know. */
export function amountIn(cell: string, header: string, { table, decimalMark }: Reading): number | undefined {
  const cents = readAmount(cell, decimalMark);
  if (cents === undefined || table.own) return cents;
  return (
    (IN_PENNIES.test(header.toLowerCase().replaceAll('_', ' ')) ? Math.round(cents / 100) : cents) ||
    undefined
  );
}

/** An item has one currency, so an amount in a second is left over as text. */
export function readMoney(
  cells: RowCells,
  reading: Reading,
  quantity: number,
): PrivateFacts & { askingPriceCents?: number } {
  const named = (text = ''): string | undefined => readCurrency(text, reading.marketCurrency);
  const ofRow = cells.take('currency', (cell) =>
    reading.table.own && /^[A-Z]{3}$/.test(cell) ? cell : named(cell),
  );
  const currencyOf = (target: Target): string | undefined =>
    named(cells.peek(target)) ??
    named(cells.header(target)) ??
    (target === 'value' ? named(cells.beside(target, (key) => VALUE_CURRENCY.test(key))) : undefined) ??
    ofRow ??
    reading.currency;
  const amount = (target: Target): number | undefined => {
    const read = (cell = ''): number | undefined => amountIn(cell, cells.header(target), reading);
    const { runLength = 1 } = cells.row;
    if (runLength > 1 && !reading.runPrices) return undefined;
    const shares =
      (/total/i.test(cells.header(target)) ? quantity : 1) * (reading.runPrices === 'whole' ? runLength : 1);
    if (shares < 2) return cells.take(target, read);
    const total = read(cells.peek(target));
    return total && Math.round(total / shares);
  };

  const pricePaidCents = amount('paid');
  const valueFits = pricePaidCents === undefined || currencyOf('value') === currencyOf('paid');
  const valueCents = valueFits ? amount('value') : undefined;
  const priced = pricePaidCents !== undefined ? 'paid' : valueCents !== undefined ? 'value' : undefined;
  const askingFits =
    reading.table.own || (currencyOf('askingPrice') ?? reading.marketCurrency) === reading.marketCurrency;
  return {
    askingPriceCents: askingFits ? amount('askingPrice') : undefined,
    pricePaidCents,
    valueCents,
    currency: priced ? currencyOf(priced) : ofRow,
  };
}
