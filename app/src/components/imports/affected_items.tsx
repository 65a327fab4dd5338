import { stayingPlace, STAY_REASONS } from '@vitrine/domain/collections/import_undo';
import type { Import } from '@vitrine/domain/collections/imports';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { NamedItems } from '@/components/collections/named_items';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';

export function Recounts({ file: { recounted, recounts } }: { file: Import }): ReactNode {
  if (recounted === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle>{`A new quantity for ${countOf(recounted, 'item')}`}</SectionTitle>
      <NamedItems
        total={recounted}
        items={recounts.map(({ id, title, from, to }) => ({
          id,
          title,
          hint: `${countOf(Math.abs(to - from), 'piece')} ${to > from ? 'more' : 'fewer'}`,
          figure: `${formatCount(from)} → ${formatCount(to)}`,
        }))}
      />
    </Column>
  );
}

export function StayingItems({ file: { staying } }: { file: Import }): ReactNode {
  if (staying.count === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle>{countOf(staying.count, 'item stays', 'items stay')}</SectionTitle>
      <NamedItems
        total={staying.count}
        items={staying.items.map((item) => ({
          ...item,
          hint: `${STAY_REASONS[item.reason]}. In ${stayingPlace(item)}.`,
          figure: `×${formatCount(item.quantity)}`,
        }))}
      />
    </Column>
  );
}
