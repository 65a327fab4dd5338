import { fireEvent, screen } from '@testing-library/react-native';
import { OfferEditor } from '@/components/offers/offer_editor';
import { answerWith, me, renderSignedIn } from './support/render';

const patiently = { timeout: 20_000 };
const owl = {
  itemId: 'owl',
  title: 'Glass Owl',
  category: 'trading_cards',
  details: {},
  photoUrls: [],
  askingCents: 400,
  quantity: 3,
};

test('an offer follows its pieces, and reads the decimal comma of a phone’s keypad', async () => {
  answerWith({
    'GET /me': me,
    'POST /offers/quote': {
      get: { pieces: [owl], usualPostageCents: 450 },
      give: { pieces: [], usualPostageCents: 0 },
    },
  });
  const start = { get: [{ itemId: 'owl', quantity: 1 }], give: [] };
  await renderSignedIn(<OfferEditor to={{ id: 'mara', handle: 'mara' }} start={start} />);
  await fireEvent.press(await screen.findByRole('button', { name: 'One more Glass Owl' }, patiently));
  await screen.findByText('$12.50');
  await fireEvent.changeText(screen.getByLabelText('Money you offer'), '7,50');
  await screen.findByRole('button', { name: 'Send offer', disabled: false }, patiently);
  expect(screen.getByText('$12.00')).toBeTruthy();
});
