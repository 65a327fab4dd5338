import { formatMoney } from '@vitrine/domain/core/money';
import { offerStanding, termsFor } from '@vitrine/domain/market/offer_wording';
import type { Offer, OfferStatus } from '@vitrine/domain/market/offers';
import { orderStanding } from '@vitrine/domain/market/order_states';
import type { ReactNode } from 'react';
import { IncompletePieces } from '@/components/offers/incomplete_pieces';
import { OfferAnswers } from '@/components/offers/offer_answers';
import { OfferParcel } from '@/components/offers/offer_parcel';
import { OfferSums } from '@/components/offers/offer_sums';
import { StatusPanel } from '@/components/orders/status_panel';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { useOffer } from '@/hooks/offers/use_offers';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { ReputationLine } from '@/components/reviews/reputation_line';

const WHAT_NEXT: Record<OfferStatus, string> = {
  open: 'Nothing is set aside until it is accepted.',
  accepted: 'Each parcel has an order of its own.',
  declined: 'Either of you can make a new offer.',
  withdrawn: 'Its sender took it back.',
  countered: 'A new offer has taken its place.',
  lapsed: 'It was not answered in time.',
  ended: 'It can no longer be accepted.',
};

function OfferDetail({ offer, myId }: { offer: Offer; myId: string }): ReactNode {
  const { navigate } = useNavigate();
  const { status, currency, shippingCents } = offer;
  const other = myId === offer.fromUserId ? offer.to : offer.from;
  const terms = termsFor(myId, offer);
  return (
    <Scroll>
      <StatusPanel title={offerStanding(myId, offer)} until={status === 'open' && offer.expiresAt}>
        {offer.endReason ?? WHAT_NEXT[status]}
      </StatusPanel>
      <IncompletePieces offer={offer} myId={myId} />
      <Column gap="none">
        <ListRow
          label={`@${other.handle}`}
          hint={other === offer.to ? 'You made them this offer' : 'They made you this offer'}
          leading={<Avatar user={other} />}
          onPress={() => navigate('User', { id: other.id })}
        />
        <ReputationLine userId={other.id} />
        {offer.orders.map((order) => (
          <ListRow
            key={order.id}
            icon={order.buyerId === myId ? 'package-down' : 'package-up'}
            label={`The parcel you ${order.buyerId === myId ? 'get' : 'send'}`}
            hint={orderStanding(order)}
            onPress={() => navigate('Order', { id: order.id })}
          />
        ))}
      </Column>
      <OfferParcel side="get" pieces={terms.get} currency={currency} />
      <OfferParcel side="give" pieces={terms.give} currency={currency} />
      <Column gap="none">
        {terms.cashCents !== 0 && (
          <>
            <FactRow
              label={`Money from ${terms.cashCents > 0 ? 'you' : 'them'}`}
              value={formatMoney(Math.abs(terms.cashCents), currency)}
            />
            <FactRow label="Postage, once" value={formatMoney(shippingCents, currency)} />
          </>
        )}
        <OfferSums {...terms} shippingCents={shippingCents} currency={currency} />
      </Column>
    </Scroll>
  );
}

export default function OfferScreen({ params }: ScreenProps<'Offer'>): ReactNode {
  const navigation = useNavigate();
  const myId = useMe().id;
  const query = useOffer(params.id);

  function nextAction(offer: Offer): ReactNode {
    const { counterId } = offer;
    if (offer.status === 'open')
      return <OfferAnswers key={offer.id} offer={offer} isSender={myId === offer.fromUserId} />;
    if (counterId)
      return <Button grow label="See the counter" onPress={() => navigation.setParams({ id: counterId })} />;
    const due = offer.orders.find(
      (order) => order.buyerId === myId && order.status === 'awaiting_payment' && !order.buyerReady,
    );
    return (
      due && (
        <Button
          grow
          needsNetwork
          label={due.totalCents > 0 ? 'Give your address and pay' : 'Give your address'}
          onPress={() => navigation.navigate('OrderCheckout', { id: due.id })}
        />
      )
    );
  }

  return (
    <Screen title="Offer" footer={query.data && nextAction(query.data)}>
      <Loaded query={query}>{(offer) => <OfferDetail offer={offer} myId={myId} />}</Loaded>
    </Screen>
  );
}
