import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { formatMoney } from '@vitrine/domain/core/money';
import { wantDetailsText, type PublicWant, type Want } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { KindPlate } from '@/components/checklists/set_row';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use_server_info';

/** What anyone who is shown the want may read of it, besides its title. */
export function aboutWant(want: PublicWant): string {
  const { leastCondition: least } = want;
  const condition =
    least && (least === 'mint' ? CONDITION_LABELS.mint : `${CONDITION_LABELS[least]} or better`);
  return [wantDetailsText(want), condition].filter(Boolean).join(' · ');
}

export function WantRow({
  want,
  trailing,
  onPress,
}: {
  want: PublicWant & Partial<Want>;
  trailing?: ReactNode;
  onPress(): void;
}): ReactNode {
  const currency = useCurrency();
  const { title, category, maxCents, note } = want;
  return (
    <ListRow
      label={title}
      labelLines={2}
      hint={[aboutWant(want), note].filter(Boolean).join('\n')}
      leading={<KindPlate category={category} />}
      trailing={
        trailing ??
        (maxCents != null && (
          <Row gap="xs">
            <Icon name="lock" size={12} color="muted" />
            <Text size="small" weight="semibold">
              Up to {formatMoney(maxCents, currency)}
            </Text>
          </Row>
        ))
      }
      onPress={onPress}
    />
  );
}
