import { listingRoutes } from '@vitrine/domain/market/listings';
import { formatMoney, parseAmount } from '@vitrine/domain/core/money';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { SellerGate } from '@/components/payouts/seller_gate';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { TextField } from '@/components/ui/forms/text_field';
import { announceSaved } from '@/hooks/feedback';
import { useListingPlan } from '@/hooks/listings/use_listing_plan';
import { useMarketMutation } from '@/hooks/listings/use_listings';
import { useNavigate } from '@/hooks/use_navigate';
import { useCurrency } from '@/hooks/use_server_info';
import type { ScreenProps } from '@/types/screen_params';
import { messageOf } from '@/utils/request_error';

const TITLE = 'List as Buy Now';

function ListSelected({ params }: ScreenProps<'ListSelected'>): ReactNode {
  const navigation = useNavigate();
  const currency = useCurrency();
  const plan = useListingPlan(params.ids.split(','));
  const list = useMarketMutation(listingRoutes.createMany);
  const [shipping, setShipping] = useState('0.00');
  const [problem, setProblem] = useState<string>();
  const itemIds = plan.data?.listed.map(({ itemId }) => itemId) ?? [];

  function submit(): void {
    const amount = parseAmount(shipping, currency);
    if ('problem' in amount) return setProblem(amount.problem);
    setProblem(undefined);
    list.mutate(
      { body: { itemIds, shippingCents: amount.cents, keepListed: true } },
      {
        onError: (error) => setProblem(messageOf(error)),
        onSuccess({ listed, skipped }) {
          announceSaved(
            `Listed ${countOf(listed.length, 'item')}${skipped.length > 0 ? `, and left out ${skipped.length}` : ''}.`,
          );
          if (navigation.canGoBack()) navigation.goBack();
          else navigation.replace('Collection', { id: params.collectionId });
        },
      },
    );
  }

  return (
    <Screen
      editor
      title={TITLE}
      footer={
        <Button
          grow
          needsNetwork
          label={`List ${countOf(itemIds.length, 'item')}`}
          disabled={itemIds.length === 0}
          busy={list.isPending}
          onPress={submit}
        />
      }
    >
      <Loaded query={plan}>
        {({ listed, skipped }) => (
          <Scroll>
            <TextField
              label="Shipping fee"
              hint={`For each item, in ${currency}.`}
              inputMode="decimal"
              {...selectOnFocus}
              value={shipping}
              onChangeText={setShipping}
              error={problem}
            />
            {skipped.length > 0 && (
              <Column gap="none">
                <SectionTitle>Left out</SectionTitle>
                {skipped.map(({ itemId, title, reason }) => (
                  <ListRow
                    key={itemId}
                    label={title}
                    hint={reason}
                    trailing={<Icon name="pencil" />}
                    onPress={() => navigation.navigate('ItemEditor', { id: itemId })}
                  />
                ))}
              </Column>
            )}
            {listed.length > 0 && (
              <Column gap="none">
                <SectionTitle>At their asking prices</SectionTitle>
                {listed.map(({ itemId, title, priceCents }) => (
                  <FactRow key={itemId} strong label={title} value={formatMoney(priceCents, currency)} />
                ))}
              </Column>
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

export default function ListSelectedScreen(props: ScreenProps<'ListSelected'>): ReactNode {
  return (
    <SellerGate title={TITLE}>
      <ListSelected {...props} />
    </SellerGate>
  );
}
