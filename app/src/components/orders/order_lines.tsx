import { pocketLabel } from '@vitrine/domain/collections/pocket_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { allowsLineRefund, awaitsShipping } from '@vitrine/domain/market/order_states';
import { orderRoutes, type Order, type OrderLine } from '@vitrine/domain/market/orders';
import type { ReactNode } from 'react';
import { PieceRow } from '@/components/listings/piece_row';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { confirm } from '@/hooks/use_confirm';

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
  const money = (cents: number): string => formatMoney(cents, order.currency);
  const isPacking = isSeller && awaitsShipping(order);
  const canRefund =
    isSeller && allowsLineRefund(order) && order.lines.filter((line) => line.refundCents === null).length > 1;

  async function askToRefund({ itemId, title, priceCents }: OrderLine): Promise<void> {
    const message = `The buyer gets ${money(priceCents)} back, with any postage that it added. It does not return to your collection.`;
    if (await confirm({ title: `Is “${title}” missing?`, message, action: 'Refund it', danger: true }))
      refund.mutate({ params: { id: order.id }, body: { itemIds: [itemId] } }, { onError: announceError });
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
        <PieceRow key={line.itemId} piece={line} count={line.quantity} note={noteOn(line)}>
          {!order.partnerId && <Text weight="bold">{money(line.priceCents)}</Text>}
          {canRefund && line.refundCents === null && (
            <IconButton
              icon="cash-refund"
              label={`Refund ${line.title} as missing`}
              disabled={refund.isPending}
              onPress={() => askToRefund(line)}
            />
          )}
        </PieceRow>
      ))}
    </Column>
  );
}
