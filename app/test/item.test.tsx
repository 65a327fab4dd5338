import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import ItemScreen from '@/app/collections/item/item_screen';
import StatsScreen from '@/app/collections/stats/stats_screen';
import { answerWith, me, renderSignedIn } from './support/render';

const item = {
  id: '01900000-0000-7000-8000-00000000000a',
  ownerId: me.id,
  collectionId: '01900000-0000-7000-8000-00000000000c',
  title: 'Reef King',
  category: 'comics',
  condition: 'good',
  year: 1986,
  notes: '',
  photoUrls: [],
  placeholders: [],
  quantity: 3,
  tags: [],
  details: {},
  grade: null,
  barcode: null,
  askingPriceCents: null,
  listing: null,
  private: { pricePaidCents: 450, currency: 'EUR' },
};
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a sale that could not be sent keeps what was typed, and goes again under the same key', async () => {
  const routes = { [`GET /items/${item.id}`]: item };
  const requests = answerWith(routes);
  await renderSignedIn(<ItemScreen params={{ id: item.id }} />);
  await screen.findByText('€4.50 each');
  await press('More');
  await press(/Sold or traded elsewhere/);
  await fireEvent.changeText(await screen.findByLabelText('Price'), '12,50');
  await press('Record');
  await screen.findByRole('alert');

  routes[`POST /items/${item.id}/sales`] = { id: 'sale', kind: 'sold', quantity: 1 };
  await press('Record');
  await waitFor(() => expect(screen.queryByLabelText('Price')).toBeNull());
  const sent = requests.filter(({ method }) => method === 'post');
  expect(sent.map(({ data }) => JSON.parse(data).priceCents)).toEqual([1250, 1250]);
  expect(sent[0].headers['Idempotency-Key']).toBe(sent[1].headers['Idempotency-Key']);
});

test('a sold-out item still says that its cost is per piece', async () => {
  answerWith({ [`GET /items/${item.id}`]: { ...item, quantity: 0 } });
  await renderSignedIn(<ItemScreen params={{ id: item.id }} />);
  await screen.findByText('€4.50 each');
  expect(screen.queryByText('Add a photo')).toBeNull();
});

test('the stats show a loss, and chart it by year', async () => {
  const tally = { items: 1, pieces: 2, paidCents: { USD: 4000 }, valueCents: { USD: 3000 } };
  answerWith({
    'GET /me/stats': {
      ...tally,
      spares: 1,
      comparedPaidCents: { USD: 4000 },
      gainCents: { USD: -1000 },
      itemsWith: { paid: 1, value: 1, both: 1 },
      by: { category: [], condition: [], set: [], year: [{ ...tally, value: '1986' }] },
      soldElsewhere: { pieces: 0, priceCents: {} },
    },
  });
  await renderSignedIn(<StatsScreen params={{}} />);
  await screen.findByText('Down $10.00');
  await fireEvent.press(screen.getByRole('radio', { name: 'Value' }));
  expect(screen.getByRole('button', { name: '1986 $30.00' })).toBeOnTheScreen();
});
