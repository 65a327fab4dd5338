import type { UseQueryResult } from '@tanstack/react-query';
import { orderRoutes, type Address, type NewOrder, type Order } from '@vitrine/domain/market/orders';
import { useEffect, useEffectEvent, useState } from 'react';
import { useActivity } from '@/hooks/activity/use_activity';
import { MARKET_AREAS } from '@/hooks/listings/use_listings';
import { useApiQuery, useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';

export function useOrder(id: string | undefined): UseQueryResult<Order> {
  return useApiQuery(orderRoutes.get, id ? { params: { id } } : null, { staleTime: 0 });
}

/** Where the latest purchase went. */
export function useLastAddress(): Address | undefined {
  return useActivity('purchases').data?.flatMap((entry) => ('shipTo' in entry && entry.shipTo) || [])[0];
}

/** What to ask for, to get this order or another like it. */
export function wantedIn({ offerId, lines }: Order): NewOrder {
  return offerId ? { offerId } : { listingIds: lines.flatMap((line) => line.listingId ?? []) };
}

interface OpenCheckout {
  data: Order | undefined;
  /** As the server first answered. */
  opened: Order | undefined;
  error: Error | null;
  isPaused: false;
  /** Opens the checkout again, after a failure or once it has run out. */
  refetch(): void;
}

/** Takes the Buy Now lock for as long as the caller is on screen. */
export function useCheckout(wanted: NewOrder): OpenCheckout {
  const refresh = useRefresh();
  const [opened, setOpened] = useState<{ order?: Order; error?: Error }>({});
  const [tries, setTries] = useState(0);
  const order = useOrder(opened.order?.id).data ?? opened.order;

  const release = useEffectEvent(async (opening: Promise<Order>) => {
    const known = order;
    const first = await opening;
    const { id, listingType, status } = known?.id === first.id ? known : first;
    if (listingType === 'buy_now' && status === 'awaiting_payment')
      await call(orderRoutes.cancel, { params: { id } });
    await refresh(...MARKET_AREAS);
  });
  const open = useEffectEvent(() => call(orderRoutes.checkout, { body: order ? wantedIn(order) : wanted }));
  useEffect(() => {
    const opening = open();
    opening.then(
      (order) => setOpened({ order }),
      (error: Error) => setOpened({ error }),
    );
    // If this fails, the lock runs out by itself.
    return () => void release(opening).catch(() => undefined);
  }, [tries]);

  return {
    data: order,
    opened: opened.order,
    error: opened.error ?? null,
    isPaused: false,
    refetch: () => setTries(tries + 1),
  };
}
