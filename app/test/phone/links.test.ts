import { getStateFromPath } from '@react-navigation/native';
import { links } from '@/app/navigation/links';
import { serverAddress } from '@/services/api/server_address';

jest.mock('expo-linking', () => {
  const listeners = new Set();
  return {
    createURL: () => 'exp://192.168.1.5:8081/--/',
    getLinkingURL: () => 'vitrine://inbox',
    addEventListener: (_type, hear) => listeners.add(hear) && { remove: () => listeners.delete(hear) },
    open: (url) => listeners.forEach((hear) => hear({ url })),
  };
});
const { open } = jest.requireMock('expo-linking');

function stackOpenedBy(url) {
  const prefix = links.prefixes.find((start) => url.startsWith(start));
  const { routes } = getStateFromPath(url.slice(prefix.length), links.config);
  return routes.map(({ name, params }) => ({ name, ...params }));
}

test.each([
  [`${serverAddress}/c/c1?key=k&tag=holo`, { name: 'Collection', id: 'c1', key: 'k', tag: 'holo' }],
  [`${serverAddress}/i/i1`, { name: 'Item', id: 'i1' }],
  [`${serverAddress}/u/u1`, { name: 'User', id: 'u1' }],
  [`${serverAddress}/app/listings/l1`, { name: 'Listing', id: 'l1' }],
  ['vitrine://collections/c1', { name: 'Collection', id: 'c1' }],
  ['exp://192.168.1.5:8081/--/items/i1', { name: 'Item', id: 'i1' }],
  ['vitrine://no/such/screen', { name: 'NotFound' }],
])('%s opens its screen, with the tabs to go back to', (url, screen) => {
  expect(stackOpenedBy(url)).toEqual([{ name: 'Tabs' }, screen]);
});

test('coming back from a bank or the development client opens no screen', () => {
  const urls = [
    'vitrine://stripe-redirect?payment_intent=pi_1',
    'exp+vitrine://expo-development-client/?url=x',
    'vitrine://items/i1',
  ];
  expect(urls.filter(links.filter)).toEqual(['vitrine://items/i1']);
});

test('a link opened during sign-up is followed after it, and by nobody who signs in later', () => {
  open('vitrine://items/during-sign-up');
  expect(links.getInitialURL()).toBe('vitrine://items/during-sign-up');

  const follow = jest.fn();
  const signOut = links.subscribe(follow);
  open('vitrine://items/signed-in');
  signOut();
  expect(follow.mock.calls).toEqual([['vitrine://items/signed-in']]);
  expect(links.getInitialURL()).toBeNull();
});
