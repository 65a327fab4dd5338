import { fireEvent, screen } from '@testing-library/react-native';
import { BLANK_FACTS } from '@vitrine/domain/collections/item_facts';
import MyItemsScreen from '@/app/collections/browsing/my_items_screen';
import { readItemCopy, updateItemCopy } from '@/services/storage/item_copy';
import { answerWith, me, renderSignedIn } from './support/render';

const part = (version, title, nextCursor = null) => ({
  version,
  nextCursor,
  items: [
    {
      ...BLANK_FACTS,
      id: title,
      title,
      collectionId: 'binder',
      photoUrls: [],
      placeholders: [],
      listing: null,
    },
  ],
});
const update = () => updateItemCopy(me.id, new AbortController().signal);

test('when the server cannot be reached, a search is answered from the copy', async () => {
  answerWith({ 'GET /me/items/copy': part('one', 'Étagère') });
  await update();
  await renderSignedIn(<MyItemsScreen params={{}} />);
  await fireEvent.changeText(await screen.findByLabelText('Search items'), 'etagere');
  expect(await screen.findByText(/From this device’s copy/)).toBeTruthy();
  expect(screen.getByText('Étagère')).toBeTruthy();
});

test('an update that is cut off leaves the whole old copy', async () => {
  answerWith({ 'GET /me/items/copy': part('old', 'Reef King') });
  await update();
  answerWith({
    'GET /me/items/copy': ({ params }) =>
      params.cursor ? Promise.reject(new Error('Cut off')) : part('new', 'Dune Coil', 'next'),
  });
  await expect(update()).rejects.toThrow();
  expect((await readItemCopy(me.id, (item) => item.title)).entries).toEqual(['Reef King']);
});
