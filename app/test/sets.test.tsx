import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import SetScreen from '@/app/checklists/set_screen';
import { keepMissingLists, readMissingList } from '@/services/storage/missing_lists';
import { answerWith, me, renderSignedIn } from './support/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

const tides = (owned) => ({
  ...{ id: 'tides', name: 'Tides', category: 'trading_cards', maker: null, tracked: true, spellings: [] },
  ...{ owned, total: 3, withVariants: { owned, total: 3 } },
});
const missing = {
  'GET /checklists/tides/text': { entries: [{ number: '3', name: 'Ash <Warden>', variant: '' }] },
};
const keep = (...sets) => keepMissingLists(me.id, sets, new AbortController().signal);

test('a missing list that was never opened shows and prints from the device', async () => {
  answerWith(missing);
  await keep(tides(2));
  answerWith({ 'GET /me/sets': { checklists: [tides(2)] } });
  await renderSignedIn(<SetScreen params={{ id: 'tides', show: 'missing' }} />);
  expect(await screen.findByText('Ash <Warden>')).toBeTruthy();
  await fireEvent.press(screen.getByLabelText('More'));
  await fireEvent.press(await screen.findByText('Print missing list'));
  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  expect(Print.printAsync.mock.calls[0][0].html).toContain('#3 Ash &lt;Warden&gt;');
});

test('a kept list is read again only when its set has changed, and goes when it is no longer tracked', async () => {
  const requests = answerWith(missing);
  for (const owned of [0, 0, 1]) await keep(tides(owned));
  expect(requests).toHaveLength(2);
  await keep();
  expect(await readMissingList(me.id, 'tides')).toBeUndefined();
});
