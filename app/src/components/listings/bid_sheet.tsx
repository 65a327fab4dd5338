import { listingRoutes, type Listing } from '@vitrine/domain/market/listings';
import { amountText, formatMoney, parseAmount } from '@vitrine/domain/core/money';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { Sheet } from '@/components/ui/overlays/sheet';
import { TextField } from '@/components/ui/forms/text_field';
import { announceSaved } from '@/hooks/feedback';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useRefresh } from '@/hooks/use_api';
import { messageOf } from '@/utils/request_error';
import { Countdown } from './countdown';
import { STEEP_BID_FACTOR } from '@vitrine/domain/market/market_rules';
import { confirm } from '@/hooks/use_confirm';

export function BidSheet({ listing, onClose }: { listing: Listing; onClose(): void }): ReactNode {
  const { id, minimumBidCents, shippingCents, currency, endsAt } = listing;
  // It never follows other bids by itself: nobody should bid a sum that changed under their thumb.
  const [typed, setTyped] = useState(amountText(minimumBidCents));
  const [problem, setProblem] = useState<string>();
  const bid = useMarketMutation(listingRoutes.bid);
  const refresh = useRefresh();
  const amount = parseAmount(typed, currency);
  const money = (cents: number): string => formatMoney(cents, currency);
  const total =
    'cents' in amount ? ` With shipping you would pay ${money(amount.cents + shippingCents)}.` : '';

  function isMeant(cents: number): boolean | Promise<boolean> {
    if (cents <= STEEP_BID_FACTOR * (minimumBidCents ?? 0)) return true;
    return confirm({
      title: `Really bid ${money(cents)}?`,
      message: `That is more than ${STEEP_BID_FACTOR} times the minimum of ${money(minimumBidCents ?? 0)}. If you win, you pay all of it, and a bid cannot be taken back.`,
      action: `Yes, bid ${money(cents)}`,
      cancel: 'Change it',
    });
  }

  async function submit(): Promise<void> {
    if ('problem' in amount) return setProblem(amount.problem);
    if (bid.isPending || !(await isMeant(amount.cents))) return;
    bid.mutate(
      { params: { id }, body: { amountCents: amount.cents } },
      {
        onSuccess({ amountCents }) {
          announceSaved(`You bid ${money(amountCents)}.`);
          onClose();
        },
        onError(error) {
          setProblem(messageOf(error));
          void refresh(listingRoutes.get);
        },
      },
    );
  }

  return (
    <Sheet open title="Place a bid" onClose={onClose}>
      <Column>
        {/* On a small phone, the sheet covers the listing's own countdown. */}
        {endsAt && <Countdown until={endsAt} />}
        <TextField
          large
          label="Your bid"
          inputMode="decimal"
          {...selectOnFocus}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(undefined);
          }}
          hint={`Minimum ${money(minimumBidCents ?? 0)}.${total} A bid cannot be taken back.`}
          error={problem}
        />
        <Button
          needsNetwork
          icon="gavel"
          label={'cents' in amount ? `Bid ${money(amount.cents)}` : 'Bid'}
          busy={bid.isPending}
          onPress={submit}
        />
      </Column>
    </Sheet>
  );
}
