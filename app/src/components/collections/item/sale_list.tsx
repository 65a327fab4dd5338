import { formatDate } from '@vitrine/domain/core/dates';
import { formatMoney } from '@vitrine/domain/core/money';
import { SALE_KIND_LABELS, type Sale } from '@vitrine/domain/collections/sales';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useSales, useUndoSale } from '@/hooks/collections/item/use_sales';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import { localDay } from '@/utils/local_day';

function SaleRow({ sale }: { sale: Sale }): ReactNode {
  const navigation = useNavigate();
  const undo = useUndoSale();
  const { id, kind, quantity, priceCents, currency, inMarketplace } = sale;
  const pieces = countOf(quantity, 'piece');
  const price = priceCents !== null && currency ? ` for ${formatMoney(priceCents, currency)}` : '';
  const askToUndo = async (): Promise<void> => {
    const message = `This record is deleted, and the item gets ${pieces} back.`;
    if (await confirm({ title: 'Undo this sale?', message, action: 'Undo the sale' })) undo(id);
  };
  return (
    <Row>
      <Column gap="none" grow>
        <Text weight="semibold">
          {kind === 'refunded'
            ? `Refunded: ${pieces} not restocked`
            : `${SALE_KIND_LABELS[kind]} ${pieces}${price}`}
        </Text>
        <Text size="small" color="muted">
          {[
            formatDate(sale.soldAt ? localDay(sale.soldAt) : sale.soldOn),
            inMarketplace ? 'Marketplace' : sale.note,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      {inMarketplace ? (
        <Button
          compact
          variant="secondary"
          label="Order"
          onPress={() => navigation.navigate('Order', { id })}
        />
      ) : (
        <Button compact needsNetwork variant="secondary" label="Undo" onPress={askToUndo} />
      )}
    </Row>
  );
}

/** What has left an item, here and elsewhere. */
export function SaleList({ itemId }: { itemId: string }): ReactNode {
  const { data = [], isLoadingError, hasNextPage, isFetching, fetchNextPage, refetch } = useSales(itemId);
  if (data.length === 0 && !isLoadingError) return null;
  return (
    <Column gap="sm" style={styles.list}>
      {data.map((sale) => (
        <SaleRow key={sale.id} sale={sale} />
      ))}
      {hasNextPage && (
        <Button
          compact
          variant="secondary"
          label="Earlier sales"
          busy={isFetching}
          onPress={() => fetchNextPage()}
        />
      )}
      {isLoadingError && (
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label="Retry loading sales"
          onPress={() => refetch()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: space.md } });
