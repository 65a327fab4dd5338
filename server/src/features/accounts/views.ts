import type { Me, PublicUser, UserSummary } from '@vitrine/domain/core/accounts';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { UserRow } from './user_repository.ts';
import type { UserSummaryRow } from './user_sql.ts';

export function userSummaryView(
  ctx: Context,
  { id, handle, displayName, avatar }: UserSummaryRow,
): UserSummary {
  return { id, handle, displayName, avatarUrl: avatar && mediaUrl(ctx, avatar) };
}

export function publicUserView(ctx: Context, row: UserRow): PublicUser {
  return {
    ...userSummaryView(ctx, row),
    bio: row.bio,
    interests: row.interests,
    createdAt: row.createdAt.toISOString(),
  };
}

export function meView(ctx: Context, row: UserRow): Me {
  const { authId, role, payoutAccountId, payoutsEnabled, suspended, deletionRequested, indexable } = row;
  return {
    ...publicUserView(ctx, row),
    authId,
    role,
    payoutAccountId,
    payoutsEnabled,
    suspended,
    deletionRequested,
    indexable,
    wantsPublic: row.wantsPublic,
  };
}
