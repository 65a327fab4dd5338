import type { Collection } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionFollow, useRecordVisit } from '@/hooks/sharing/use_collection_follows';

/** Showing it counts as a visit, which clears the collection's "new" badge. */
export function FollowCollectionButton({
  collection,
  linkKey,
  brief,
}: {
  collection: Collection;
  linkKey?: string;
  /** Where there is room for one word. */
  brief?: boolean;
}): ReactNode {
  const [following, toggle] = useCollectionFollow(collection, linkKey);
  useRecordVisit(collection, linkKey);
  const label = following ? 'Following' : 'Follow collection';
  return (
    <Button
      compact
      needsNetwork
      disabled={useMe().id === collection.ownerId}
      variant={following ? 'secondary' : 'primary'}
      icon={following ? 'check' : 'plus'}
      label={brief && !following ? 'Follow' : label}
      aria-label={label}
      onPress={toggle}
    />
  );
}
