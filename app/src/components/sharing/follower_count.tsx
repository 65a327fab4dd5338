import type { Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { lineControl } from '@/theme/line_control';

/** For the owner, it opens the list. */
export function FollowerCount({
  collection,
  isOwner,
}: {
  collection: Collection;
  isOwner: boolean;
}): ReactNode {
  const navigation = useNavigate();
  const { id, followerCount } = collection;
  const count = countOf(followerCount, 'follower');
  if (!isOwner || followerCount === 0) return <Text size="small">{count}</Text>;
  return (
    <Tappable label={null} style={lineControl} onPress={() => navigation.push('CollectionFollowers', { id })}>
      <Text size="small" weight="bold" color="accent">
        {count}
      </Text>
    </Tappable>
  );
}
