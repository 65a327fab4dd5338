import { pocketLabel } from '@vitrine/domain/collections/pocket_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { allowsLineRefund, awaitsShipping } from '@vitrine/domain/market/order_states';
import { orderRoutes, type Order, type OrderLine } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { PieceRow } from '@/components/listings/piece_row';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { confirm } from '@/hooks/use_confirm';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { useOnline } from '@/hooks/use_online';
import { TOUCH_TARGET } from '@/theme/theme';

function placeText({ place }: OrderLine): string {
  if (!place) return '';
  const pocket = place.pocket !== null && pocketLabel(place.pocket, place.pocketsPerPage);
  return [place.location, place.collectionName, pocket].filter(Boolean).join(' · ');
}

/** So that the seller goes through each box and binder once. */
const inPackingOrder = (lines: OrderLine[]): OrderLine[] =>
  [...lines].sort((a, b) => placeText(a).localeCompare(placeText(b), undefined, { numeric: true }));

export function OrderLines({ order, isSeller }: { order: Order; isSeller?: boolean }): ReactNode {
  const refund = useMarketMutation(orderRoutes.refundLines);
  const online = useOnline();
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const isPacking = isSeller && awaitsShipping(order);
  const canRefund =
    isSeller && allowsLineRefund(order) && order.lines.filter((line) => line.refundCents === null).length > 1;

  async function askToRefund({ position, title, priceCents }: OrderLine): Promise<void> {
    const message = `The buyer gets ${money(priceCents)} back, with any postage that it added. It does not return to your collection.`;
    if (await confirm({ title: `Is “${title}” missing?`, message, action: 'Refund it', danger: true }))
      refund.mutate(
        { params: { id: order.id }, body: { positions: [position] } },
        { onError: announceError },
      );
  }

  const noteOn = (line: OrderLine): ReactNode =>
    line.refundCents !== null ? (
      <Text size="small" color="danger">{`Missing: ${money(line.refundCents)} back to the buyer`}</Text>
    ) : (
      isPacking &&
      line.place && (
        <Row gap="xs">
          <Icon name="lock" size={14} />
          <Column grow>
            <Text size="small">{placeText(line)}</Text>
          </Column>
        </Row>
      )
    );

  return (
    <Column gap="none">
      {isPacking && <SectionTitle>Packing list</SectionTitle>}
      {(isPacking ? inPackingOrder(order.lines) : order.lines).map((line) => (
        <PieceRow key={line.position} piece={line} count={line.quantity} note={noteOn(line)}>
          <Column gap="none" style={styles.end}>
            {!order.partnerId && <Text weight="bold">{money(line.priceCents)}</Text>}
            {canRefund && line.refundCents === null && (
              <Tappable
                label={`Missing? Refund ${line.title}`}
                disabled={!online || refund.isPending}
                style={styles.missing}
                onPress={() => askToRefund(line)}
              >
                <Text size="small" weight="semibold" color="accent">
                  Missing?
                </Text>
              </Tappable>
            )}
          </Column>
        </PieceRow>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end' },
  missing: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
