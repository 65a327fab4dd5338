import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { isRoot } from '#platform/startup/config.ts';
import { freePort } from '#platform/startup/free_port.ts';
import { backUpTo, restoreInto, serving } from '#test/operating.ts';
import { lacks } from '#test/programs.ts';
import { createDatabase, newDataDir, ok, query } from '#test/server.ts';

/** The address of an empty database, behind a PgBouncer with its default settings. */
async function pooledDatabase() {
  const direct = new URL(await createDatabase('template0'));
  const [folder, port] = [newDataDir(), await freePort()];
  await mkdir(folder);
  await writeFile(`${folder}/users`, '"vitrine" ""\n');
  const settings = [
    '[databases]',
    `vitrine = host=${direct.searchParams.get('host')} dbname=${direct.pathname.slice(1)}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = trust',
    `auth_file = ${folder}/users`,
  ];
  await writeFile(`${folder}/pgbouncer.ini`, settings.join('\n'));
  const asUser = isRoot() ? ['--user', 'nobody'] : [];
  const pooler = spawn('pgbouncer', [...asUser, `${folder}/pgbouncer.ini`], { stdio: 'ignore' });
  onTestFinished(() => void pooler.kill('SIGKILL'));
  const url = `postgres://vitrine@127.0.0.1:${port}/vitrine`;
  await expect.poll(() => query(url, 'select')).toHaveLength(1);
  return url;
}

test.skipIf(lacks('pgbouncer'))(
  'servers migrate, talk, back up and restore through PgBouncer (needs PgBouncer)',
  async () => {
    const settings = { DATABASE_URL: await pooledDatabase(), DATABASE_POOL_SIZE: '4' };
    const [first, second] = [await serving(settings), await serving(settings)];
    const { jit } = await first.ctx.db
      .selectNoFrom((eb) => eb.fn('current_setting', [eb.val('jit')]).as('jit'))
      .executeTakeFirstOrThrow();
    expect(jit).toBe('off');

    const [ann, bob] = [await first.signUp('ann'), await first.signUp()];
    const item = await ann.addItem((await ann.addCollection()).id);
    const heard = once(await second.connect(ann), 'notification:new');
    await ok(bob.put(`/users/${ann.id}/follow`));
    expect((await heard)[0].kind).toBe('new_follower');
    await second.stop();

    const [file, target] = [
      `${newDataDir()}.tar`,
      { DATA_DIR: newDataDir(), DATABASE_URL: await pooledDatabase() },
    ];
    await backUpTo(first.settings, file);
    await restoreInto(target, file);
    const again = await (await serving(target)).signUp('ann');
    expect((await ok(again.get(`/items/${item.id}`))).title).toBe(item.title);
  },
);
