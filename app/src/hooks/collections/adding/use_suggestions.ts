import type { SuggestedField } from '@vitrine/domain/collections/adding/adding';
import { suggestionsFor, valuesTypedIn } from '@vitrine/domain/collections/adding/item_suggestions';
import { useId } from 'react';
import { create } from 'zustand';
import { allDrafts } from './drafts';
import { useEarlierValues } from './use_adding_api';

/** Not ended by a blur: pressing a suggestion blurs the field first, and must still find it there. */
const useLastFocused = create<string | null>(() => null);

export function useSuggestions(
  field: SuggestedField,
  typed: string,
): { suggestions: string[]; onFocus(): void } {
  const id = useId();
  const active = useLastFocused((focused) => focused === id);
  const earlier = useEarlierValues(active ? field : null);
  const unsent = active
    ? allDrafts().flatMap(({ write, values }) => (write ? valuesTypedIn(values, field) : []))
    : [];
  return {
    suggestions: active ? suggestionsFor(field, typed, [...unsent, ...earlier]) : [],
    onFocus: () => useLastFocused.setState(id, true),
  };
}
