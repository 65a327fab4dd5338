import { accountRoutes } from '@vitrine/domain/core/accounts';
import { importRoutes } from '@vitrine/domain/collections/imports';
import axios, { CanceledError, isCancel } from 'axios';
import { call } from '@/services/api/http';

const MINUTE = 60_000;
const file = { uri: 'file:///cache/binder.zip', name: 'binder.zip', mimeType: 'application/zip' };
const ofImport = { params: { id: 'an-import' }, body: {} };
let request;

/** Starts a call to a server that never answers. `outcome()` says how it has ended, if it has. */
async function hang(...args) {
  axios.defaults.adapter = (config) => {
    request = config;
    return new Promise((_resolve, reject) =>
      config.signal.addEventListener('abort', () => reject(new CanceledError())),
    );
  };
  let outcome = 'waiting';
  call(...args).catch((error) => (outcome = isCancel(error) ? 'cancelled' : error.body.code));
  await jest.advanceTimersByTimeAsync(0);
  return async (ms) => {
    await jest.advanceTimersByTimeAsync(ms);
    return outcome;
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['an ordinary read', accountRoutes.me, {}, MINUTE / 2],
  ['sending a code', accountRoutes.sendCode, { body: {} }, 2 * MINUTE],
  ['running an import', importRoutes.run, ofImport, 15 * MINUTE],
])('%s is given its own time', async (_name, route, input, limit) => {
  const after = await hang(route, input);
  expect(await after(limit - 1)).toBe('waiting');
  expect(await after(1)).toBe('unreachable');
});

test('an upload may take hours while it moves, and then waits for the work on it', async () => {
  const after = await hang(importRoutes.upload, {}, { file });
  for (let minute = 1; minute <= 180; minute++) {
    expect(await after(MINUTE)).toBe('waiting');
    request.onUploadProgress({ progress: minute / 180 });
  }
  expect(await after(14 * MINUTE)).toBe('waiting');
  expect(await after(MINUTE)).toBe('unreachable');
});

test('an upload that stops moving fails, so that it can be retried', async () => {
  const after = await hang(importRoutes.upload, {}, { file });
  request.onUploadProgress({ progress: 0.4 });
  expect(await after(2 * MINUTE)).toBe('unreachable');
});

test('a call that its screen gave up on is not reported as a lost connection', async () => {
  const leaving = new AbortController();
  const after = await hang(accountRoutes.me, {}, { signal: leaving.signal });
  leaving.abort();
  expect(await after(0)).toBe('cancelled');
});
