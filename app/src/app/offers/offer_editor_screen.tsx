import { amountText } from '@vitrine/domain/core/money';
import { picksOf, type OfferDraft } from '@vitrine/domain/market/offer_draft';
import { termsFor } from '@vitrine/domain/market/offer_wording';
import type { Offer, Picks } from '@vitrine/domain/market/offers';
import { peopleRoutes } from '@vitrine/domain/social/people';
import type { ReactNode } from 'react';
import { OfferEditor } from '@/components/offers/offer_editor';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useOffer } from '@/hooks/offers/use_offers';
import { useApiQuery } from '@/hooks/use_api';
import type { ScreenProps } from '@/types/screen_params';

const oneOfEach = (ids = ''): Picks =>
  [...new Set(ids.split(',').filter(Boolean))].map((itemId) => ({ itemId, quantity: 1 }));

/** The same terms, from the other side. */
function answerTo(offer: Offer): OfferDraft {
  const { get, give, cashCents } = termsFor(offer.toUserId, offer);
  const money = {
    senderPays: cashCents > 0,
    cash: amountText(Math.abs(cashCents)),
    postage: amountText(offer.shippingCents),
  };
  return { get: picksOf(get), give: picksOf(give), ...(cashCents === 0 ? { cash: '' } : money) };
}

export default function OfferEditorScreen({
  params: { userId, get, give, counterTo },
}: ScreenProps<'OfferEditor'>): ReactNode {
  const person = useApiQuery(peopleRoutes.get, { params: { id: userId } });
  const answered = useOffer(counterTo);
  const start = counterTo
    ? answered.data && answerTo(answered.data)
    : { get: oneOfEach(get), give: oneOfEach(give) };
  if (person.data && start) return <OfferEditor to={person.data} start={start} counterTo={counterTo} />;
  return (
    <Screen editor title="Offer">
      <Loaded<unknown> query={person.data ? answered : person}>{() => null}</Loaded>
    </Screen>
  );
}
