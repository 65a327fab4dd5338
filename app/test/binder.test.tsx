import { fireEvent, screen } from '@testing-library/react-native';
import { Arranger } from '@/components/collections/binder/arranger';
import { binderGeometry, pocketAt, pocketCorner } from '@/utils/binder_geometry';
import { answerWith, renderSignedIn } from './support/render';

const collection = {
  id: 'binder',
  category: 'trading_cards',
  mode: 'display_only',
  pocketsPerPage: 4,
  pocketCount: 2,
};
const card = (title, pocket) => ({
  id: title,
  title,
  pocket,
  category: 'trading_cards',
  photoUrls: [],
  askingPriceCents: null,
});

test.each([4, 9, 12])(
  'a binder of %i fits its room, and a point finds the pocket drawn there',
  (pocketsPerPage) => {
    for (const room of [
      { width: 288, height: 330 },
      { width: 1100, height: 660 },
    ]) {
      const geometry = binderGeometry({ ...collection, mode: 'for_sale', pocketsPerPage }, room);
      const { pages, page, pocket: size } = geometry;
      expect(pages * page.width <= room.width && page.height <= room.height).toBe(true);
      for (let pocket = 0; pocket < pages * pocketsPerPage; pocket++) {
        const { left, top } = pocketCorner(geometry, pocket);
        const x = left + Math.floor(pocket / pocketsPerPage) * page.width;
        expect([pocketAt(geometry, x, top), pocketAt(geometry, x + size.width, top + size.height)]).toEqual([
          pocket,
          pocket,
        ]);
      }
    }
  },
);

test('on a phone, choosing an item and then a pocket swaps the two before the server answers', async () => {
  const reply = Promise.withResolvers();
  const requests = answerWith({
    'GET /collections/binder/pockets': () => ({
      items: [card('Reef King', 0), card('Star Moth', 1)],
      neighbours: [],
    }),
    'PUT /collections/binder/pockets': () => reply.promise,
  });
  await renderSignedIn(<Arranger collection={collection} firstPage={1} />);
  await fireEvent(screen.getByTestId('binder-room'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await fireEvent.press(await screen.findByLabelText('Reef King, page 1, pocket 1'));
  await fireEvent.press(screen.getByLabelText('Star Moth, page 1, pocket 2'));
  await screen.findByLabelText('Star Moth, page 1, pocket 1');
  reply.resolve({ count: 2, description: 'Swapped', undoId: null });
  await screen.findByText('Swapped');
  expect(JSON.parse(requests.find(({ method }) => method === 'put').data).moves).toMatchObject([
    { itemId: 'Reef King', pocket: 1 },
  ]);
});
