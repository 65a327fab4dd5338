import type { UseQueryResult } from '@tanstack/react-query';
import { basketRoutes, type Basket } from '@vitrine/domain/market/baskets';
import { announceError } from '@/hooks/feedback';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';

export function useBasket(sellerId: string): UseQueryResult<Basket> {
  return useApiQuery(basketRoutes.get, { params: { id: sellerId } }, { staleTime: 0 });
}

interface BasketChange {
  change(listingIds: { add?: string[]; remove?: string[] }, onDone?: (basket: Basket) => void): void;
  busy: boolean;
}

export function useBasketChange(sellerId: string): BasketChange {
  const { mutateAsync, isPending } = useApiMutation(basketRoutes.change);
  return {
    change: (body, onDone) =>
      void mutateAsync({ params: { id: sellerId }, body }).then(onDone, announceError),
    busy: isPending,
  };
}
