import type { Config } from '#platform/startup/config.ts';
import type { Context } from '#platform/context.ts';
import * as backups from '#platform/database/backup_repository.ts';
import { transaction } from '#platform/database/transaction.ts';
import { newId } from '#platform/ids.ts';
import { defineResource } from '#platform/resources.ts';
import { sweepRows } from '#platform/work/due_rows.ts';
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

/**
 * A backup copies files after it has read the rows, so those that its rows refer to must outlast it. A removal that
 * fails is postponed too, so that one stuck file holds up nothing else.
 */
function removals(ctx: Context): Pick<FileStore, 'remove' | 'removeFolder'> {
  const remove = (removal: backups.Removal): Promise<void> =>
    transaction(ctx, async (ctx) => {
      const postpone = (): Promise<void> => backups.postponeRemoval(ctx.db, { ...removal, id: newId() });
      return (await backups.mayRemoveFiles(ctx.db)) ? removeNow(ctx, removal).catch(postpone) : postpone();
    });
  return {
    remove: (path) => remove({ path, isFolder: false }),
    removeFolder: (path) => remove({ path, isFolder: true }),
  };
}

const outsideTransactions = defineResource((ctx): FileStore => ({ ...attachedStore(ctx), ...removals(ctx) }));

export function fileStore(ctx: Context): FileStore {
  return ctx.pending ? { ...outsideTransactions(ctx), ...removals(ctx) } : outsideTransactions(ctx);
}

const removePostponed = sweepRows<backups.Removal & { id: string }>(
  'finishPostponedRemovals',
  async ({ db }, setAside) =>
    (await backups.mayRemoveFiles(db)) ? backups.takePostponedRemovals(db, setAside) : [],
  removeNow,
);

export async function finishPostponedRemovals(ctx: Context): Promise<number> {
  return (await backups.hasAny(ctx.db, 'postponedRemovals')) ? removePostponed(ctx) : 0;
}
