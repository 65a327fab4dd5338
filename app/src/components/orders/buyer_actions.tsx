import { inGoodStanding } from '@vitrine/domain/core/accounts';
import { allowsStep, canBeReceived } from '@vitrine/domain/market/order_states';
import { orderRoutes, Problem, type Order } from '@vitrine/domain/market/orders';
import { useState, type ReactNode } from 'react';
import { CollectionSelect } from '@/components/collections/collection_select';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { TextField } from '@/components/ui/forms/text_field';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { messageOf } from '@/utils/request_error';
import { localDay } from '@/utils/local_day';
import { CancelOverdue } from './cancel_buttons';

function OpenProblem({ order: { id } }: { order: Order }): ReactNode {
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const [problem, setProblem] = useState<string>();
  const dispute = useMarketMutation(orderRoutes.dispute);
  function submit(): void {
    const { data: body, error } = Problem.safeParse({ reason });
    setProblem(error?.issues[0]?.message);
    if (body) dispute.mutate({ params: { id }, body }, { onError: (error) => setProblem(messageOf(error)) });
  }
  return (
    <>
      <Button needsNetwork variant="secondary" label="Open a problem" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Open a problem" onClose={() => setOpen(false)}>
        <Column>
          <TextField
            multiline
            label="What went wrong?"
            hint="The seller and a moderator read this. The payout waits until it is settled."
            value={reason}
            onChangeText={setReason}
            error={problem}
          />
          <Button needsNetwork label="Send to a moderator" busy={dispute.isPending} onPress={submit} />
        </Column>
      </Sheet>
    </>
  );
}

function AddPurchase({ order: { id, addedItemId, lines, paidAt } }: { order: Order }): ReactNode {
  const navigation = useNavigate();
  const [collectionId, setCollectionId] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const add = useMarketMutation(orderRoutes.addToCollection);
  const toAdd = lines.filter((line) => line.refundCents === null && !line.addedItemId).length;
  if (addedItemId && toAdd === 0)
    return (
      <Button
        variant="secondary"
        label="See it in my collection"
        onPress={() => navigation.navigate('Item', { id: addedItemId })}
      />
    );
  function submit(): void {
    setProblem(collectionId ? undefined : 'Choose a collection.');
    if (!collectionId) return;
    add.mutate(
      { params: { id }, body: { collectionId, acquiredOn: paidAt ? localDay(paidAt) : undefined } },
      {
        onSuccess: () => announceSaved('Added. Only you see what you paid.'),
        onError: (error) => setProblem(messageOf(error)),
      },
    );
  }
  return (
    <>
      <CollectionSelect value={collectionId} onChange={(id) => setCollectionId(id)} error={problem} />
      <Button
        needsNetwork
        icon="plus"
        label={toAdd > 1 ? `Add all ${toAdd} to my collection` : 'Add to my collection'}
        busy={add.isPending}
        onPress={submit}
      />
    </>
  );
}

export function BuyerActions({ order }: { order: Order }): ReactNode {
  const navigation = useNavigate();
  const me = useMe();
  const { id, status } = order;
  const receive = useMarketMutation(orderRoutes.receive);
  async function askToReceive(): Promise<void> {
    const message = 'The seller is paid, and you can no longer open a problem.';
    if (await confirm({ title: 'Did it arrive as described?', message, action: 'Yes, received' }))
      receive.mutate({ params: { id } }, { onError: announceError });
  }
  return (
    <Column>
      {allowsStep(status, 'pay') && !order.buyerReady && (
        <Button
          needsNetwork
          icon="cart"
          label={order.totalCents > 0 ? 'Pay now' : 'Give your address'}
          onPress={() => navigation.navigate('OrderCheckout', { id })}
        />
      )}
      {order.shipBy && !order.partnerId && <CancelOverdue order={order} shipBy={order.shipBy} />}
      {canBeReceived(order) && (
        <Button
          needsNetwork
          icon="check"
          label="Mark as received"
          busy={receive.isPending}
          onPress={askToReceive}
        />
      )}
      {allowsStep(status, 'dispute') && <OpenProblem order={order} />}
      {status === 'delivered' && inGoodStanding(me) && <AddPurchase order={order} />}
    </Column>
  );
}
