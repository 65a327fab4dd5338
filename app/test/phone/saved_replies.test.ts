import { waitFor } from '@testing-library/react-native';
import { restoreSession, useSession } from '@/hooks/accounts/use_session';
import { createQueryClient } from '@/services/api/query_cache';
import { accountStore } from '@/services/storage/account_store';
import { deviceStore } from '@/services/storage/device_store';
import { saveToken } from '@/services/storage/token_storage';
import { answerWith } from '../support/render';

const SAVED_AT = 'queries/q-["shelf"]';
const store = accountStore('mara');

async function readAfterRestart(queryFn) {
  const client = createQueryClient('mara');
  return client.fetchQuery({ queryKey: ['shelf'], queryFn, retry: false, gcTime: Infinity });
}

const offline = () => Promise.reject(new Error('No signal'));

test('a reply saved by this release opens offline, and one from another is dropped, with nothing else', async () => {
  await store.setItem('outbox', 'unsent');
  await readAfterRestart(async () => 'Doubles');
  await waitFor(async () => expect(await store.getItem(SAVED_AT)).not.toBeNull());
  expect(await readAfterRestart(offline)).toBe('Doubles');

  await store.setItem(SAVED_AT, JSON.stringify({ ...JSON.parse(await store.getItem(SAVED_AT)), buster: '' }));
  await expect(readAfterRestart(offline)).rejects.toThrow('No signal');
  expect(await store.getItem('outbox')).toBe('unsent');
});

test('the account that 0.1 saved still opens the app with no signal', async () => {
  const saved = {
    id: '01900000-0000-7000-8000-000000000001',
    authId: 'auth',
    handle: 'mara_k',
    displayName: 'Mara',
    avatarUrl: null,
    bio: '',
    interests: ['comics', 'games', 'toys'],
    createdAt: '2027-01-01T00:00:00.000Z',
    role: 'user',
    payoutAccountId: null,
    payoutsEnabled: false,
    suspended: false,
    deletionRequested: false,
    indexable: false,
  };
  answerWith({});
  await saveToken('token');
  await deviceStore.setItem('user', JSON.stringify(saved));
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ status: 'ready', user: saved });
});
