import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { ApiClient, ok } from '#local/api_client.ts';
import { drawArtwork } from '#local/artwork.ts';
import { button, field, pickFiles, shown } from '../../../e2e/support/fixtures.ts';
import { chromiumOptions, PHONE_VIEWPORT } from '../../../scripts/chromium.ts';
import { startServerProcess } from '../../../scripts/server_process.ts';
import { makeDocumentedCalls, pathsToRead } from './documented_calls.ts';

// node server/test/upgrade/make_fixture.ts <a built checkout of release 0.1>

const release = path.resolve(process.argv[2]);
const fixtures = path.join(import.meta.dirname, '../fixtures');
const folder = `${fixtures}/upgrade/0.1.0`;
const keep = (name, value) => writeFileSync(`${folder}/${name}`, JSON.stringify(value));

/** Runs in the page. */
async function readBrowserStorage() {
  const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const records = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    const [store] = database.objectStoreNames;
    for (const key of await resultOf(database.transaction(store).objectStore(store).getAllKeys())) {
      const value = await resultOf(database.transaction(store).objectStore(store).get(key));
      const blob = value instanceof Blob && { type: value.type, base64: (await value.bytes()).toBase64() };
      records.push({ name, store, key, ...(blob ? { blob } : { value }) });
    }
  }
  return { local: { ...localStorage }, records };
}

async function leaveUnsentWork(page, { tokens, ids }, photo) {
  await page.goto('/health');
  await page.evaluate((token) => localStorage.setItem('session_token', token), tokens.ann);
  await page.route('**', (route) => (route.request().method() === 'GET' ? route.continue() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`/app/chats/${ids.chat}`);
  for (const text of ['No signal in hall two', 'Meet at table nine']) {
    await field(page, 'Message').fill(text);
    await field(page, 'Message').press('Enter');
    await shown(page, text).waitFor();
  }
  await page.goto(`/app/item-editor?collectionId=${ids.binder}`);
  await pickFiles(page, button(page, 'Library'), [photo]);
  await button(page, 'Edit photo 1').waitFor();
  await field(page, 'Title').fill('Fair find');
  await button(page, 'Good', 'radio').click();
  await button(page, 'More details').click();
  await field(page, 'Tags').fill('#holo');
  await field(page, 'Price paid').fill('4,50 €');
  await page.context().setOffline(true);
  await button(page, 'Save and add another').click();
  await shown(page, '1 unsent item').waitFor();
  await field(page, 'Title').fill('Half typed');
  await pickFiles(page, button(page, 'Library'), [photo]);
  await button(page, 'Edit photo 1').waitFor();
}

const server = await startServerProcess(process.env.DATA_DIR ? { DATA_DIR: process.env.DATA_DIR } : {}, [
  process.execPath,
  `${release}/server/src/main.ts`,
]);
const browser = await chromium.launch(chromiumOptions());
try {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const photo = await drawArtwork(1, 'trading_cards', 120);
  writeFileSync(`${folder}/photo.jpg`, photo);
  const world = await makeDocumentedCalls(server.url, { photo, clip: readFileSync(`${fixtures}/clip.mp4`) });
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: PHONE_VIEWPORT,
    serviceWorkers: 'block',
  });
  await leaveUnsentWork(page, world, photo);
  keep('browser.json', await page.evaluate(readBrowserStorage));

  const ann = new ApiClient(server.url, world.tokens.ann);
  const replies = {};
  for (const path of pathsToRead(world)) replies[path] = await ok(ann.get(path));
  const { paths } = await ok(ann.get('/openapi.json'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method, path]),
  );
  keep('world.json', { ...world, replies, routes });
  execFileSync(process.execPath, [`${release}/server/src/cli.ts`, 'backup', `${folder}/backup.tar`], {
    env: { ...process.env, DATA_DIR: server.dataDir },
  });
} finally {
  await browser.close();
  await server.stop();
}
