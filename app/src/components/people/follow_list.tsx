import type { FollowSide } from '@vitrine/domain/social/people';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useMe } from '@/hooks/accounts/use_session';
import { useFollowList } from '@/hooks/people/use_people';
import { PersonRow } from './person_row';

const WHEN_EMPTY = {
  followers: {
    title: 'No followers yet',
    mine: 'Share your profile or a collection, so that people can find you.',
    theirs: 'Follow this collector to be the first.',
  },
  following: {
    title: 'Following nobody yet',
    mine: 'Discover suggests collectors who keep what you like.',
    theirs: 'Whoever this collector follows will show here.',
  },
};

export function FollowList({ userId, side }: { userId: string; side: FollowSide }): ReactNode {
  const { title, mine, theirs } = WHEN_EMPTY[side];
  return (
    <PagedList
      query={useFollowList(userId, side)}
      render={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={title}
          message={useMe().id === userId ? mine : theirs}
        />
      }
    />
  );
}
