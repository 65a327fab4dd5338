import { skipToken, useQuery } from '@tanstack/react-query';
import {
  agreedValues,
  valuesOf,
  type SuggestedValue,
} from '@vitrine/domain/collections/adding/suggested_values';
import { namingRoutes } from '@vitrine/domain/collections/naming';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import { useState } from 'react';
import { get, useWatch } from 'react-hook-form';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { queryKeyOf } from '@/hooks/use_api';
import { call } from '@/services/api/http';

interface PhotoSuggestions {
  suggestions: Suggestion[];
  /** The fields that still hold what was suggested. */
  filled: SuggestedValue[];
  take(suggestion: Suggestion): void;
  clear(): void;
}

/** Fills the form's empty fields from a photo, once. A failure is silent, since typing still works. */
export function usePhotoSuggestions(
  form: ItemForm,
  url: string | undefined,
  titleHasFocus = false,
): PhotoSuggestions {
  const [written, setWritten] = useState<SuggestedValue[]>([]);
  const current = useWatch({ control: form.control });
  const filled = written.filter(({ field, value }) => get(current, field) === value);

  function write(values: SuggestedValue[]): void {
    for (const { field, value } of values) form.setValue(field, value, { shouldValidate: field === 'title' });
    setWritten(values);
  }

  function fillEmpty(suggestions: Suggestion[]): void {
    const [[first], title] = [suggestions, form.getValues('title')];
    if (first && !title && !form.getFieldState('category').isDirty) form.setValue('category', first.category);
    const isOfKind = form.getValues('category') === first?.category;
    const fits = ({ field }: SuggestedValue): boolean =>
      !form.getValues(field) && (isOfKind || !field.startsWith('details'));
    write(agreedValues(suggestions, title).filter(fits));
    // So that someone who starts to type just then replaces it.
    if (first && !title && titleHasFocus) form.setFocus('title', { shouldSelect: true });
  }

  function clear(): void {
    for (const { field } of filled) form.setValue(field, '');
    setWritten([]);
  }

  const { data: suggestions = [] } = useQuery({
    queryKey: queryKeyOf(namingRoutes.identify, { body: { url } }),
    queryFn: url
      ? async ({ signal }) => {
          const named = await call(namingRoutes.identify, { body: { url } }, { signal });
          fillEmpty(named.suggestions);
          return named.suggestions;
        }
      : skipToken,
    gcTime: 0,
    staleTime: 'static',
    persister: undefined,
  });

  return {
    suggestions,
    filled,
    clear,
    take(suggestion) {
      clear();
      form.setValue('category', suggestion.category);
      write(valuesOf(suggestion));
    },
  };
}
