import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Collector } from '#local/api_client.ts';
import { isRoot } from '#platform/startup/config.ts';
import { pidFile, startOwnPostgres } from '#platform/database/own_postgres.ts';
import { freePort, isPortFree } from '#platform/startup/free_port.ts';
import { backUpTo, runScript } from '#test/operating.ts';
import { createDatabase, newDataDir, ok, startTestServer } from '#test/server.ts';
import { startServerProcess } from '../../../scripts/server_process.ts';
import { operatingArea } from '../../src/operating/index.ts';

const refusal = (line) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^[^\n]*${line}[^\n]*\n$`)),
});
const start = (settings) =>
  runScript('server/src/main.ts', [], { PORT: '0', DATA_DIR: newDataDir(), ...settings });
const postgresOf = async (dataDir) => Number.parseInt(await readFile(pidFile(dataDir), 'utf8'));

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

test(
  'a server keeps its port and data to itself, recovers from kill -9, and stops whole on SIGTERM',
  { timeout: 300_000 },
  async () => {
    const settings = { DATA_DIR: newDataDir(), PORT: String(await freePort()) };
    const first = await startServerProcess(settings);
    onTestFinished(() => first.stop());
    const owner = await Collector.signUp(first.url, 'owner');

    expect(
      await Promise.all([start({ PORT: settings.PORT }), start({ DATA_DIR: settings.DATA_DIR })]),
    ).toEqual([refusal(`Port ${settings.PORT} is in use`), refusal('already running on')]);
    const item = await owner.addItem((await owner.addCollection()).id);

    first.child.kill('SIGKILL');
    await once(first.child, 'exit');
    const second = await startServerProcess(settings);
    onTestFinished(() => second.stop());
    expect((await ok(owner.get(`/items/${item.id}`))).title).toBe(item.title);
    await ok(owner.get(item.photoUrls[0]));

    const postgres = await postgresOf(settings.DATA_DIR);
    expect(isRunning(postgres)).toBe(true);
    await second.stop();
    expect(second.child.exitCode).toBe(0);
    expect(isRunning(postgres)).toBe(false);
    expect(existsSync(pidFile(settings.DATA_DIR))).toBe(false);
    expect(await isPortFree(Number(settings.PORT))).toBe(true);

    // As after a container is killed: the old process id now belongs to another program of the same user.
    const { uid, gid } = await stat(`${settings.DATA_DIR}/postgres`);
    const stranger = spawn('sleep', ['600'], isRoot() ? { uid, gid } : {});
    onTestFinished(() => void stranger.kill());
    await writeFile(pidFile(settings.DATA_DIR), `${stranger.pid}\n`);
    await expect(backUpTo(settings, `${newDataDir()}.tar`)).rejects.toThrow('was not stopped');
    await (await startOwnPostgres(settings.DATA_DIR)).stop();
    expect(isRunning(stranger.pid)).toBe(true);
  },
);

test('a DATA_DIR that cannot be made, or that PostgreSQL cannot reach, gets one line', async () => {
  const closed = newDataDir();
  await mkdir(closed, { mode: 0o700 });
  await writeFile(`${closed}/file`, '');
  expect(await start({ DATA_DIR: `${closed}/file/data` })).toEqual(
    refusal('cannot be written \\(ENOTDIR\\)'),
  );
  // Only under root does PostgreSQL run as another user.
  if (isRoot()) expect(await start({ DATA_DIR: `${closed}/data` })).toEqual(refusal('who cannot reach'));
});

test.each(['plugin', 'start'])(
  "an error in an area's %s fails the start and frees what it took",
  async (step) => {
    const settings = { DATA_DIR: newDataDir(), DATABASE_URL: await createDatabase() };
    const sound = { ...operatingArea };
    operatingArea[step] = () => {
      throw new Error('broken area');
    };
    try {
      await expect(startTestServer(settings)).rejects.toThrow('broken area');
    } finally {
      delete operatingArea[step];
      Object.assign(operatingArea, sound);
    }
    await (await startTestServer(settings)).stop();
  },
);
