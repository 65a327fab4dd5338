import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { DETAIL_KEYS, DETAIL_LABELS, KIND_DETAILS } from '@vitrine/domain/collections/item_fields';
import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { useTheme } from '@/theme/use_theme';

/** The public facts, notes and tags. */
export function ItemFacts({ item, view }: { item: Item; view: ViewQuery }): ReactNode {
  const { kindColors } = useTheme();
  const navigation = useNavigate();
  const { category, quantity, tags } = item;
  const ownKindFirst = [...new Set([...KIND_DETAILS[category], ...DETAIL_KEYS])];
  return (
    <Column gap="sm">
      <Column gap="none">
        <FactRow strong label="Grade" value={item.grade && conditionText(item)} />
        {ownKindFirst.map((key) => (
          <FactRow key={key} label={DETAIL_LABELS[key]} value={item.details[key]} />
        ))}
        <FactRow label="Quantity" value={quantity > 1 ? formatCount(quantity) : null} />
        <FactRow label="Barcode" value={item.barcode} />
      </Column>
      {item.notes ? <Text selectable>{item.notes}</Text> : null}
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={`#${tag}`}
              fill={kindColors[category].fill}
              onPress={() => navigation.push('Collection', { id: item.collectionId, ...view, tag })}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
