import type { Config } from '#platform/startup/config.ts';
import type { Context } from '#platform/context.ts';
import * as backups from '#platform/database/backup_repository.ts';
import { transaction } from '#platform/database/transaction.ts';
import { newId } from '#platform/ids.ts';
import { defineResource } from '#platform/resources.ts';
import { diskStore } from './disk_store.ts';
import type { FileStore } from './store_contract.ts';

/** The S3 client is large, so it loads only where a bucket is set. */
export async function openFileStore(config: Config): Promise<FileStore> {
  return config.S3_BUCKET ? (await import('./s3_store.ts')).openS3Store(config) : diskStore(config.DATA_DIR);
}

const attached = defineResource((): { store?: FileStore } => ({}));

export function attachFileStore(ctx: Context, store: FileStore): void {
  attached(ctx).store = store;
}

function attachedStore(ctx: Context): FileStore {
  const { store } = attached(ctx);
  if (!store) throw new Error('The file store has not been opened.');
  return store;
}

function removeNow(ctx: Context, { path, isFolder }: backups.Removal): Promise<void> {
  return isFolder ? attachedStore(ctx).removeFolder(path) : attachedStore(ctx).remove(path);
}

/** A backup copies files after it has read the rows, so those that its rows refer to must outlast it. */
function removals(ctx: Context): Pick<FileStore, 'remove' | 'removeFolder'> {
  const remove = (removal: backups.Removal): Promise<void> =>
    transaction(ctx, async (ctx) =>
      (await backups.mayRemoveFiles(ctx.db))
        ? removeNow(ctx, removal)
        : backups.postponeRemoval(ctx.db, { ...removal, id: newId() }),
    );
  return {
    remove: (path) => remove({ path, isFolder: false }),
    removeFolder: (path) => remove({ path, isFolder: true }),
  };
}

const outsideTransactions = defineResource((ctx): FileStore => ({ ...attachedStore(ctx), ...removals(ctx) }));

export function fileStore(ctx: Context): FileStore {
  return ctx.pending ? { ...outsideTransactions(ctx), ...removals(ctx) } : outsideTransactions(ctx);
}

export async function finishPostponedRemovals(ctx: Context): Promise<number> {
  if (!(await backups.hasAny(ctx.db, 'postponedRemovals'))) return 0;
  return transaction(ctx, async (ctx) => {
    if (!(await backups.mayRemoveFiles(ctx.db))) return 0;
    const due = await backups.takePostponedRemovals(ctx.db);
    for (const removal of due) await removeNow(ctx, removal);
    return due.length;
  });
}
