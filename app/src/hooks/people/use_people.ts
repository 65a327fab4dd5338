import type { UseQueryResult } from '@tanstack/react-query';
import type { ProfileChanges, UserSummary } from '@vitrine/domain/core/accounts';
import { peopleRoutes, type FollowSide, type User } from '@vitrine/domain/social/people';
import { AREAS } from '@vitrine/domain/core/route';
import { setMe } from '@/hooks/accounts/use_session';
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  useRefresh,
  type ApiMutation,
  type PagedQuery,
} from '@/hooks/use_api';
import { call } from '@/services/api/http';
import { useInstantChoice } from './use_instant_choice';

export function usePerson(id: string): UseQueryResult<User> {
  return useApiQuery(peopleRoutes.get, { params: { id } });
}

export function useSaveProfile(): (changes: ProfileChanges) => Promise<void> {
  const edit = useApiMutation(peopleRoutes.editProfile, ['people', 'collections', 'discover']);
  return async (body) => setMe(await edit.mutateAsync({ body }));
}

export function useFollowing(
  person: Pick<User, 'id' | 'followedByMe'>,
): [following: boolean, toggle: () => void] {
  const refresh = useRefresh();
  const [following, choose] = useInstantChoice(`follow ${person.id}`, person.followedByMe, async (follow) => {
    await call(follow ? peopleRoutes.follow : peopleRoutes.unfollow, { params: { id: person.id } });
    await refresh('people', 'sharing', 'discover', 'posts', 'stories', 'live');
  });
  return [following, () => choose(!following)];
}

export function useFollowList(id: string, side: FollowSide): PagedQuery<User> {
  return useApiPages(peopleRoutes[side], { params: { id } });
}

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return useApiPages(peopleRoutes.blocked, {});
}

export function useUnblock(): ApiMutation<typeof peopleRoutes.unblock> {
  return useApiMutation(peopleRoutes.unblock, [...AREAS]);
}
