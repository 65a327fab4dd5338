import type { ReactNode } from 'react';
import { ItemPicker } from '@/components/listings/item_picker';
import { TermsEditor } from '@/components/listings/terms_editor';
import { SellerGate } from '@/components/payouts/seller_gate';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useItem } from '@/hooks/collections/use_collections';
import { useListing } from '@/hooks/listings/use_listings';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function ListingEditorScreen({ params }: ScreenProps<'ListingEditor'>): ReactNode {
  const navigation = useNavigate();
  const listing = useListing(params.id);
  const item = useItem(params.id ? listing.data?.itemId : params.itemId);
  const title = params.id ? 'Edit listing' : 'New listing';
  const awaited = params.id && !listing.data ? listing : item;
  return (
    <SellerGate title={title}>
      {item.data ? (
        <TermsEditor title={title} item={item.data} listing={listing.data} />
      ) : (
        <Screen editor title={title}>
          {params.id || params.itemId ? (
            <Loaded<unknown> query={awaited}>{() => null}</Loaded>
          ) : (
            <ItemPicker onPick={(itemId) => navigation.setParams({ itemId })} />
          )}
        </Screen>
      )}
    </SellerGate>
  );
}
