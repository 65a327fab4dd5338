import { orderRoutes, type Order } from '@vitrine/domain/market/orders';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMarketMutation } from '@/hooks/listings/use_listings';

const ASK_AGAIN_MS = 3000;

interface PaymentCheck {
  /** Money may have moved, and nobody can yet say. Paying again must not be offered. */
  confirming: boolean;
  checking: boolean;
  check(): void;
}

/** Asks how an order's payment stands, and keeps asking until the processor answers. */
export function usePaymentCheck(opened: Order | undefined): PaymentCheck {
  const { mutate, isPending } = useMarketMutation(orderRoutes.refresh);
  const [last, setLast] = useState<{ id: string; unsure: boolean }>();
  const confirming = (last?.id === opened?.id ? last?.unsure : opened?.confirmingPayment) ?? false;

  function check(): void {
    if (!opened) return;
    const { id } = opened;
    mutate(
      { params: { id } },
      { onSettled: (order) => setLast({ id, unsure: order?.confirmingPayment ?? true }) },
    );
  }

  const checkAgain = useEffectEvent(check);
  useEffect(() => {
    if (!confirming) return;
    const timer = setTimeout(() => checkAgain(), ASK_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [confirming, last]);
  return { confirming, checking: isPending, check };
}
