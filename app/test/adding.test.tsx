import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { blankItem } from '@vitrine/domain/collections/adding/typed_item';
import { Camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import ItemEditorScreen from '@/app/collections/adding/item_editor_screen';
import DraftSender from '@/components/collections/adding/draft_sender';
import { signOut } from '@/hooks/accounts/use_sign_out';
import { answerWith, me, refuse, renderSignedIn } from './support/render';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const disk = new Set();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get held() {
      return [...disk].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.held.length > 0;
    }
    create() {}
    async copy(to) {
      disk.add(to.uri);
    }
    delete() {
      for (const uri of this.held) disk.delete(uri);
    }
  }
  return { disk, File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const collection = {
  id: '01900000-0000-7000-8000-00000000000c',
  name: 'Binder',
  mode: 'display_only',
  visibility: 'community',
  chosenCategory: null,
  itemCount: 0,
};
const mediaUrl = (number) => `/media/01900000-0000-7000-8000-00000000000${number}/large`;
const listed = () => ({ [`GET /users/${me.id}/collections`]: { items: [collection], nextCursor: null } });
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const storedDrafts = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/drafts/'));

function launch() {
  return renderSignedIn(
    <>
      <DraftSender />
      <ItemEditorScreen params={{}} />
    </>,
  );
}

async function draftAnItem() {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.jpg', width: 800, height: 600 }],
  });
  await press('Library');
  await screen.findByRole('button', { name: 'Edit photo 1' });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Reef King');
  await press(/^Good/, 'radio');
  await press('Save and add another');
  await screen.findByText('1 unsent item');
}

beforeEach(async () => {
  disk.clear();
  await AsyncStorage.clear();
});

test('a denied camera says why it is needed, and opens the settings', async () => {
  answerWith(listed());
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launch();
  await press('Camera');
  await screen.findByText(/needs the camera/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a queued item outlives a restart, and its photo goes up again from the documents folder', async () => {
  answerWith({ ...listed(), 'POST /media': { url: mediaUrl(1) } });
  const first = await launch();
  await draftAnItem();
  await first.unmount();
  expect([...disk]).toEqual([expect.stringContaining(`file:///documents/drafts/${me.id}/`)]);

  const requests = answerWith({
    ...listed(),
    'POST /media': { url: mediaUrl(2) },
    'POST /items': ({ data }) =>
      data.includes(mediaUrl(1))
        ? refuse(422, { code: 'unknown_media', message: 'Expired.', url: mediaUrl(1) })
        : {},
  });
  await launch();
  await waitFor(() => expect(disk.size).toBe(0), { timeout: 60_000 });
  const writes = requests.filter(({ url }) => url === '/items');
  expect(writes.map(({ data }) => JSON.parse(data).photoUrls)).toEqual([[mediaUrl(1)], [mediaUrl(2)]]);
  expect(new Set(writes.map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1);
  expect(await storedDrafts()).toEqual([]);
});

test('a queued edit that release 0.1 stored is sent, in its turn', async () => {
  const itemId = '01900000-0000-7000-8000-00000000000d';
  for (const [order, title] of [
    [2, 'second'],
    [1, 'first'],
  ]) {
    const values = { ...blankItem(collection.id), title };
    const draft = {
      id: title,
      order,
      slot: `edit/${itemId}`,
      values,
      photos: [],
      touched: true,
      frozen: true,
      original: { itemId, values, photoIds: [] },
      write: { kind: 'edit', itemId, changes: { title }, withPhotos: false },
    };
    await AsyncStorage.setItem(`account/${me.id}/drafts/${title}`, JSON.stringify({ version: 1, draft }));
  }
  const requests = answerWith({ ...listed(), [`PATCH /items/${itemId}`]: { id: itemId } });
  await launch();
  await waitFor(async () => expect(await storedDrafts()).toEqual([]), { timeout: 60_000 });
  const sent = requests.filter(({ url }) => url === `/items/${itemId}`);
  expect(sent.map(({ data }) => JSON.parse(data).title)).toEqual(['first', 'second']);
});

test('records that this version cannot read are left alone', async () => {
  await AsyncStorage.setItem(`account/${me.id}/drafts/newer`, JSON.stringify({ version: 99, draft: {} }));
  await AsyncStorage.setItem(`account/${me.id}/drafts/damaged`, '{');
  answerWith(listed());
  await launch();
  await draftAnItem();
  expect(await storedDrafts()).toHaveLength(3);
});

test('signing out warns of unsent items, and then clears them and their photos', async () => {
  answerWith(listed());
  await launch();
  await draftAnItem();
  let signedOut;
  await act(() => void (signedOut = signOut()));
  await screen.findByText(/still holds 1 unsent item/);
  await press('Sign out');
  await act(() => signedOut);
  expect([disk.size, await storedDrafts()]).toEqual([0, []]);
});
