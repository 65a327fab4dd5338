import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MoveItemSheet } from '@/components/collections/arranging/move_item_sheet';
// Loaded ahead, so that no wait below has to cover its compiling.
import '@/components/ui/overlays/sheet_panel';
import { answerWith, me, refuse, renderSignedIn } from './support/render';

const item = { id: '01900000-0000-7000-8000-00000000000a', title: 'Reef King' };
const shop = {
  id: '01900000-0000-7000-8000-00000000000b',
  name: 'Doubles',
  mode: 'for_sale',
  visibility: 'community',
  itemCount: 0,
};
const binder = {
  id: '01900000-0000-7000-8000-00000000000c',
  visibility: 'private',
  items: 1,
  pieces: 4,
  withSpares: 1,
  spares: 3,
  hiddenPrices: 0,
};
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('moving an item asks how many and about its new audience, and a refusal keeps the answers', async () => {
  const answers = [
    refuse(409, { code: 'too_few_pieces', message: '“Reef King” has only 1 piece.' }),
    { count: 1, description: 'Moved 2 pieces to Doubles', undoId: null },
  ];
  const requests = answerWith({
    [`GET /users/${me.id}/collections`]: { items: [shop], nextCursor: null },
    'POST /items/bulk/summary': { items: 1, sources: [binder], categories: [], tags: [] },
    'POST /items/bulk': () => answers.shift(),
  });
  const onClose = jest.fn();
  await renderSignedIn(<MoveItemSheet open item={item} onClose={onClose} />);
  await press('More');
  await press('Move to: Choose');
  await press(/Doubles/, 'radio');
  await press('Move 2 pieces');
  await screen.findByText('Show 1 item to more people?');
  await press('Show them');
  await screen.findByText('“Reef King” has only 1 piece.');
  await press('Go back');
  await press('Move 2 pieces');
  await screen.findByText('Show 1 item to more people?');
  await press('Show them');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(JSON.parse(requests.findLast(({ url }) => url === '/items/bulk').data)).toEqual({
    action: 'move',
    ids: [item.id],
    pieces: 2,
    collectionId: shop.id,
  });
});
