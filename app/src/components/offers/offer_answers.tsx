import { DEAL_HOURS } from '@vitrine/domain/market/offer_rules';
import { offerSummary } from '@vitrine/domain/market/offer_wording';
import { offerRoutes, type Offer } from '@vitrine/domain/market/offers';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useRefresh } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { messageOf, RequestError } from '@/utils/request_error';

/** What can be done with an open offer. */
export function OfferAnswers({ offer, isSender }: { offer: Offer; isSender: boolean }): ReactNode {
  const { navigate } = useNavigate();
  const refresh = useRefresh();
  const accept = useMarketMutation(offerRoutes.accept);
  const turnDown = useMarketMutation(isSender ? offerRoutes.withdraw : offerRoutes.decline);
  const [refusal, setRefusal] = useState<Error>();
  const input = { params: { id: offer.id } };

  function onError(error: Error): void {
    setRefusal(error);
    void refresh('offers');
  }

  async function askToAccept(): Promise<void> {
    const message = `${offerSummary(offer.toUserId, offer)}. The pieces are set aside, and the two of you have ${DEAL_HOURS} hours to complete the deal.`;
    if (await confirm({ title: 'Accept this offer?', message, action: 'Yes, accept' }))
      accept.mutate(input, { onError });
  }

  const needsPayouts = refusal instanceof RequestError && refusal.body.code === 'payouts_required';
  return (
    <Column grow gap="sm">
      <ErrorText message={refusal && messageOf(refusal)} />
      {needsPayouts && (
        <Button variant="secondary" label="Set up payouts" onPress={() => navigate('Payouts')} />
      )}
      <Row wrap>
        <Button
          grow
          compact={!isSender}
          needsNetwork
          variant="secondary"
          label={isSender ? 'Withdraw' : 'Decline'}
          busy={turnDown.isPending}
          onPress={() => turnDown.mutate(input, { onError })}
        />
        {!isSender && (
          <>
            <Button
              grow
              compact
              variant="secondary"
              label="Counter"
              onPress={() => navigate('OfferEditor', { userId: offer.fromUserId, counterTo: offer.id })}
            />
            <Button grow compact needsNetwork label="Accept" busy={accept.isPending} onPress={askToAccept} />
          </>
        )}
      </Row>
    </Column>
  );
}
