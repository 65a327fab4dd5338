import type { Context } from '#platform/context.ts';
import { ApiError } from '#platform/http/errors.ts';
import { bytesStoredBy } from './storage_repository.ts';

const GIGABYTE = 1e9;

/** Call it before storing a file. Those under way may carry an account a little past its limit. */
export async function requireStorageRoom(ctx: Context, userId: string): Promise<void> {
  const gigabytes = ctx.config.ACCOUNT_STORAGE_GB;
  if ((await bytesStoredBy(ctx.db, userId)) < gigabytes * GIGABYTE) return;
  throw new ApiError(
    413,
    'account_storage_full',
    `Your photos and videos have reached this server's limit of ${gigabytes.toLocaleString('en-US')} GB for one account. Delete some, and empty the Trash, to make room.`,
  );
}
