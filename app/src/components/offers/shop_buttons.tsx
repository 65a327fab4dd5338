import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import { OfferButton } from './offer_button';

/** A visitor's two ways to get several pieces of a For Sale collection. */
export function ShopButtons({ ownerId }: { ownerId: string }): ReactNode {
  const { navigate } = useNavigate();
  if (useMe().id === ownerId) return null;
  return (
    <Row gap="md">
      <OfferButton grow compact ownerId={ownerId} />
      <Button
        grow
        compact
        variant="secondary"
        label="Fill a basket"
        onPress={() => navigate('Basket', { sellerId: ownerId, show: 'more' })}
      />
    </Row>
  );
}
