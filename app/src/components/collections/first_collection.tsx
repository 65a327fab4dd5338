import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';

/** Shows only to someone who has no collection yet. */
export function FirstCollection(): ReactNode {
  const navigation = useNavigate();
  const { data: collections } = useCollectionsOf(useMe().id);
  return (
    collections?.length === 0 && (
      <Button
        needsNetwork
        icon="plus"
        label="Start a collection"
        onPress={() => navigation.navigate('CollectionEditor', {})}
      />
    )
  );
}
