import type { Matched } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { useBasketChange } from '@/hooks/listings/use_basket';
import { useNavigate } from '@/hooks/use_navigate';
import { OfferButton } from './offer_button';

/** For what a seller has of one's wants. Taking all fills a basket or, where some are not listed, an offer at the asking prices. */
export function TakeWantedButtons({ match: { id: sellerId, picks, count } }: { match: Matched }): ReactNode {
  const { navigate } = useNavigate();
  const basket = useBasketChange(sellerId);
  const itemIds = picks.map((pick) => pick.itemId);
  const listingIds = picks.flatMap((pick) => pick.listingId ?? []);
  const takeAll = (): void =>
    listingIds.length === picks.length
      ? basket.change({ add: listingIds }, () => navigate('Basket', { sellerId }))
      : navigate('OfferEditor', { userId: sellerId, get: itemIds.join() });
  const howMany = picks.length < count ? `the first ${picks.length}` : `all ${count}`;
  return (
    <>
      <OfferButton ownerId={sellerId} itemIds={itemIds} />
      <Button
        grow
        needsNetwork
        label={`Take ${count === 1 ? 'it' : howMany}`}
        busy={basket.busy}
        onPress={takeAll}
      />
    </>
  );
}

/** For one's own pieces that a collector wants. */
export function OfferWantedButton({ match: { id: userId, picks } }: { match: Matched }): ReactNode {
  const { navigate } = useNavigate();
  const give = picks.map((pick) => pick.itemId).join();
  return <Button grow label="Make an offer" onPress={() => navigate('OfferEditor', { userId, give })} />;
}
