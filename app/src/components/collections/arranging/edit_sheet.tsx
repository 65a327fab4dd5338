import { BULK_FIELD_LABELS, bulkFieldsFor, type BulkField } from '@vitrine/domain/collections/bulk_fields';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/forms/field';
import { Loaded } from '@/components/ui/feedback/loaded';
import { useBulk, useSelectionSummary } from '@/hooks/collections/arranging/use_bulk';
import { ActionSheet, type BulkSheetProps } from './action_sheet';
import { FieldForm } from './field_form';

function FieldChoice({
  fields,
  onChoose,
}: {
  fields: BulkField[];
  onChoose(field: BulkField): void;
}): ReactNode {
  return [false, true].map((locked) => (
    <Field key={String(locked)} locked={locked} label={locked ? 'Only you see these' : 'Which field?'}>
      <ChipRow>
        {fields
          .filter((field) => field.startsWith('private.') === locked)
          .map((field) => (
            <Chip key={field} label={BULK_FIELD_LABELS[field]} onPress={() => onChoose(field)} />
          ))}
      </ChipRow>
    </Field>
  ));
}

export function EditSheet({
  picked,
  forSale,
  onClose,
  onDone,
}: BulkSheetProps & { forSale: boolean }): ReactNode {
  const bulk = useBulk(onDone);
  const summary = useSelectionSummary(picked.request);
  const [field, setField] = useState<BulkField>();
  return (
    <ActionSheet
      title={`Edit ${countOf(picked.size, 'item')}`}
      size={picked.size}
      request={bulk}
      onClose={onClose}
    >
      {field ? (
        <>
          <FieldForm
            field={field}
            size={picked.size}
            busy={bulk.busy}
            onSubmit={(changes) => bulk.apply({ ...picked.request, action: 'edit', changes })}
          />
          <Button
            variant="quiet"
            label="Choose another field"
            disabled={bulk.busy}
            onPress={() => setField(undefined)}
          />
        </>
      ) : (
        <Loaded query={summary}>
          {({ categories }) => (
            <FieldChoice fields={bulkFieldsFor(categories, forSale)} onChoose={setField} />
          )}
        </Loaded>
      )}
    </ActionSheet>
  );
}
