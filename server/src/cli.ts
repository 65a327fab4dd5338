import { readStorageConfig, type Config } from '#platform/startup/config.ts';
import type { Manifest } from './operating/archive.ts';

// The commands of `vitrine`. scripts/vitrine.mjs has checked their arguments.

type Command = (config: Config, argument: string, cleanup: AsyncDisposableStack) => Promise<string>;

function contents({ formatVersion, tables, jobs }: Manifest, files: number): string {
  return `format version ${formatVersion}; tables: ${tables.length}, files: ${files}, queued jobs: ${jobs.length}`;
}

function setRole(role: 'moderator' | 'user'): Command {
  return async (config, handle, cleanup) => {
    const { connectToExisting } = await import('./operating/connection.ts');
    const { makeModerator } = await import('#features/moderation/public.ts');
    const { db } = await connectToExisting(config, cleanup);
    if (!(await makeModerator(db, handle, role)))
      throw new Error(`Nobody has the handle ${handle}. They must sign up first.`);
    return `${handle} is ${role === 'moderator' ? 'now' : 'no longer'} a moderator.`;
  };
}

function makeBackup(options: { plain: boolean }): Command {
  return async (config, file, cleanup) => {
    const { backUp } = await import('./operating/backup.ts');
    const { manifest, files, isEncrypted, mediaWithoutFiles } = await backUp(config, file, cleanup, options);
    if (mediaWithoutFiles > 0)
      console.error(
        `Warning: the store has no file for ${mediaWithoutFiles} of the database's photos and videos.`,
      );
    return `Backed up to ${file} (${isEncrypted ? '' : 'not '}encrypted; ${contents(manifest, files)}).`;
  };
}

const COMMANDS: Record<string, Command> = {
  backup: makeBackup({ plain: false }),
  'backup --plain': makeBackup({ plain: true }),
  async 'move-files'(config, _argument, cleanup) {
    const { moveFiles } = await import('./operating/move_files.ts');
    const { files, from, to } = await moveFiles(config, cleanup);
    return files === 0
      ? `Every file is in ${to}, and the server now uses it.`
      : `Copied ${files} files from ${from} to ${to}, which the server now uses. Delete the old copies once it runs.`;
  },
  async restore(config, file, cleanup) {
    const { restore } = await import('./operating/restore.ts');
    const { manifest, files, deletedAgain, unread } = await restore(config, file, cleanup);
    console.log(
      `Every session has ended. Accounts deleted since the backup, and deleted again: ${deletedAgain}.`,
    );
    if (unread)
      console.log(
        `The latest deletions are recorded in ${unread}, which could not be read. If you still have it, restore again with FROM_DATA_DIR or FROM_S3_BUCKET.`,
      );
    const next = manifest.deployment
      ? 'Set PUBLIC_URL and run "vitrine start"'
      : 'Run "vitrine start --local"';
    return `Restored the backup of ${manifest.createdAt} (${contents(manifest, files)}). ${next} to serve it.`;
  },
  async 'checklists add'(config, _first, cleanup) {
    const { connectToExisting } = await import('./operating/connection.ts');
    const { loadChecklistsForAll } = await import('#features/imports/public.ts');
    const { db } = await connectToExisting(config, cleanup);
    return (await loadChecklistsForAll(db, process.argv.slice(3))).join('\n');
  },
  moderator: setRole('moderator'),
  'moderator --remove': setRole('user'),
};

async function run(command: Command, argument: string): Promise<void> {
  const cleanup = new AsyncDisposableStack();
  let finishing: Promise<never> | undefined;
  // Also after a signal, so that no PostgreSQL is left running and nothing half made remains.
  const finish = (code: number, line: string): Promise<never> =>
    (finishing ??= cleanup
      .disposeAsync()
      .finally(() => (code ? console.error : console.log)(line))
      .then(() => process.exit(code)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void finish(1, 'Stopped before the end.'));
  try {
    await finish(0, await command(readStorageConfig(process.env), argument, cleanup));
  } catch (error) {
    await finish(1, (error as Error).message);
  }
}

const [name = '', argument = ''] = process.argv.slice(2);
const command = COMMANDS[name];
if (command) await run(command, argument);
else await (await import('./serve.ts')).serve(process.env);
