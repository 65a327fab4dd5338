import { formatDate } from '@vitrine/domain/core/dates';
import { DETAIL_LABELS, type DetailKey } from '@vitrine/domain/collections/item_fields';
import { conditionText } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import { PALETTES } from '@vitrine/domain/core/palette';
import { countOf } from '@vitrine/domain/core/wording';
import escapeHtml from 'escape-html';
import type { OwnedItem } from '@vitrine/domain/collections/item_facts';
import { pagesOfItems } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { Exported } from './service.ts';

export const INVENTORY_POLICY = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'";

const STYLE = `
  body { font: 10pt/1.35 system-ui, sans-serif; color: ${PALETTES.light.text}; margin: 16px }
  h2 { border-left: 4px solid ${PALETTES.light.trim}; padding-left: 8px; margin-top: 24px; break-after: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 4px 6px; border-bottom: 1px solid #ccc; text-align: left; vertical-align: top; overflow-wrap: anywhere }
  th { border-bottom: 2px solid }
  th:nth-child(1) { width: 64px } th:nth-child(2) { width: 36% }
  tr > :nth-child(n + 4) { text-align: right }
  img { width: 64px; height: 64px; object-fit: contain }
  small { display: block; color: ${PALETTES.light.muted} }`;

const HEADINGS = ['Picture', 'Item', 'Condition', 'Quantity', 'Paid each', 'Value each'];

/** Amounts times quantities, each currency apart. */
class Totals {
  #items = 0;
  #pieces = 0;
  #unvalued = 0;
  readonly #sums = { pricePaidCents: new Map<string, number>(), valueCents: new Map<string, number>() };

  add({ quantity, private: facts }: OwnedItem, currency: string): void {
    this.#items++;
    this.#pieces += quantity;
    if (facts.valueCents === undefined) this.#unvalued++;
    for (const amount of ['pricePaidCents', 'valueCents'] as const) {
      const cents = facts[amount];
      if (cents !== undefined)
        this.#sums[amount].set(currency, (this.#sums[amount].get(currency) ?? 0) + cents * quantity);
    }
  }

  toString(): string {
    const money = (sums: Map<string, number>): string =>
      [...sums].map(([currency, cents]) => formatMoney(cents, currency)).join(' + ') || 'not recorded';
    const unvalued = this.#unvalued > 0 ? ` (${countOf(this.#unvalued, 'item')} with no value)` : '';
    return `${countOf(this.#items, 'item')} · ${countOf(this.#pieces, 'piece')} · Paid ${money(this.#sums.pricePaidCents)} · Value ${money(this.#sums.valueCents)}${unvalued}`;
  }
}

function itemRow(item: OwnedItem, currency: string, pictureUrl: string | null): string {
  const { pricePaidCents, valueCents, certificate, acquiredOn, location } = item.private;
  const facts = [
    item.year,
    ...Object.entries(item.details).map(([key, value]) => `${DETAIL_LABELS[key as DetailKey]}: ${value}`),
    certificate && `Certificate: ${certificate}`,
    acquiredOn && `Acquired ${formatDate(acquiredOn)}`,
    location && `Kept in ${location}`,
  ];
  const cells = [
    pictureUrl ? `<img src="${escapeHtml(pictureUrl)}" alt="">` : '',
    `<b>${escapeHtml(item.title)}</b><small>${escapeHtml(facts.filter(Boolean).join(' · '))}</small>`,
    escapeHtml(conditionText(item) ?? ''),
    item.quantity,
    ...[pricePaidCents, valueCents].map((cents) => (cents === undefined ? '' : formatMoney(cents, currency))),
  ];
  return `<tr><td>${cells.join('</td><td>')}</td></tr>`;
}

export async function* inventoryPage(
  ctx: Context,
  { name, collections }: Exported,
  handle: string,
): AsyncGenerator<string> {
  const title = `Inventory: ${escapeHtml(name)}`;
  yield `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
    <body><h1>${title}</h1><p>Kept by @${escapeHtml(handle)} on Vitrine, as of ${formatDate(ctx.clock.now().toISOString(), 'long')}. Values are the owner's own.</p>`;
  const overall = new Totals();
  for (const collection of collections) {
    const totals = new Totals();
    yield `<h2>${escapeHtml(collection.name)}</h2><table><thead><tr><th>${HEADINGS.join('</th><th>')}</th></tr></thead><tbody>`;
    for await (const items of pagesOfItems(ctx.db, collection.id)) {
      let rows = '';
      for (const item of items.filter(({ quantity }) => quantity > 0)) {
        const currency = item.private.currency ?? ctx.config.CURRENCY;
        totals.add(item, currency);
        overall.add(item, currency);
        rows += itemRow(item, currency, item.photo && mediaUrl(ctx, item.photo, 'thumb'));
      }
      yield rows;
    }
    yield `</tbody></table><p><b>${totals}</b></p>`;
  }
  yield `${collections.length === 1 ? '' : `<h2>In all</h2><p><b>${overall}</b></p>`}</body></html>`;
}
