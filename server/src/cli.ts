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

const COMMANDS: Record<string, Command> = {
  async backup(config, file, cleanup) {
    const { backUp } = await import('./operating/backup.ts');
    const { manifest, files, mediaWithoutFiles } = await backUp(config, file, cleanup);
    if (mediaWithoutFiles > 0)
      console.error(
        `Warning: the store has no file for ${mediaWithoutFiles} of the database's photos and videos.`,
      );
    return `Backed up to ${file} (${contents(manifest, files)}).`;
  },
  async restore(config, file, cleanup) {
    const { restore } = await import('./operating/restore.ts');
    const { manifest, files } = await restore(config, file, cleanup);
    const next = manifest.deployment
      ? 'Set PUBLIC_URL and run "vitrine start"'
      : 'Run "vitrine start --local"';
    return `Restored the backup of ${manifest.createdAt} (${contents(manifest, files)}). ${next} to serve it.`;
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
