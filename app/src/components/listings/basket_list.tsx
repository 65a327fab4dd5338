import { formatMoney } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import { basketRoutes } from '@vitrine/domain/market/baskets';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Text } from '@/components/ui/text';
import { useApiPages } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';

export function BasketList(): ReactNode {
  const { navigate } = useNavigate();
  return (
    <PagedList
      query={useApiPages(basketRoutes.list, {}, { staleTime: 0 })}
      render={({ seller, count, itemCents, currency }) => (
        <ListRow
          label={`@${seller.handle}`}
          hint={countOf(count, 'piece')}
          leading={<Avatar user={seller} />}
          trailing={<Text weight="bold">{formatMoney(itemCents, currency)}</Text>}
          onPress={() => navigate('Basket', { sellerId: seller.id })}
        />
      )}
      empty={
        <EmptyState
          icon="basket-outline"
          title="No baskets yet"
          message="Add several of a seller’s Buy Now pieces to a basket, and pay once."
        />
      }
    />
  );
}
