import { CATEGORIES, CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { DETAIL_LABELS, GROUP_DETAIL } from '@vitrine/domain/collections/item_fields';
import { playedCondition } from '@vitrine/domain/collections/played_conditions';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { CollectionSelect } from '@/components/collections/collection_select';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { FormText } from '@/components/ui/forms/form_text';
import { SelectField } from '@/components/ui/forms/select_field';
import { KIND_ICONS } from '@/const/kind_icons';
import { useOwnCollection } from '@/hooks/collections/adding/use_adding_api';
import { kindOf, type ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { useCurrency } from '@/hooks/use_server_info';
import { FieldPair, share } from './field_pair';
import { SuggestingText } from './suggesting_text';

const KINDS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value], icon: KIND_ICONS[value] }));

export function ConditionField({ form }: { form: ItemForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'condition' });
  const [category, details] = useWatch({ control: form.control, name: ['category', 'details'] });
  return (
    <ChipChoice
      label="Condition"
      choices={choicesOf(CONDITION_LABELS).map((choice) => ({
        ...choice,
        aside: playedCondition(choice.value, { category, details }),
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function KindField({ form }: { form: ItemForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'category' });
  return (
    <SelectField
      label="Kind"
      choices={KINDS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** With `setsKind`, the kind follows the collection until the collector picks one. */
export function CollectionField({ form, setsKind }: { form: ItemForm; setsKind: boolean }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'collectionId' });
  const kindPicked = useController({ control: form.control, name: 'category' }).fieldState.isDirty;
  return (
    <CollectionSelect
      value={field.value}
      error={fieldState.error?.message}
      onChange={(id, collection) => {
        field.onChange(id);
        const kind = kindOf(collection);
        if (kind && setsKind && !kindPicked) form.setValue('category', kind);
      }}
    />
  );
}

export function GroupAndYear({ form }: { form: ItemForm }): ReactNode {
  const category = useWatch({ control: form.control, name: 'category' });
  const group = category && GROUP_DETAIL[category];
  return (
    <FieldPair>
      {group && (
        <SuggestingText
          key={group}
          form={form}
          name={`details.${group}`}
          from={group}
          label={DETAIL_LABELS[group]}
          style={share.two}
        />
      )}
      <FormText control={form.control} name="year" label="Year" inputMode="numeric" style={share.one} />
    </FieldPair>
  );
}

/** Only in a For Sale collection, unless what was typed there earlier needs fixing. */
export function AskingPrice({ form }: { form: ItemForm }): ReactNode {
  const currency = useCurrency();
  const collection = useOwnCollection(useWatch({ control: form.control, name: 'collectionId' }));
  const { invalid } = useController({ control: form.control, name: 'askingPriceCents' }).fieldState;
  if (collection?.mode !== 'for_sale' && !invalid) return null;
  return (
    <FormText
      control={form.control}
      name="askingPriceCents"
      label="Asking price"
      hint={`Optional, in ${currency}. Visitors see it.`}
      inputMode="decimal"
    />
  );
}
