import type { SuggestedField } from '@vitrine/domain/collections/adding/adding';
import { withSuggestion } from '@vitrine/domain/collections/adding/item_suggestions';
import type { TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import type { ReactNode } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/controls/chip';
import { FormText } from '@/components/ui/forms/form_text';
import { Column, Row } from '@/components/ui/layout/layout';
import type { TextFieldProps } from '@/components/ui/forms/text_field';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { useSuggestions } from '@/hooks/collections/adding/use_suggestions';

interface Props extends TextFieldProps {
  form: ItemForm;
  name: Path<TypedItem>;
  from: SuggestedField;
}

/** A text field that offers what the collector has entered there before. */
export function SuggestingText({ form, name, from, style, ...field }: Props): ReactNode {
  const typed = String(useWatch({ control: form.control, name }) ?? '');
  const { suggestions, onFocus } = useSuggestions(from, typed);
  const take = (value: string): void =>
    form.setValue(name, withSuggestion(from, typed, value), { shouldValidate: true });
  return (
    <Column gap="none" style={style}>
      <FormText control={form.control} name={name} autoComplete="off" onFocus={onFocus} {...field} />
      {suggestions.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          <Row role="group" aria-label="Earlier values">
            {suggestions.map((value) => (
              <Chip key={value} icon="history" label={value} onPress={() => take(value)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
}
