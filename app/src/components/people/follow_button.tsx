import type { User } from '@vitrine/domain/social/people';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useFollowing } from '@/hooks/people/use_people';

interface Props {
  person: Pick<User, 'id' | 'followedByMe'>;
  compact?: boolean;
  grow?: boolean;
}

export function FollowButton({ person, ...look }: Props): ReactNode {
  const [following, toggle] = useFollowing(person);
  return (
    <Button
      needsNetwork
      variant={following ? 'secondary' : 'primary'}
      label={following ? 'Following' : 'Follow'}
      onPress={toggle}
      {...look}
    />
  );
}
