import type { Collection } from '@vitrine/domain/collections/collections';
import { SORTS } from '@vitrine/domain/collections/sorts';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { choicesOf } from '@/components/ui/controls/chip';
import { Segments } from '@/components/ui/controls/segments';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import type { Step } from '@/hooks/collections/binder/use_rearranging';
import { ChecklistOrderForm } from './checklist_order_form';
import { OrderFields, type Order } from './order_fields';

const WAYS = choicesOf({ sort: 'By a sort', checklist: 'By a checklist' });

interface Props {
  collection: Collection;
  onChoose(step: Step): void;
  onClose(): void;
}

export function ArrangeAllSheet({ collection, onChoose, onClose }: Props): ReactNode {
  const [order, setOrder] = useState<Order>({ sort: 'set', sortOrder: 'asc' });
  const { pocketCount, itemCount, visibility } = collection;
  const [way, setWay] = useState<'sort' | 'checklist'>('sort');
  const label = `Arrange ${countOf(itemCount, 'item')}`;
  return (
    <Sheet open title="Arrange all" onClose={onClose}>
      <Segments choices={WAYS} value={way} onChange={setWay} />
      {way === 'checklist' ? (
        <ChecklistOrderForm label={label} onChoose={(chosen) => onChoose({ action: way, ...chosen })} />
      ) : (
        <>
          <OrderFields
            label="Arrange by"
            offers={(sort) => sort !== 'pocket'}
            value={order}
            onChange={setOrder}
          />
          {SORTS[order.sort].ownerOnly && visibility !== 'private' && (
            <Text size="small" color="muted">
              Visitors will see this order, but not the private details behind it.
            </Text>
          )}
          <Button
            needsNetwork
            label={label}
            onPress={() => onChoose({ action: 'sort', sort: order.sort, order: order.sortOrder })}
          />
        </>
      )}
      {pocketCount > itemCount && (
        <ListRow
          icon="arrow-collapse-left"
          label={`Close ${countOf(pocketCount - itemCount, 'gap')}`}
          hint="Keeps the order"
          onPress={() => onChoose({ action: 'sort', sort: 'pocket' })}
        />
      )}
    </Sheet>
  );
}
