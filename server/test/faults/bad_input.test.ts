import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';
import { drawArtwork } from '#local/artwork.ts';
import { DAY } from '#platform/clock.ts';
import { scratchDir } from '#platform/startup/data_dir.ts';
import { serverForFile } from '#test/server.ts';
import { zipOf } from '../imports/support.ts';
import { badCalls } from './bad_calls.ts';
import { findValidCall, listTargets, request, urlOf } from './targets.ts';
import { createWorld } from './world.ts';

vi.setConfig({ testTimeout: 900_000 });

const log = [];
const server = await serverForFile(
  { TEST_CLOCK: '0', LOG_LEVEL: 'debug' },
  { logTo: { write: (line) => log.push(line) } },
);
const world = await createWorld(server);
const targets = await listTargets(server);
const validCalls = new Map();
const accepted = [];

const brief = (value) => JSON.stringify(value, (_, part) => part?.slice?.(0, 70) ?? part).slice(0, 400);
const lastError = () => JSON.parse(log.findLast((line) => line.includes('"err":')) ?? '{}').err?.message;

/** Collects what went wrong, with the cause that the server logged. */
function watcher() {
  const faults = [];
  const check = (name, sent, { status, text }) => {
    // A 503 with a code of its own names a part that this machine lacks.
    const isRefusal = status === 503 && !/"(processor_)?unavailable"/.test(text);
    if (status >= 500 && !isRefusal)
      faults.push(`${name} ${brief(sent)}: ${status === 599 ? text : lastError()}`);
    return status;
  };
  return { faults, check };
}

async function restore() {
  await Promise.all([world.restoreRows(), world.restoreFiles()]);
}

async function validCall(target) {
  if (!validCalls.has(target)) {
    validCalls.set(target, await findValidCall(target, world));
    if (target.method !== 'GET' && validCalls.get(target).isAccepted) await restore();
  }
  return validCalls.get(target);
}

test('real ids and valid bodies are found for nearly every route and event', async () => {
  const refused = [];
  for (const target of targets.filter(({ takesFile }) => !takesFile))
    if (!(await validCall(target)).isAccepted) refused.push(target.name);
  expect(targets.map(({ name }) => name)).toEqual(expect.arrayContaining(['POST /items', 'message:send']));
  expect(refused.length, refused.join(', ')).toBeLessThan(targets.length * 0.15);
});

test('no read answers bad input with a 500, or hangs', async () => {
  const { faults, check } = watcher();
  for (const target of targets.filter(({ method }) => method === 'GET')) {
    const valid = await validCall(target);
    const calls = (await badCalls(target, valid)).values();
    const lane = async () => {
      for (const call of calls) check(target.name, call, await target.send(valid.client, call));
    };
    await Promise.all([lane(), lane(), lane()]);
  }
  expect(faults).toEqual([]);
});

test('no write or socket event answers bad input with a 500, or hangs', async () => {
  const { faults, check } = watcher();
  for (const target of targets.filter(({ method }) => method !== 'GET')) {
    const valid = await validCall(target);
    let hasWritten = false;
    for (const call of await badCalls(target, valid)) {
      const send = async () => check(target.name, call, await target.send(valid.client, call));
      let status = await send();
      if (hasWritten && [401, 403, 404, 409, 429].includes(status)) {
        // An earlier call used up what this one needs.
        await restore();
        hasWritten = false;
        status = await send();
      }
      hasWritten ||= status < 400;
      if (status === 201 || (status < 400 && target.method === 'PATCH')) accepted.push([target, call]);
    }
    if (hasWritten) await restore();
  }
  expect(faults).toEqual([]);
});

test('the extreme values that were accepted can be read back, and outlast every deadline', async () => {
  const { faults, check } = watcher();
  for (const [target, call] of accepted)
    check(target.name, call, await target.send(validCalls.get(target).client, call));
  for (const days of [0, 8]) {
    server.ctx.clock.offsetMs = days * DAY;
    await server.sweeper.runDue();
    for (const target of targets.filter(({ method }) => method === 'GET')) {
      const { call } = await validCall(target);
      const { format, sort } = target.schemas.query.properties;
      for (const choice of (format ?? sort)?.enum ?? [undefined]) {
        const query = { ...call.query, ...(choice && { [format ? 'format' : 'sort']: choice }) };
        check(target.name, query, await target.send(validCalls.get(target).client, { ...call, query }));
      }
    }
  }
  server.ctx.clock.offsetMs = 0;
  await restore();
  expect(accepted.length).toBeGreaterThan(100);
  expect(faults).toEqual([]);
});

