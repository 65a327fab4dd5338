import type { UserSummary } from '@vitrine/domain/core/accounts';
import { keysOf } from '@vitrine/domain/core/records';
import { picksOf, readDraft, withQuantity, type OfferDraft } from '@vitrine/domain/market/offer_draft';
import { offerRoutes, type OfferPiece, type OfferSide } from '@vitrine/domain/market/offers';
import { useState, type ReactNode } from 'react';
import { FieldPair, share } from '@/components/collections/adding/field_pair';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { ErrorText } from '@/components/ui/forms/field';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { TextField } from '@/components/ui/forms/text_field';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useApiQuery } from '@/hooks/use_api';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { useCurrency } from '@/hooks/use_server_info';
import { messageOf } from '@/utils/request_error';
import { OfferParcel } from './offer_parcel';
import { OfferSums } from './offer_sums';
import { PiecePicker } from './piece_picker';
import { ReputationLine } from '@/components/reviews/reputation_line';

const SIDES = { get: 'Add from their For Sale collections', give: 'Add from your For Sale collections' };
const PAYERS = [
  { value: true, label: 'I pay' },
  { value: false, label: 'They pay' },
];

interface Props {
  to: UserSummary;
  start: OfferDraft;
  /** The offer that this one answers. */
  counterTo?: string;
}

export function OfferEditor({ to, start, counterTo }: Props): ReactNode {
  const navigation = useNavigate();
  const currency = useCurrency();
  const [edited, setEdited] = useState<OfferDraft>();
  const [picking, setPicking] = useState<OfferSide>();
  const [attempt, setAttempt] = useState<{ refusal?: string }>();
  const draft = edited ?? start;
  const picks = { toUserId: to.id, get: draft.get, give: draft.give };
  const quote = useApiQuery(offerRoutes.quote, { body: picks }, { keepPrevious: true, staleTime: 0 });
  const send = useMarketMutation(offerRoutes.send);
  const counter = useMarketMutation(offerRoutes.counter);
  const markSaved = useLeaveGuard(edited !== undefined);
  const terms = quote.data && readDraft(draft, quote.data, currency);
  const problems = attempt && terms?.problems;

  function change(changes: Partial<OfferDraft>): void {
    setEdited({ ...draft, ...changes });
    setAttempt(undefined);
  }

  async function submit(): Promise<void> {
    setAttempt({});
    if (!terms || Object.keys(terms.problems).length > 0) return;
    const { cashCents, shippingCents } = terms;
    const body = { get: picksOf(terms.get), give: picksOf(terms.give), cashCents, shippingCents };
    try {
      const { id } = await (counterTo
        ? counter.mutateAsync({ params: { id: counterTo }, body })
        : send.mutateAsync({ body: { ...body, toUserId: to.id } }));
      markSaved();
      navigation.popTo('Offer', { id });
    } catch (error) {
      setAttempt({ refusal: messageOf(error) });
      void quote.refetch();
    }
  }

  function controlsFor(side: OfferSide, { itemId, title, quantity }: OfferPiece): ReactNode {
    const available = quote.data?.[side].pieces.find((piece) => piece.itemId === itemId)?.quantity ?? 0;
    const setTo = (count: number): void => change({ [side]: withQuantity(draft[side], itemId, count) });
    return (
      <>
        {quantity < available && (
          <IconButton
            repeatable
            icon="plus"
            label={`One more ${title}`}
            onPress={() => setTo(quantity + 1)}
          />
        )}
        <IconButton
          repeatable={quantity > 1}
          icon={quantity > 1 ? 'minus' : 'close'}
          label={`${quantity > 1 ? 'One fewer' : 'Remove'} ${title}`}
          onPress={() => setTo(quantity - 1)}
        />
      </>
    );
  }

  if (picking)
    return (
      <PiecePicker
        userId={to.id}
        side={picking}
        picks={draft[picking]}
        onChange={(picks) => change({ [picking]: picks })}
        onDone={() => setPicking(undefined)}
      />
    );

  const footer = terms && (
    <Column grow gap="sm">
      <ErrorText message={attempt?.refusal ?? Object.values(problems ?? {})[0]} />
      <Button
        needsNetwork
        label={counterTo ? 'Send counter' : 'Send offer'}
        disabled={quote.isPlaceholderData}
        busy={send.isPending || counter.isPending}
        onPress={submit}
      />
    </Column>
  );
  return (
    <Screen editor title={`${counterTo ? 'Counter' : 'Offer'} to @${to.handle}`} footer={footer}>
      <Loaded query={{ ...quote, data: terms }}>
        {(terms) => (
          <Scroll>
            <ReputationLine userId={to.id} />
            {keysOf(SIDES).map((side) => (
              <Column key={side} gap="sm">
                <OfferParcel
                  side={side}
                  pieces={terms[side]}
                  currency={currency}
                  controls={(piece) => controlsFor(side, piece)}
                />
                {!quote.isPlaceholderData && terms[side].length < draft[side].length && (
                  <Text size="small" color="danger">
                    What is no longer for sale has been left out.
                  </Text>
                )}
                <Button
                  variant="secondary"
                  icon="plus"
                  label={SIDES[side]}
                  onPress={() => setPicking(side)}
                />
              </Column>
            ))}
            {terms.get.length > 0 && terms.give.length > 0 && (
              <ChipChoice
                labelHidden
                label="Who pays"
                choices={PAYERS}
                value={terms.senderPays}
                onChange={(senderPays) => change({ senderPays })}
              />
            )}
            <FieldPair>
              <TextField
                {...selectOnFocus}
                label={terms.senderPays ? 'Money you offer' : 'Money you ask'}
                inputMode="decimal"
                placeholder="None"
                style={share.one}
                value={terms.cash}
                onChangeText={(cash) => change({ cash, senderPays: terms.senderPays })}
                error={problems?.cashCents}
              />
              {terms.cashCents !== 0 && (
                <TextField
                  {...selectOnFocus}
                  label="Postage, once"
                  inputMode="decimal"
                  style={share.one}
                  value={terms.postage}
                  onChangeText={(postage) => change({ postage })}
                  error={problems?.shippingCents}
                />
              )}
            </FieldPair>
            <OfferSums {...terms} currency={currency} condition=" if they accept" />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
