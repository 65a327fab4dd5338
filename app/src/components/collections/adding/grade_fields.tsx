import { CONDITION_LABELS, suggestedCondition } from '@vitrine/domain/collections/conditions';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Column } from '@/components/ui/layout/layout';
import { TextField } from '@/components/ui/forms/text_field';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { FieldPair, share } from './field_pair';
import { SuggestingText } from './suggesting_text';

/** A grade fills in a condition that is missing, and only offers to replace one that was chosen. */
export function GradeFields({ form }: { form: ItemForm }): ReactNode {
  const [category, condition] = useWatch({ control: form.control, name: ['category', 'condition'] });
  const { field, fieldState } = useController({ control: form.control, name: 'grade.grade' });
  const suggested = suggestedCondition(category, field.value);
  const [filledIn, setFilledIn] = useState<typeof condition>(null);
  if (filledIn && condition !== filledIn) setFilledIn(null);
  const setCondition = (value: typeof condition): void =>
    form.setValue('condition', value, { shouldValidate: true });

  function type(grade: string): void {
    field.onChange(grade);
    const next = suggestedCondition(category, grade);
    if (!next || condition !== filledIn) return;
    setFilledIn(next);
    setCondition(next);
  }

  return (
    <Column gap="none">
      <FieldPair>
        <SuggestingText
          form={form}
          name="grade.grader"
          from="grader"
          label="Grader"
          autoCapitalize="characters"
          style={share.two}
        />
        <TextField
          label="Grade"
          value={field.value}
          onChangeText={type}
          error={fieldState.error?.message}
          style={share.one}
        />
      </FieldPair>
      {suggested && suggested !== condition && (
        <ChipRow>
          <Chip
            icon="lightbulb-outline"
            label={`Set condition to ${CONDITION_LABELS[suggested]}`}
            onPress={() => setCondition(suggested)}
          />
        </ChipRow>
      )}
    </Column>
  );
}
