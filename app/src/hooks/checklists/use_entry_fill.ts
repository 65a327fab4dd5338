import { skipToken, useQuery } from '@tanstack/react-query';
import type { EntrySuggestion } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { keysOf } from '@vitrine/domain/core/records';
import { useEffect, useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { queryKeyOf } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { call } from '@/services/api/http';

const PAUSE_MS = 200;
const CHANGE = { shouldDirty: true };

/** A set and a number fill the title and year, but never over what was typed. A few letters of a name offer entries. */
export function useEntryFill({ control, getValues, setValue }: ItemForm): {
  offered: EntrySuggestion[];
  take(entry: EntrySuggestion): void;
} {
  const [title, category, details] = useWatch({ control, name: ['title', 'category', 'details'] });
  const { isDirty } = useFormState({ control });
  const set = useDebounced(groupOf(details) ?? '', PAUSE_MS);
  const number = useDebounced(numberOf(details) ?? '', PAUSE_MS);
  const letters = useDebounced(title.trim(), PAUSE_MS);
  const byNumber = set !== '' && number !== '';
  const input = {
    query: { category: category ?? undefined, set, ...(byNumber ? { number } : { q: letters }) },
  };
  const found = useQuery({
    queryKey: queryKeyOf(checklistRoutes.suggest, input),
    queryFn:
      isDirty && (byNumber || letters.length > 1)
        ? ({ signal }) => call(checklistRoutes.suggest, input, { signal })
        : skipToken,
    persister: undefined,
  }).data?.suggestions;

  // What was filled for "1" gives way when the number turns out to be "14".
  const filled = useRef({ title: '', year: '' });
  useEffect(() => {
    if (!byNumber || !found) return;
    for (const field of ['title', 'year'] as const) {
      const values = new Set(found.map((entry) => String(entry[field] ?? '')));
      const [value = ''] = values.size === 1 ? values : [];
      if (!['', filled.current[field]].includes(getValues(field))) continue;
      filled.current[field] = value;
      setValue(field, value, { ...CHANGE, shouldValidate: value !== '' });
    }
  }, [byNumber, found, getValues, setValue]);

  function take(entry: EntrySuggestion): void {
    setValue('title', entry.title, { ...CHANGE, shouldValidate: true });
    if (entry.year && !getValues('year')) setValue('year', String(entry.year), CHANGE);
    for (const key of keysOf(entry.details)) setValue(`details.${key}`, entry.details[key], CHANGE);
  }
  const settled = byNumber && found?.some((entry) => entry.title === title || entry.title.includes('#'));
  return { offered: settled ? [] : (found ?? []), take };
}
