import { zodResolver } from '@hookform/resolvers/zod';
import { priceForm, type TypedRule } from '@vitrine/domain/collections/price_form';
import type { PriceRule, Rounding } from '@vitrine/domain/collections/pricing';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { Loaded } from '@/components/ui/feedback/loaded';
import { FormText } from '@/components/ui/forms/form_text';
import { useAnnounceOutcome } from '@/hooks/collections/arranging/use_bulk';
import { useApplyPrices, usePricePreview } from '@/hooks/collections/arranging/use_pricing';
import { useCurrency } from '@/hooks/use_server_info';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { FieldPair, share } from '../adding/field_pair';
import { ActionSheet, type BulkSheetProps } from '../arranging/action_sheet';
import { PreviewedPrices } from './previewed_prices';

const WAYS = choicesOf<TypedRule['way']>({
  fixed: 'One price',
  up: 'Raise',
  down: 'Lower',
  of_value: 'From value',
});
const PERCENT_LABELS = { up: 'Raise by %', down: 'Lower by %', of_value: '% of value' };
const ROUNDINGS = choicesOf<Rounding>({
  cent: '0.01',
  five_cents: '0.05',
  quarter: '0.25',
  half: '0.50',
  whole: '1.00',
  ninety_nine: 'End in .99',
});

export function PriceSheet({ picked, onClose, onDone }: BulkSheetProps): ReactNode {
  const currency = useCurrency();
  const form = priceForm(currency);
  const { control, handleSubmit } = useForm<TypedRule, unknown, PriceRule>({
    resolver: zodResolver(form),
    mode: 'onChange',
    defaultValues: { way: 'fixed', price: '', percent: '', rounding: 'cent', floor: '' },
  });
  const typed = useWatch({ control });
  const way = useController({ control, name: 'way' }).field;
  const rounding = useController({ control, name: 'rounding' }).field;
  const rule = form.safeParse(typed).data;
  const body = rule && { ...picked.request, ...rule };
  const preview = usePricePreview(body);
  const request = useApplyPrices();
  const announceOutcome = useAnnounceOutcome();
  useSheetGuard(Boolean(typed.price || typed.percent) && !request.isPending);

  const apply = handleSubmit(async () => {
    if (body && (await announceOutcome(request.mutateAsync({ body })))) onDone();
  });
  const count = preview.data?.count;
  const amount = { control, inputMode: 'decimal', autoComplete: 'off' } as const;
  return (
    <ActionSheet
      title={`Price ${countOf(picked.size, 'item')}`}
      size={picked.size}
      request={{ busy: request.isPending, error: request.error, dismissError: request.reset }}
      onClose={onClose}
      footer={
        <Button
          grow
          needsNetwork
          label={count ? `Set ${countOf(count, 'price')}` : 'Set prices'}
          disabled={Boolean(body) && !count}
          busy={request.isPending}
          onPress={() => apply()}
        />
      }
    >
      <ChipChoice labelHidden label="How" choices={WAYS} value={way.value} onChange={way.onChange} />
      {way.value === 'fixed' ? (
        <FormText {...amount} name="price" label="Price" hint={`For each piece, in ${currency}.`} />
      ) : (
        <>
          <FieldPair>
            <FormText {...amount} name="percent" label={PERCENT_LABELS[way.value]} style={share.one} />
            <FormText {...amount} name="floor" label="Never below" placeholder={currency} style={share.one} />
          </FieldPair>
          <ChipChoice
            label="Round to"
            choices={ROUNDINGS}
            value={rounding.value}
            onChange={rounding.onChange}
          />
        </>
      )}
      {body && (
        <Loaded query={preview}>
          {(prices) => <PreviewedPrices preview={prices} currency={currency} />}
        </Loaded>
      )}
    </ActionSheet>
  );
}
