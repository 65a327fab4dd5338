import { formatMoney } from '@vitrine/domain/core/money';
import { cancellingMeans } from '@vitrine/domain/market/order_wording';
import { orderRoutes, type Order } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { announceError } from '@/hooks/feedback';
import { useSecondsLeft } from '@/hooks/listings/server_clock';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { confirm, type Question } from '@/hooks/use_confirm';

function CancelButton({
  order,
  label,
  question,
}: {
  order: Order;
  label: string;
  question?: Question;
}): ReactNode {
  const { mutate, isPending } = useMarketMutation(orderRoutes.cancel);
  async function cancel(): Promise<void> {
    if (!question || (await confirm({ ...question, danger: true })))
      mutate({ params: { id: order.id } }, { onError: announceError });
  }
  return <Button needsNetwork variant="danger" label={label} busy={isPending} onPress={cancel} />;
}

/** A buyer leaves a checkout, and either side calls off an accepted offer. A won auction is binding. */
export function CancelUnpaid({ order, isSeller }: { order: Order; isSeller: boolean }): ReactNode {
  if (order.listingType === 'buy_now' && !isSeller)
    return <CancelButton order={order} label="Cancel checkout" />;
  const question = {
    title: 'Call off this deal?',
    message: 'Its pieces are free again, and any money paid goes back.',
    action: 'Call it off',
    cancel: 'Keep the deal',
  };
  return order.offerId && <CancelButton order={order} label="Call off the deal" question={question} />;
}

export function CancelSale({ order }: { order: Order }): ReactNode {
  const [deal, label, action] = order.partnerId
    ? ['trade', 'Cancel the trade', 'Call it off']
    : ['sale', 'Cancel and refund', 'Refund'];
  const question = {
    title: `Cancel this ${deal}?`,
    message: cancellingMeans(order),
    action,
    cancel: `Keep the ${deal}`,
  };
  return <CancelButton order={order} label={label} question={question} />;
}

export function CancelOverdue({ order, shipBy }: { order: Order; shipBy: string }): ReactNode {
  const question = {
    title: 'Cancel this order?',
    message: `It has not been shipped in time. You get ${formatMoney(order.totalCents - order.refundedCents, order.currency)} back.`,
    action: 'Get my refund',
    cancel: 'Keep waiting',
  };
  return (
    useSecondsLeft(shipBy) === 0 && (
      <CancelButton order={order} label="Cancel for a refund" question={question} />
    )
  );
}
