import { accountRoutes } from '@vitrine/domain/core/accounts';
import { postRoutes } from '@vitrine/domain/social/posts';

const replies = (globalThis.earlyReplies = new Map());
const { takeEarlyReply } = jest.requireActual('@/services/api/early_replies');

const page = { items: [], nextCursor: 'next' };
const takeFeed = (query = {}) => takeEarlyReply(postRoutes.feed, { query: { limit: 20, ...query } });

beforeEach(() => void replies.set('/feed?limit=20', { askedAt: Date.now(), data: page }));

test('an early reply answers its own request, once', () => {
  expect(takeFeed({ cursor: 'next' })).toBeUndefined();
  expect(takeFeed({ cursor: undefined })).toBe(page);
  expect(takeFeed()).toBeUndefined();
});

test('a write outdates it', () => {
  takeEarlyReply(accountRoutes.signOut, {});
  expect(takeFeed()).toBeUndefined();
});

test('time outdates it', () => {
  replies.get('/feed?limit=20').askedAt -= 60_000;
  expect(takeFeed()).toBeUndefined();
});

test('one that comes after the app asked for itself is not kept for later', () => {
  const late = { askedAt: Date.now() };
  replies.set('/feed?limit=20', late);
  expect(takeFeed()).toBeUndefined();
  late.data = page;
  expect(takeFeed()).toBeUndefined();
});
