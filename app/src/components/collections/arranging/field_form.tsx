import { zodResolver } from '@hookform/resolvers/zod';
import type { BulkChanges } from '@vitrine/domain/collections/bulk';
import {
  BULK_FIELD_LABELS,
  bulkFieldForm,
  REQUIRED_FIELDS,
  type BulkField,
} from '@vitrine/domain/collections/bulk_fields';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf, type Choice } from '@/components/ui/controls/chip';
import { FormText } from '@/components/ui/forms/form_text';
import type { TextFieldProps } from '@/components/ui/forms/text_field';
import { useCurrency } from '@/hooks/use_server_info';
import { useSheetGuard } from '@/hooks/use_sheet_guard';

const CHOICES: Partial<Record<BulkField, Choice<string>[]>> = {
  category: choicesOf(CATEGORY_LABELS),
  condition: choicesOf(CONDITION_LABELS),
};
const NAME_LABELS: Partial<Record<BulkField, string>> = { grade: 'Grader', 'private.fields': 'Field name' };
const AMOUNT = { inputMode: 'decimal', hint: 'Per piece, in each item’s own currency.' } as const;
const INPUTS: Partial<Record<BulkField, Partial<TextFieldProps>>> = {
  year: { inputMode: 'numeric' },
  quantity: { inputMode: 'numeric' },
  notes: { multiline: true },
  askingPriceCents: { inputMode: 'decimal', hint: 'Visitors see it in a For Sale collection.' },
  'private.pricePaidCents': AMOUNT,
  'private.valueCents': AMOUNT,
  'private.currency': {
    autoCapitalize: 'characters',
    hint: 'Amounts keep their numbers; nothing is converted.',
  },
  'private.acquiredOn': { hint: 'Such as 12 Mar 2024' },
  'private.note': { multiline: true },
  'private.fields': { label: 'Its value' },
};

interface Props {
  field: BulkField;
  size: number;
  busy: boolean;
  onSubmit(changes: BulkChanges): void;
}

/** One field's new value. While it is empty, the field can be cleared instead. */
export function FieldForm({ field, size, busy, onSubmit }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bulkFieldForm(field, useCurrency())),
    defaultValues: { name: '', value: '' },
  });
  const typed = useController({ control, name: 'value' });
  const [label, choices, nameLabel] = [BULK_FIELD_LABELS[field], CHOICES[field], NAME_LABELS[field]];
  const locked = field.startsWith('private.');
  const empty = !typed.field.value.trim();
  useSheetGuard(!choices && !empty && !busy);
  const items = countOf(size, 'item');
  const submit = handleSubmit(onSubmit);
  return (
    <>
      {nameLabel && <FormText control={control} name="name" label={nameLabel} locked={locked} />}
      {choices ? (
        <ChipChoice
          label={label}
          choices={choices}
          value={typed.field.value}
          error={typed.fieldState.error?.message}
          onChange={typed.field.onChange}
        />
      ) : (
        <FormText
          control={control}
          name="value"
          label={label}
          locked={locked}
          onSubmitEditing={() => !empty && !busy && submit()}
          {...INPUTS[field]}
        />
      )}
      <Button needsNetwork label={`Set on ${items}`} disabled={empty} busy={busy} onPress={() => submit()} />
      {empty && !REQUIRED_FIELDS.includes(field) && (
        <Button
          needsNetwork
          variant="quiet"
          label={`Clear it on ${items}`}
          disabled={busy}
          onPress={() => submit()}
        />
      )}
    </>
  );
}
