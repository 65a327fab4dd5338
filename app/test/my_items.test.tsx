import { fireEvent, screen } from '@testing-library/react-native';
import MyItemsScreen from '@/app/collections/browsing/my_items_screen';
import { readItemIndex, updateItemIndex } from '@/services/storage/item_index';
import { answerWith, me, renderSignedIn } from './support/render';

const part = (version, title, nextCursor = null) => ({
  version,
  nextCursor,
  shelves: [
    { collectionId: 'binder', name: 'Binder', rows: [[title, title, 2, 'Tides', '14', '', '', 'Attic']] },
  ],
});
const update = () => updateItemIndex(me.id, new AbortController().signal);

test('when the server cannot be reached, a search is answered from the index', async () => {
  answerWith({ 'GET /me/items/index': part('one', 'Étagère') });
  await update();
  await renderSignedIn(<MyItemsScreen params={{}} />);
  await fireEvent.changeText(await screen.findByLabelText('Search items'), 'etagere');
  expect(await screen.findByText('1 match among 1 item')).toBeTruthy();
  expect(screen.getByText('Étagère')).toBeTruthy();
});

test('an update that is cut off leaves the whole old index', async () => {
  answerWith({ 'GET /me/items/index': part('old', 'Reef King') });
  await update();
  answerWith({
    'GET /me/items/index': ({ params }) =>
      params.cursor ? Promise.reject(new Error('Cut off')) : part('new', 'Dune Coil', 'next'),
  });
  await expect(update()).rejects.toThrow();
  expect((await readItemIndex(me.id)).shelves).toEqual(part('old', 'Reef King').shelves);
});
