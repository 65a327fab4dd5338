import type { User } from '@vitrine/domain/social/people';
import { publicUserView } from '#features/accounts/public.ts';
import type { Context } from '#platform/context.ts';
import type { PersonRow } from './repository.ts';

export function personView(ctx: Context, row: PersonRow): User {
  const { followerCount, followingCount, followedByMe } = row;
  return { ...publicUserView(ctx, row), followerCount, followingCount, followedByMe };
}