test('no write is upset by a body that is not the JSON it claims to be', async () => {
  const { faults, check } = watcher();
  const json = { 'content-type': 'application/json' };
  const bodies = [
    ['{"title":"cut', json],
    ['['.repeat(100_000) + ']'.repeat(100_000), json],
    ['{"__proto__":{"a":1}}', json],
    [Buffer.from([0x22, 0xff, 0xfe, 0x22]), json],
    ['{}', { 'content-type': 'text/plain', 'idempotency-key': 'ÿ'.repeat(255) }],
    ['--x\r\nbroken', { 'content-type': 'multipart/form-data' }],
  ];
  for (const target of targets.filter(({ method, schemas }) => method && schemas.body)) {
    const { client, call } = await validCall(target);
    for (const [body, headers] of bodies)
      check(
        target.name,
        headers,
        await request(client, target.method, urlOf(target.pattern, call), body, headers),
      );
  }
  const oversized = await request(world.people[0], 'POST', '/items', `"${'x'.repeat(6e6)}"`, json);
  await restore();
  expect([faults, oversized.status]).toEqual([[], 413]);
});

test('no upload route is upset by a damaged or cut-off file, and none is left on disk', async () => {
  const { faults, check } = watcher();
  const scratchFiles = () => readdir(scratchDir(server.settings.DATA_DIR));
  const before = await scratchFiles();
  const photo = Buffer.from(await drawArtwork(1));
  const archive = await zipOf({ 'items.csv': 'Title\nReef King\n'.repeat(50) });
  const files = [
    ...['', '\0'.repeat(100), 'Title\n"never closed\0\ud800', '\0\0\0\x18ftypheic', '\0\0\0\x18ftypmp42'],
    ...[photo.subarray(0, 200), photo.subarray(0, photo.length / 2), archive.subarray(0, archive.length / 2)],
    Buffer.from(archive).fill(0xff, 40, 60),
  ];
  const head = (name = 'a.jpg') =>
    `--x\r\ncontent-disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  const form = (content, name, end = '\r\n--x--\r\n') =>
    Buffer.concat([head(name), content, end].map((part) => Buffer.from(part)));
  const forms = [
    ...files.map((file) => form(file)),
    form(photo, 'a.jpg', ''),
    form(photo, 'a.jpg', `\r\n${head()}second\r\n--x--\r\n`),
    form('Title\nReef King\n', `${'😀'.repeat(99)}x😀`),
    '--x\r\ncontent-disposition: form-data; name="file"\r\n\r\ntext\r\n--x--\r\n',
    '--x\r\ncontent-disp',
  ];
  const multipart = 'multipart/form-data; boundary=x';
  for (const target of targets.filter(({ takesFile }) => takesFile)) {
    const { client, call } = await validCall(target);
    const url = urlOf(target.pattern, call);
    for (const [index, body] of forms.entries())
      check(
        target.name,
        index,
        await request(client, target.method, url, body, { 'content-type': multipart }),
      );
    for (const sent of ['', head(), `${head()}half a file`]) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
      socket.end(
        `POST ${url} HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${client.token}\r\n` +
          `content-type: ${multipart}\r\ncontent-length: 99999\r\n\r\n${sent}`,
      );
      await once(socket, 'close');
    }
  }
  expect(faults).toEqual([]);
  await expect.poll(scratchFiles).toEqual(before);
});

test('after all that, no work in the background has failed and the log holds no secret', async () => {
  const failures = log.filter((line) => /"msg":"(sweep|job|request|effect after commit) failed/.test(line));
  expect([
    ...new Set(failures.map((line) => JSON.parse(line).err.stack.replace(/\n.*node_modules.*/g, ''))),
  ]).toEqual([]);
  const secrets = [
    ...world.people.map(({ token }) => token),
    world.linkKey,
    world.texts.s,
    ...['_secret_', '@example.org', '5035550142'],
  ];
  expect(log.length).toBeGreaterThan(1000);
  expect(secrets.filter((secret) => log.some((line) => line.includes(secret)))).toEqual([]);
});
