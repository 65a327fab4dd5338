import { expect, test } from 'vitest';
import { ApiClient } from '#local/api_client.ts';
import { serverForFile } from '#test/server.ts';

const server = await serverForFile();

test('reads that arrive together each get their own session, access and items', async () => {
  const shelves = [];
  for (const visibility of ['community', 'link', 'private']) {
    const owner = await server.signUp();
    const { id, shareUrl } = await owner.addCollection({ visibility });
    await owner.addItem(id, { title: visibility, private: { note: `${visibility} note` } });
    shelves.push({ owner, id, visibility, key: shareUrl && new URL(shareUrl).searchParams.get('key') });
  }
  const signedOut = new ApiClient(server.url, 'ended-session');
  const viewers = [...shelves.map(({ owner }) => owner), new ApiClient(server.url), signedOut];
  const reads = shelves.flatMap((shelf) =>
    viewers.flatMap((viewer) => ['', `?key=${shelves[1].key}`].map((query) => ({ ...shelf, viewer, query }))),
  );

  function expected({ owner, visibility, viewer, query }) {
    if (viewer === signedOut) return [401];
    if (viewer === owner) return [200, visibility, `${visibility} note`];
    return visibility === 'community' || (visibility === 'link' && query) ? [200, visibility] : [404];
  }

  async function read({ id, viewer, query }) {
    const { status, body } = await viewer.get(`/collections/${id}/items${query}`);
    return [status, ...(body.items ?? []).flatMap((item) => [item.title, item.private?.note ?? []].flat())];
  }

  // The later rounds find their connections open, so they arrive in the same moment.
  for (let round = 0; round < 5; round++)
    expect(await Promise.all(reads.map(read))).toEqual(reads.map(expected));
});
