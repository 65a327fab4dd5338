import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useNavigate } from '@/hooks/use_navigate';

interface Props {
  ownerId: string;
  /** What the offer starts with. */
  itemIds?: string[];
  compact?: boolean;
  grow?: boolean;
}

export function OfferButton({ ownerId, itemIds, ...look }: Props): ReactNode {
  const { navigate } = useNavigate();
  return (
    <Button
      {...look}
      variant="secondary"
      label="Make an offer"
      onPress={() => navigate('OfferEditor', { userId: ownerId, get: itemIds?.join() })}
    />
  );
}
