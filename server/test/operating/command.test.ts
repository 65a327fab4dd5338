import { existsSync } from 'node:fs';
import { cp, mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Collector } from '#local/api_client.ts';
import { ROOT, runScript } from '#test/operating.ts';
import { newDataDir, ok } from '#test/server.ts';
import { BUNDLE_FOLDER, bundleServer } from '../../../scripts/package/bundle.ts';
import { exercise, requireItemWhole } from '../../../scripts/package/exercise.ts';
import { startServerProcess } from '../../../scripts/server_process.ts';

const COMMAND = 'scripts/vitrine.mjs';
const BACKUP_PASSPHRASE = 'nine cards to a page';

/** The package's files under a node_modules that holds only its declared dependencies. The web app is left out. */
async function install() {
  const modules = `${newDataDir()}/node_modules`;
  const { files, dependencies } = JSON.parse(await readFile(`${ROOT}/package.json`, 'utf8'));
  for (const file of [...files, 'package.json'].filter(
    (file) => ![BUNDLE_FOLDER, 'app/dist/web'].includes(file),
  ))
    await cp(`${ROOT}/${file}`, `${modules}/vitrine/${file}`, { recursive: true });
  for (const name of Object.keys(dependencies)) {
    await mkdir(path.dirname(`${modules}/${name}`), { recursive: true });
    await symlink(`${ROOT}/node_modules/${name}`, `${modules}/${name}`);
  }
  await bundleServer(`${modules}/vitrine`);
  return `${modules}/vitrine/${COMMAND}`;
}

test.each([
  [[], 'Usage: vitrine <command>'],
  [['--help'], 'moderator <handle> [--remove]'],
  [['restore', '-h'], 'Usage: vitrine restore <file>'],
])('vitrine %j helps', async (args, words) => {
  expect(await runScript(COMMAND, args)).toEqual({
    code: 0,
    stdout: expect.stringContaining(words),
    stderr: '',
  });
});

test.each([
  [['start'], {}, 'Set PUBLIC_URL'],
  [['start', '--local'], { PUBLIC_URL: 'https://example.org' }, 'cannot be used with PUBLIC_URL'],
  [['strat'], {}, 'There is no command "strat"'],
  [['backup'], {}, 'Usage: vitrine backup <file>'],
  [['restore', 'a', '--force'], {}, 'There is no option --force'],
])('vitrine %j is refused in one line', async (args, settings, words) => {
  const { code, stderr } = await runScript(COMMAND, args, settings);
  expect([code, stderr.split('\n')]).toEqual([2, [expect.stringContaining(words), '']]);
});

test(
  'bundled and under node_modules, it serves, names moderators, backs up and restores',
  { timeout: 300_000 },
  async () => {
    const command = await install();
    const [first, second, file] = [
      { DATA_DIR: newDataDir(), BACKUP_PASSPHRASE },
      { DATA_DIR: newDataDir(), BACKUP_PASSPHRASE },
      `${newDataDir()}.tar`,
    ];
    const said = (words) => ({ code: 0, stdout: expect.stringContaining(words), stderr: '' });
    const refused = (words) => ({ code: 1, stdout: '', stderr: expect.stringContaining(words) });
    async function start(settings) {
      const server = await startServerProcess(settings, [process.execPath, command, 'start', '--local']);
      onTestFinished(() => server.stop());
      return server;
    }
    expect(await runScript(command, ['backup', file], first)).toEqual(refused('There is no database in'));

    const server = await start(first);
    const itemId = await exercise(server.url);
    const person = await Collector.signUp(server.url, 'keeper');
    expect(await runScript(command, ['moderator', 'nobody'], first)).toEqual(
      refused('Nobody has the handle nobody'),
    );
    expect(await runScript(command, ['moderator', '@Keeper'], first)).toEqual(said('is now a moderator'));
    await ok(person.get('/moderation/reports'));
    expect(await runScript(command, ['backup', file], first)).toEqual(said('format version 2'));
    await server.stop();

    expect(await runScript(command, ['restore', file], first)).toEqual(refused('is not empty'));
    expect(await runScript(command, ['restore', file], second)).toEqual(said('Restored the backup'));
    expect(await runScript(command, ['moderator', 'keeper', '--remove'], second)).toEqual(said('no longer'));
    expect(existsSync(`${second.DATA_DIR}/postgres/postmaster.pid`)).toBe(false);
    const again = await Collector.signUp((await start(second)).url, 'keeper');
    await requireItemWhole(again.origin, itemId);
    expect((await again.get('/moderation/reports')).status).toBe(403);
  },
);
