import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import NeedsPhotoScreen from '@/app/imports/needs_photo_screen';
import CheckPiecesScreen from '@/app/scans/check_pieces_screen';
import { planRun } from '@/hooks/scans/run_plan';
import { addPage, runStore } from '@/hooks/scans/scan_run';
import { accountStore } from '@/services/storage/account_store';
import { answerWith, me, renderSignedIn } from '../support/render';

const patiently = { timeout: 60_000 };
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, patiently));
const named = { title: 'Iron Crab', category: 'trading_cards', details: {}, sure: true, copies: [] };
const bodyOf = (requests, url) => JSON.parse(requests.find((request) => request.url === url).data);

test('a slab that lay turned is stood up, and added with its grade and a private certificate', async () => {
  const grade = { grader: 'PSA', grade: '9' };
  const binder = { id: 'b', name: 'Slabs', pocketCount: 2, pocketsPerPage: 9 };
  const requests = answerWith({
    'GET /collections/b': binder,
    'POST /items/identify': { suggestions: [{ ...named, grade, certificate: '48151623' }], turns: 2 },
    'POST /scans': { cuts: [{ url: '/upright' }] },
    'POST /scans/pieces': {},
  });
  await renderSignedIn(<CheckPiecesScreen params={{ collectionId: 'b' }} />);
  await waitFor(() => addPage(runStore('b'), ['/cut'], binder));
  await press('Mint', 'radio');
  await press('Add 1');
  await screen.findByText('Nothing left to check', {}, patiently);
  expect(bodyOf(requests, '/scans/pieces').items).toMatchObject([
    { grade, private: { certificate: '48151623' }, photoUrls: ['/upright'], pocket: 2 },
  ]);
});

async function scanned(id, answers) {
  const binder = { id, name: 'New', category: 'other', pocketCount: 0, pocketsPerPage: 9 };
  const requests = answerWith({
    [`GET /collections/${id}`]: binder,
    'POST /items/identify': ({ data }) => ({ suggestions: answers[JSON.parse(data).url], turns: 0 }),
    'POST /scans/pieces': {},
  });
  await renderSignedIn(<CheckPiecesScreen params={{ collectionId: id }} />);
  await waitFor(() => addPage(runStore(id), Object.keys(answers), binder));
  await press('Mint', 'radio');
  return async () => {
    await screen.findByText('Nothing left to check', {}, patiently);
    return bodyOf(requests.toReversed(), '/scans/pieces');
  };
}

test('an unread piece whose name is typed is of the same kind as the rest of its page', async () => {
  const lastAdded = await scanned('new', { '/read': [named], '/unread': [] });
  await press('Add 1, ask about 1');
  await fireEvent.changeText(await screen.findByLabelText('Title', {}, patiently), 'Glass Owl');
  await press('Use this name');
  await press('Add 1');
  expect((await lastAdded()).items).toMatchObject([{ title: 'Glass Owl', category: 'trading_cards' }]);
});

test('a page that is scanned again says which items have their photos, and they can be left out', async () => {
  const item = {
    id: 'a',
    collectionId: 'again',
    photoUrls: ['/a'],
    quantity: 1,
    condition: null,
    details: {},
  };
  const lastAdded = await scanned('again', {
    '/before': [{ ...named, copies: [{ item }] }],
    '/since': [{ ...named, title: 'Glass Owl' }],
  });
  await screen.findByText('you have 1, already with a photo: add one more', {}, patiently);
  await press('Leave out the one you have');
  await press('Add 1');
  expect(await lastAdded()).toMatchObject({ items: [{ title: 'Glass Owl' }], photos: [], oneMoreOf: [] });
});

test('a batch that release 0.1 left unconfirmed is paired as it was', async () => {
  const state = {
    shots: ['/one', '/two'].map((url) => ({ key: url, url })),
    skippedIds: ['a'],
    sort: 'added',
  };
  await accountStore(me.id).setItem('pairing/c', JSON.stringify({ state, version: 0 }));
  const requests = answerWith({
    'GET /collections/c/needs-photo': { items: [...'abc'].map((id) => ({ ...named, id })), nextCursor: null },
    'POST /items/identify': { suggestions: [], turns: 0 },
  });
  await renderSignedIn(<NeedsPhotoScreen params={{ collectionId: 'c' }} />);
  await press('Confirm 2 pairs');
  await waitFor(() =>
    expect(bodyOf(requests, '/collections/c/photo-pairs').pairs).toEqual([
      { itemId: 'b', url: '/one' },
      { itemId: 'c', url: '/two' },
    ]),
  );
});

test.each([
  ['a row of two with no photo', { photoUrls: [], quantity: 2 }, false, 'photo counted one_more'],
  ['one in another condition', { condition: 'poor' }, false, 'new new new'],
  ['a graded one', { grade: { grader: 'PSA', grade: '9' } }, false, 'new new new'],
  ['one for sale elsewhere', { collectionId: 'shop' }, true, 'new new new'],
])('three of a card, beside %s', (_, facts, forSale, actions) => {
  const item = { id: 'a', collectionId: 'b', photoUrls: ['/a'], quantity: 1, condition: 'mint', ...facts };
  const piece = { suggestions: [{ ...named, copies: [{ item, forSale }] }] };
  const steps = planRun([piece, piece, piece], { collectionId: 'b', condition: 'mint' });
  expect(steps.map(({ action }) => action).join(' ')).toBe(actions);
});
