import type { UseQueryResult } from '@tanstack/react-query';
import type { ProfileChanges } from '@vitrine/domain/accounts';
import { peopleRoutes, type User } from '@vitrine/domain/people';
import { setMe } from '@/hooks/accounts/use_session';
import { announceError } from '@/hooks/feedback';
import { useApiMutation, useApiQuery, useRefresh } from '@/hooks/use_api';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/services/http';

export function usePerson(id: string): UseQueryResult<User> {
  return useApiQuery(peopleRoutes.get, { params: { id } });
}

export function useSaveProfile(): (changes: ProfileChanges) => Promise<void> {
  const edit = useApiMutation(peopleRoutes.editProfile, ['people', 'collections', 'discover']);
  return async (body) => setMe(await edit.mutateAsync({ body }));
}

/** Shows the new state at once, and goes back if the server refuses. */
export function useFollowing(
  person: Pick<User, 'id' | 'followedByMe'>,
): [following: boolean, toggle: () => void] {
  const refresh = useRefresh();
  const change = useMutation({
    scope: { id: `follow ${person.id}` },
    async mutationFn(follow: boolean) {
      await call(follow ? peopleRoutes.follow : peopleRoutes.unfollow, { params: { id: person.id } });
      await refresh('people', 'discover', 'posts', 'stories', 'live');
    },
    onError: announceError,
  });
  const following = change.isPending ? change.variables : person.followedByMe;
  return [following, () => change.mutate(!following)];
}
