import type { Listing } from '@vitrine/domain/market/listings';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useBasketChange } from '@/hooks/listings/use_basket';
import { useNavigate } from '@/hooks/use_navigate';

export function BasketButton({ listing: { id, sellerId, inBasket } }: { listing: Listing }): ReactNode {
  const { navigate } = useNavigate();
  const { change, busy } = useBasketChange(sellerId);
  const open = (): void => navigate('Basket', { sellerId });
  return inBasket ? (
    <Button variant="secondary" icon="basket-check" label="View basket" onPress={open} />
  ) : (
    <Button
      needsNetwork
      variant="secondary"
      icon="basket-plus-outline"
      label="Add to basket"
      busy={busy}
      onPress={() => change({ add: [id] }, open)}
    />
  );
}
