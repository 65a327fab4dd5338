import { leadingPiece, offerStanding, offerSummary } from '@vitrine/domain/market/offer_wording';
import { offerRoutes } from '@vitrine/domain/market/offers';
import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiPages } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';

export function OfferList(): ReactNode {
  const { navigate } = useNavigate();
  const myId = useMe().id;
  return (
    <PagedList
      query={useApiPages(offerRoutes.list, { query: { limit: 20 } }, { staleTime: 0 })}
      render={(offer) => {
        const isSender = offer.fromUserId === myId;
        return (
          <ListRow
            label={offerSummary(myId, offer)}
            labelLines={2}
            hint={`${isSender ? `To @${offer.to.handle}` : `From @${offer.from.handle}`} · ${offerStanding(myId, offer)}`}
            hintColor={offer.status === 'open' && !isSender ? 'danger' : 'muted'}
            leading={<ItemPicture item={leadingPiece(myId, offer)} edge={56} />}
            onPress={() => navigate('Offer', { id: offer.id })}
          />
        );
      }}
      empty={
        <EmptyState
          icon="swap-horizontal"
          title="No offers yet"
          message="Open a piece in a For Sale collection, and offer money, pieces or both."
        />
      }
    />
  );
}
