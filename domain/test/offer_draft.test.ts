import { expect, test } from 'vitest';
import { readDraft } from '../src/market/offer_draft.ts';

const one = (itemId) => ({ itemId, quantity: 1 });
const quote = {
  get: { pieces: [{ ...one('owl'), askingCents: 1200 }], usualPostageCents: 450 },
  give: { pieces: [{ itemId: 'moth', quantity: 3, askingCents: 500 }], usualPostageCents: 100 },
};
const read = (draft) => readDraft({ get: [one('owl')], give: [], ...draft }, quote, 'USD');

test('until it is typed, the money is the difference of the asking prices, with the postage of whoever is paid', () => {
  expect(read({})).toMatchObject({ cashCents: 1200, shippingCents: 450 });
  expect(read({ give: [one('moth')] })).toMatchObject({ cashCents: 700, shippingCents: 450 });
  expect(read({ give: [{ itemId: 'moth', quantity: 9 }] })).toMatchObject({
    cashCents: -300,
    shippingCents: 100,
  });
});

test('a swap has no postage, whatever was typed there, and a piece that has gone is left out', () => {
  const swap = read({ give: [one('moth'), one('sold')], cash: '', postage: 'x' });
  expect([swap.cashCents, swap.shippingCents, swap.give.length, swap.problems]).toEqual([0, 0, 1, {}]);
});

test.each([
  [{ cash: '€5' }, 'cashCents'],
  [{ cash: '0,50' }, 'cashCents'],
  [{ cash: '' }, 'cashCents'],
  [{ cash: '1', postage: '90' }, 'shippingCents'],
])('%o is refused beside its field', (draft, field) => {
  expect(Object.keys(read(draft).problems)).toEqual([field]);
});
