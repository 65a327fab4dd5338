import {
  DETAIL_KEYS,
  DETAIL_LABELS,
  GROUP_DETAIL,
  KIND_DETAILS,
} from '@vitrine/domain/collections/item_fields';
import { normaliseTag, splitTags } from '@vitrine/domain/collections/item_values';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BarcodeButton } from '@/components/scans/barcode_button';
import { Button } from '@/components/ui/controls/button';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { space } from '@/theme/theme';
import { FieldPair, share } from './field_pair';
import { GradeFields } from './grade_fields';
import { PrivateFields } from './private_fields';
import { SuggestingText } from './suggesting_text';

const FOLDED = ['details', 'grade', 'tags', 'quantity', 'barcode', 'notes', 'private'] as const;

/** The kind's own fields, and any other that has text. Its set or series is shown beside the year instead. */
function KindDetails({ form }: { form: ItemForm }): ReactNode {
  const [category, details] = useWatch({ control: form.control, name: ['category', 'details'] });
  const offered = new Set([
    ...KIND_DETAILS[category ?? 'other'],
    ...DETAIL_KEYS.filter((key) => details[key] !== undefined),
  ]);
  return [...offered]
    .filter((key) => key !== GROUP_DETAIL[category ?? 'other'])
    .map((key) => (
      <SuggestingText key={key} form={form} name={`details.${key}`} from={key} label={DETAIL_LABELS[key]} />
    ));
}

/** What the fold hides, so that nothing carried from the last item is saved unseen. */
function FoldedSummary({ form }: { form: ItemForm }): ReactNode {
  const [details, tags] = useWatch({ control: form.control, name: ['details', 'tags'] });
  const parts = [
    ...DETAIL_KEYS.filter((key) => details[key]).map((key) => `${DETAIL_LABELS[key]}: ${details[key]}`),
    ...splitTags(tags).map((tag) => `#${normaliseTag(tag)}`),
  ];
  if (parts.length === 0) return null;
  return (
    <Text size="small" color="muted" numberOfLines={2}>
      {parts.join(' · ')}
    </Text>
  );
}

/** Folded until asked for, or until something in it needs fixing. `children` come first. */
export function MoreDetails({ form, children }: { form: ItemForm; children?: ReactNode }): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  const [open, setOpen] = useState(false);
  if (!open && (errors.year || FOLDED.some((name) => errors[name]))) setOpen(true);
  return (
    <>
      <Button
        variant="quiet"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label="More details"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      />
      {!open && <FoldedSummary form={form} />}
      {open && (
        <>
          {children}
          <KindDetails form={form} />
          <GradeFields form={form} />
          <SuggestingText
            form={form}
            name="tags"
            from="tags"
            label="Tags"
            hint="Separate them with commas."
            autoCapitalize="none"
          />
          <FieldPair>
            <FormText
              control={control}
              name="quantity"
              label="Quantity"
              inputMode="numeric"
              style={share.one}
            />
            <FormText
              control={control}
              name="barcode"
              label="Barcode"
              autoCorrect={false}
              style={share.two}
            />
            <Column style={styles.scan}>
              <BarcodeButton onCode={(code) => form.setValue('barcode', code)} />
            </Column>
          </FieldPair>
          <FormText
            control={control}
            name="notes"
            label="Public notes"
            hint="Everyone who can see the item can read this."
            multiline
          />
          <PrivateFields form={form} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm, marginVertical: -space.sm },
  scan: { marginTop: space.xl, marginLeft: -space.sm },
});
