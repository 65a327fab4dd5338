import type { Collection } from '@vitrine/domain/collections/collections';
import { SORTS } from '@vitrine/domain/collections/sorts';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import type { Step } from '@/hooks/collections/binder/use_rearranging';
import { OrderFields, type Order } from './order_fields';

interface Props {
  collection: Collection;
  onChoose(step: Step): void;
  onClose(): void;
}

export function ArrangeAllSheet({ collection, onChoose, onClose }: Props): ReactNode {
  const [order, setOrder] = useState<Order>({ sort: 'number', sortOrder: 'asc' });
  const { pocketCount, itemCount, visibility } = collection;
  return (
    <Sheet open title="Arrange all" onClose={onClose}>
      <OrderFields
        label="Arrange by"
        offers={(sort) => sort !== 'pocket'}
        value={order}
        onChange={setOrder}
      />
      {SORTS[order.sort].ownerOnly && visibility !== 'private' && (
        <Text size="small" color="muted">
          Visitors will see this order, but no amounts.
        </Text>
      )}
      <Button
        needsNetwork
        label={`Arrange ${countOf(itemCount, 'item')}`}
        onPress={() => onChoose({ action: 'sort', sort: order.sort, order: order.sortOrder })}
      />
      <Column gap="none">
        {pocketCount > itemCount && (
          <ListRow
            icon="arrow-collapse-left"
            label={`Close ${countOf(pocketCount - itemCount, 'gap')}`}
            hint="Keeps the order"
            onPress={() => onChoose({ action: 'sort', sort: 'pocket' })}
          />
        )}
      </Column>
    </Sheet>
  );
}
