import { expect, test } from 'vitest';
import { ok, serverForFile } from '#test/server.ts';
import { makeDocumentedCalls } from './documented_calls.ts';
import { lasting, oldFile, oldWorld } from './old_release.ts';

const server = await serverForFile();

/** Secrets, what depends on the machine's encoders, and sentences for people, which may be reworded. */
const FREE_TO_DIFFER =
  /^(token|clientSecret|shareUrl|url|posterUrl|message|description|.*[pP]laceholders?|paymentIntentId|fields)$/;

function comparable(call) {
  return JSON.parse(JSON.stringify(lasting(call)), (key, value) => {
    if (FREE_TO_DIFFER.test(key)) return 'present';
    if (typeof value !== 'string') return value;
    return value
      .replaceAll(/[\da-f]{8}-[\da-f-]{27}/g, ':id')
      .replace(/^\d{4}-.*Z$/, ':time')
      .replace(/key=.*/, 'key');
  });
}

test('every route of release 0.1 is still there', async () => {
  const { paths } = await ok(server.nobody.get('/openapi.json'));
  expect(oldWorld.routes.length).toBeGreaterThan(100);
  expect(oldWorld.routes.filter(([method, path]) => !paths[path]?.[method])).toEqual([]);
});

test("a program that follows release 0.1's docs gets the same answers, with more fields at most", async () => {
  const { calls } = await makeDocumentedCalls(server.url, {
    photo: oldFile('photo.jpg'),
    clip: oldFile('../../clip.mp4'),
  });
  expect(calls.map(comparable)).toMatchObject(oldWorld.calls.map(comparable));
});
