import { expect, test } from 'vitest';
import { saleForm } from '../src/collections/sale_form.ts';

const read = (typed) =>
  saleForm('EUR', 'USD').safeParse({
    kind: 'sold',
    quantity: '1',
    soldOn: '12 Mar 2024',
    priceCents: '',
    note: '',
    ...typed,
  });

test('a sale is read as people type it', () => {
  expect(read({ quantity: ' 1,000 ', priceCents: '4,50 €' }).data).toMatchObject({
    quantity: 1000,
    soldOn: '2024-03-12',
    priceCents: 450,
    currency: 'EUR',
  });
  expect(read({ priceCents: '$30' }).data).toMatchObject({ priceCents: 3000, currency: 'USD' });
  expect(read({}).data.priceCents).toBeUndefined();
});

test.each([
  ['quantity', '', 'Enter a whole number.'],
  ['quantity', '0', 'The quantity is at least 1.'],
  ['priceCents', 'a lot', 'Enter an amount, such as 4.50.'],
  ['soldOn', '03/04/2021', 'Is that 4 Mar 2021 or 3 Apr 2021? Write the month as a word.'],
])('%s "%s" is refused beside its field', (name, typed, message) => {
  expect(read({ [name]: typed }).error.issues).toMatchObject([{ path: [name], message }]);
});
