import { basename } from 'node:path';
import { countOf } from '@vitrine/domain/core/wording';
import { NIL } from 'uuid';
import { listTrustedChecklists, storeChecklists, type LoadedSet } from '#features/checklists/public.ts';
import { Clock } from '#platform/clock.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Context } from '#platform/context.ts';
import { transaction } from '#platform/database/transaction.ts';
import { idOf, withSetNames } from './set_ids.ts';

/** Loads files for everyone: all of them, or none. Resolves to a line about each. */
export async function loadChecklistsForAll(db: Db, paths: string[]): Promise<string[]> {
  const { readChecklistFile } = await import('./checklist_file.ts');
  const files = new Map<string, LoadedSet[]>();
  for (const path of paths) {
    const sets = await readChecklistFile({ uploadPath: path, fileName: basename(path) }).catch(
      (error: NodeJS.ErrnoException) => {
        throw new Error(
          `${path}: ${error.code === 'ENOENT' ? 'There is no such file.' : error.message} Nothing was loaded.`,
        );
      },
    );
    files.set(path, sets);
  }
  // The command runs no server, and storing checklists needs only a database and a clock.
  return transaction({ db, clock: new Clock() } as Context, async (ctx) => {
    // Someone who has no checklists trusts only the operator's.
    const others = [...(await listTrustedChecklists(ctx.db, NIL)), ...[...files.values()].flat()];
    const lines: string[] = [];
    for (const [path, read] of files) {
      const sets = withSetNames(read, others);
      if (sets.some((set) => set.name === idOf(set)))
        throw new Error(
          `${path} gives only the id of its set. Add sets/en.json with it. Nothing was loaded.`,
        );
      await storeChecklists(ctx, null, sets);
      const entries = sets.reduce((sum, set) => sum + set.entries.length, 0);
      lines.push(`${path}: ${countOf(sets.length, 'set')}, ${countOf(entries, 'entry', 'entries')}`);
    }
    return lines;
  });
}
