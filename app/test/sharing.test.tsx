import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Print from 'expo-print';
import { Share } from 'react-native';
import ShareOptions from '@/components/sharing/share_options';
import { me, renderSignedIn } from './support/render';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

const collection = {
  id: 'shelf',
  name: '<b>Doubles</b>',
  owner: me,
  visibility: 'link',
  shareUrl: 'https://example.org/c/shelf?key=abc',
};
const share = (target, showsCode = false) =>
  renderSignedIn(
    <ShareOptions target={target} showsCode={showsCode} onShowCode={() => null} onDone={() => null} />,
  );

test("the share menu gets an item's own page, with the collection's key", async () => {
  const menu = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await share({ collection, item: { id: 'card', title: 'Star Courier' } });
  await fireEvent.press(await screen.findByText('Share with…'));
  expect(Object.values(menu.mock.calls[0][0])).toEqual([
    'Star Courier',
    'https://example.org/i/card?key=abc',
  ]);
  expect(screen.queryByText('Post to the feed')).toBeNull();
});

test('the table sign has the code, and the name as text', async () => {
  await share({ collection }, true);
  await fireEvent.press(await screen.findByText('Print a table sign'));
  await waitFor(() => expect(Print.printAsync).toHaveBeenCalled());
  expect(Print.printAsync.mock.calls[0][0].html).toMatch(
    /<h1>&lt;b&gt;Doubles[^]*src="data:image\/svg\+xml;base64,/,
  );
});

test('a private collection offers no link', async () => {
  await share({ collection: { ...collection, visibility: 'private', shareUrl: null } });
  await screen.findByText('Only you can see this');
  expect(screen.queryByText('Copy link')).toBeNull();
});
