import type { ReactNode } from 'react';
import { useItemPage } from '@/components/collections/item/use_item_page';
import { Screen } from '@/components/ui/layout/screen';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function ItemScreen({ params: { id, key, as } }: ScreenProps<'Item'>): ReactNode {
  const navigation = useNavigate();
  const { item, collection, actions, body } = useItemPage(id, { key, as }, (next) =>
    navigation.setParams({ id: next }),
  );
  return (
    <Screen
      title={as ? 'As visitors see it' : (collection?.name ?? 'Item')}
      pageTitle={item?.title}
      actions={actions}
    >
      {body}
    </Screen>
  );
}
