import { MAX_PARCEL_LINES } from '@vitrine/domain/market/market_rules';
import { withQuantity } from '@vitrine/domain/market/offer_draft';
import { offerRoutes, type OfferSide, type Picks } from '@vitrine/domain/market/offers';
import { useState, type ReactNode } from 'react';
import { PickRow, SearchedList } from '@/components/listings/picking';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Screen } from '@/components/ui/layout/screen';
import { announce } from '@/hooks/feedback';
import { useApiPages } from '@/hooks/use_api';
import { useBackButton } from '@/hooks/use_back_button';
import { useDebounced } from '@/hooks/use_debounced';
import { useCurrency } from '@/hooks/use_server_info';
import { askingText, WantedBadge } from './offer_parcel';

interface Props {
  userId: string;
  side: OfferSide;
  picks: Picks;
  onChange(picks: Picks): void;
  onDone(): void;
}

export function PiecePicker({ userId, side, picks, onChange, onDone }: Props): ReactNode {
  const currency = useCurrency();
  const [typed, setTyped] = useState('');
  const input = { params: { id: userId }, query: { side, q: useDebounced(typed.trim()) } };
  const pieces = useApiPages(offerRoutes.pieces, input, { keepPrevious: true, staleTime: 0 });
  useBackButton(onDone);
  const isPicked = (itemId: string): boolean => picks.some((pick) => pick.itemId === itemId);

  function toggle(itemId: string): void {
    const next = withQuantity(picks, itemId, isPicked(itemId) ? 0 : 1);
    if (next.length > MAX_PARCEL_LINES) announce(`A parcel holds at most ${MAX_PARCEL_LINES} items.`);
    else onChange(next);
  }

  return (
    <Screen
      title={side === 'get' ? 'Their pieces for sale' : 'Your pieces for sale'}
      onBack={onDone}
      footer={
        <Button grow label={picks.length > 0 ? `Done, ${picks.length} picked` : 'Done'} onPress={onDone} />
      }
    >
      <SearchedList
        query={pieces}
        typed={typed}
        onType={setTyped}
        render={(piece) => (
          <PickRow
            piece={piece}
            price={askingText(piece, currency)}
            badge={<WantedBadge piece={piece} side={side} />}
            picked={isPicked(piece.itemId)}
            onPress={() => toggle(piece.itemId)}
          />
        )}
        empty={
          <EmptyState
            icon="tag-outline"
            title="Nothing for sale"
            message={
              side === 'get'
                ? 'They have no pieces in a For Sale collection.'
                : 'Move the pieces that you would part with to a For Sale collection.'
            }
          />
        }
      />
    </Screen>
  );
}
