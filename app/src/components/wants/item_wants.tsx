import { GROUP_DETAIL } from '@vitrine/domain/collections/item_fields';
import type { Item } from '@vitrine/domain/collections/items';
import { pick } from '@vitrine/domain/core/records';
import { countOf } from '@vitrine/domain/core/wording';
import { wantRoutes } from '@vitrine/domain/market/wants';
import { useState, type ReactNode } from 'react';
import { MarkBadge } from '@/components/collections/mark_badge';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiQuery } from '@/hooks/use_api';
import { WantForm } from './want_form';

const IDENTIFYING = [
  'game',
  ...Object.values(GROUP_DETAIL),
  'number',
  'issue',
  'boxNumber',
  'variant',
  'language',
] as const;

/** On an item's screen: wanting someone else's, and how many others want it. */
export function ItemWants({ item, linkKey }: { item: Item; linkKey?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const isOwner = useMe().id === item.ownerId;
  const { mine, others = 0 } =
    useApiQuery(wantRoutes.ofItem, { params: { id: item.id }, query: { key: linkKey } }).data ?? {};
  if (isOwner && others === 0) return null;
  const piece = { ...pick(item, ['title', 'category', 'year']), details: pick(item.details, IDENTIFYING) };
  return (
    <Row wrap gap="md">
      {!isOwner && (
        <Button
          compact
          variant="secondary"
          icon={mine ? 'star' : 'star-outline'}
          label={mine ? 'You want this' : 'Want this'}
          onPress={() => setOpen(true)}
        />
      )}

      {item.mark === 'owned' && <MarkBadge mark="owned" />}
      {others > 0 && (
        <Text size="small" color="muted">
          {countOf(others, 'collector wants', 'collectors want')} this
        </Text>
      )}
      <Sheet open={open} title={item.title} onClose={() => setOpen(false)}>
        <WantForm want={mine ?? undefined} piece={piece} onDone={() => setOpen(false)} />
      </Sheet>
    </Row>
  );
}
