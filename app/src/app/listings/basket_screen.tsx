import { formatMoney } from '@vitrine/domain/core/money';
import { basketRoutes, type Basket } from '@vitrine/domain/market/baskets';
import { presentPrice } from '@vitrine/domain/market/market_rules';
import { orderRoutes } from '@vitrine/domain/market/orders';
import { useState, type ReactNode } from 'react';
import { BasketContents } from '@/components/listings/basket_contents';
import { PickRow, SearchedList } from '@/components/listings/picking';
import { OfferButton } from '@/components/offers/offer_button';
import { Button } from '@/components/ui/controls/button';
import { Segments } from '@/components/ui/controls/segments';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { ErrorText } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { useBasket, useBasketChange } from '@/hooks/listings/use_basket';
import { useListings, useMarketMutation } from '@/hooks/listings/use_listings';
import { useRefreshOnFocus } from '@/hooks/use_refresh_on_focus';
import { useDebounced } from '@/hooks/use_debounced';
import { useNavigate } from '@/hooks/use_navigate';
import { narrow } from '@/theme/theme';
import type { ScreenProps } from '@/types/screen_params';
import { messageOf } from '@/utils/request_error';

function SellersPieces({ basket }: { basket: Basket }): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const { change } = useBasketChange(basket.id);
  return (
    <SearchedList
      query={useListings({ sellerId: basket.id, type: 'buy_now', q }, true)}
      typed={typed}
      onType={setTyped}
      render={(listing) => (
        <PickRow
          piece={listing}
          price={formatMoney(presentPrice(listing), listing.currency)}
          picked={listing.inBasket}
          onPress={() => change({ [listing.inBasket ? 'remove' : 'add']: [listing.id] })}
        />
      )}
      empty={
        <EmptyState
          icon="tag-outline"
          title="Nothing listed"
          message="This seller has no Buy Now listings just now. An offer can name any piece in their For Sale collections."
        >
          <OfferButton ownerId={basket.id} />
        </EmptyState>
      }
    />
  );
}

const SHOWN = [basketRoutes.get];

export default function BasketScreen({ params: { sellerId, show } }: ScreenProps<'Basket'>): ReactNode {
  const { navigate } = useNavigate();
  const query = useBasket(sellerId);
  const checkout = useMarketMutation(orderRoutes.checkout);
  const [picking, setPicking] = useState(show === 'more');
  useRefreshOnFocus(SHOWN);

  const checkOut = ({ listings }: Basket): void =>
    checkout.mutate(
      { body: { listingIds: listings.map((listing) => listing.id) } },
      {
        onSuccess: ({ id }) => navigate('OrderCheckout', { id }),
        onError() {
          setPicking(false);
          void query.refetch();
        },
      },
    );

  const { data } = query;
  const footer = data && data.count > 0 && (
    <Column grow gap="sm">
      <ErrorText message={checkout.error ? messageOf(checkout.error) : undefined} />
      <Button
        needsNetwork
        icon="cart"
        label={`Check out ${data.count} for ${formatMoney(data.totalCents, data.currency)}`}
        busy={checkout.isPending}
        onPress={() => checkOut(data)}
      />
    </Column>
  );
  return (
    <Screen title={data ? `Basket with @${data.seller.handle}` : 'Basket'} footer={footer}>
      <Column style={narrow}>
        <Segments
          choices={[
            { value: false, label: 'In the basket' },
            { value: true, label: 'Add more' },
          ]}
          value={picking}
          onChange={setPicking}
        />
      </Column>
      <Loaded query={query}>
        {(basket) =>
          picking ? (
            <SellersPieces basket={basket} />
          ) : basket.count + basket.gone.length > 0 ? (
            <Scroll>
              <BasketContents basket={basket} />
            </Scroll>
          ) : (
            <EmptyState
              icon="basket-outline"
              title="This basket is empty"
              message="Pieces from one seller share a payment and a parcel."
            >
              <Button label="Pick pieces" onPress={() => setPicking(true)} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
