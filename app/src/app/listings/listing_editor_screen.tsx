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
  const sourceId = params.id ?? params.again;
  const listing = useListing(sourceId);
  const item = useItem(sourceId ? listing.data?.itemId : params.itemId);
  const title = params.id ? 'Edit listing' : 'New listing';
  const awaited = sourceId && !listing.data ? listing : item;
  return (
    <SellerGate title={title}>
      {item.data ? (
        <TermsEditor
          title={title}
          item={item.data}
          listing={params.id ? listing.data : undefined}
          terms={listing.data}
        />
      ) : (
        <Screen editor title={title}>
          {sourceId || params.itemId ? (
            <Loaded<unknown> query={awaited}>{() => null}</Loaded>
          ) : (
            <ItemPicker onPick={(itemId) => navigation.setParams({ itemId })} />
          )}
        </Screen>
      )}
    </SellerGate>
  );
}
