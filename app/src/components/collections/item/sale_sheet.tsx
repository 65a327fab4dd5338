import type { Item } from '@vitrine/domain/collections/items';
import { SALE_KIND_LABELS } from '@vitrine/domain/collections/sales';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { selectOnFocus } from '@/components/ui/forms/select_on_focus';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useSaleForm } from '@/hooks/collections/item/use_sales';
import { useCurrency } from '@/hooks/use_server_info';
import { FieldPair, share } from '../adding/field_pair';

const KINDS = choicesOf(SALE_KIND_LABELS);

interface Props {
  item: Item;
  open: boolean;
  onClose(): void;
}

/** The form outlives the sheet, so a stray tap outside it loses nothing. */
export function SaleSheet({ item, open, onClose }: Props): ReactNode {
  const { form, saving, save } = useSaleForm(item, onClose);
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { errors } = useFormState({ control });
  const usualCurrency = useCurrency();
  const currency = item.private?.currency ?? usualCurrency;
  return (
    <Sheet open={open} title="Sold or traded elsewhere" onClose={onClose}>
      <ChipChoice
        labelHidden
        label="What happened"
        choices={KINDS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FieldPair>
        <FormText
          control={control}
          name="quantity"
          label="Pieces"
          hint={`Of ${formatCount(item.quantity)}${item.listing ? ', 1 listed' : ''}`}
          inputMode="numeric"
          style={share.one}
          {...selectOnFocus}
        />
        <FormText control={control} name="soldOn" label="Date" style={share.two} />
      </FieldPair>
      <FormText
        locked
        control={control}
        name="priceCents"
        label={kind.value === 'traded' ? 'Value of the trade' : 'Price'}
        hint={`Optional. For all the pieces together, in ${currency} unless you type another sign.`}
        inputMode="decimal"
      />
      <FormText locked control={control} name="note" label="Note" placeholder="Who got it, or for what" />
      {item.quantity === 1 && (
        <Text size="small" color="muted">
          This is the last piece. The item stays under your Sold filter, and others stop seeing it.
        </Text>
      )}
      <ErrorText message={errors.root?.message} />
      <Button needsNetwork icon="check" label="Record" busy={saving} onPress={save} />
    </Sheet>
  );
}
