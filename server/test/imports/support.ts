import { buffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import { ZipFile } from 'yazl';
import { readDelimited } from '#features/imports/files/delimited.ts';
import { planImport } from '#features/imports/planning/plan.ts';
import { ok } from '#test/server.ts';

/** What a file would give, with no server. */
export function read(content, choices = {}) {
  const items = [];
  const source = { sheets: [readDelimited(Buffer.from(content), choices.answers)] };
  const request = { fileName: 'list.csv', marketCurrency: 'USD', choices, collections: [] };
  const add = ({ id, collectionId, exportedId, exportStamp, countsRows, ...facts }) => items.push(facts);
  return { ...planImport(source, request, [], { add }).preview, items };
}

export const upload = (user, content, name = 'binder.csv') => user.upload('/imports', content, name);

export async function finish(server, user, id, choices = {}) {
  await ok(user.post(`/imports/${id}/run`, choices));
  await server.sweeper.runDue();
  const done = await ok(user.get(`/imports/${id}`));
  expect(done.status).toBe('done');
  return done;
}

export async function itemsOf(user, collectionIds) {
  const items = [];
  for (const id of collectionIds) {
    for (let cursor = ''; cursor !== null;) {
      const page = await ok(user.get(`/collections/${id}/items?limit=100${cursor && `&cursor=${cursor}`}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    }
  }
  return items.toSorted((a, b) => a.id.localeCompare(b.id));
}

export async function importFile(server, user, content, choices = {}, name = undefined) {
  const done = await finish(server, user, (await ok(upload(user, content, name))).id, choices);
  return { ...done, items: await itemsOf(user, done.collectionIds) };
}

export function zipOf(files) {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

export const manyRows = (count) =>
  `Card Name,Qty\n${Array.from({ length: count }, (_, index) => `Card ${index},2`).join('\n')}`;
