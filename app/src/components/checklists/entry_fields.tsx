import type { TypedChecklist } from '@vitrine/domain/checklists/checklist_form';
import {
  entryText,
  type Checklist,
  type NewChecklist,
  type NewEntry,
} from '@vitrine/domain/checklists/checklists';
import { entryLine, parseEntryLines } from '@vitrine/domain/checklists/entry_lines';
import { parseRange } from '@vitrine/domain/checklists/ranges';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import type { Category } from '@vitrine/domain/core/categories';
import { countOf } from '@vitrine/domain/core/wording';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { CollectionSelect } from '@/components/collections/collection_select';
import { ChecklistFileButton } from '@/components/imports/list_file_buttons';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { Loaded } from '@/components/ui/feedback/loaded';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useApiQuery } from '@/hooks/use_api';

interface Props {
  form: UseFormReturn<TypedChecklist, unknown, NewChecklist>;
}

const SOURCES = choicesOf({ range: 'A range', lines: 'Pasted lines' });

function rangeHint(range: string): string {
  const parsed = parseRange(range);
  return 'numbers' in parsed
    ? countOf(parsed.numbers.length, 'number')
    : 'Such as 1-102, or 1-50, 75, A1-A9.';
}

function linesHint(lines: string): string {
  const entries = parseEntryLines(lines);
  const [{ number = '', name = '', variant = '' } = {}] = entries;
  return entries.length > 0
    ? `${countOf(entries.length, 'entry', 'entries')}, from ${entryText({ number, name, variant })}`
    : 'One a line, such as 4 Reef King [Holo]. Cells from a spreadsheet work too.';
}

export function EntryFields({ form: { control, setValue } }: Props): ReactNode {
  const [from, range, lines] = useWatch({ control, name: ['from', 'range', 'lines'] });
  const settledLines = useDeferredValue(lines);
  return (
    <Column gap="xs">
      <ChipChoice
        label="Entries"
        choices={SOURCES}
        value={from}
        onChange={(value) => setValue('from', value)}
      />
      {from === 'range' ? (
        <FormText
          key="range"
          control={control}
          name="range"
          label="Range"
          labelHidden
          placeholder="1-102"
          hint={rangeHint(range)}
          autoCorrect={false}
        />
      ) : (
        <FormText
          key="lines"
          control={control}
          name="lines"
          label="Lines"
          labelHidden
          hint={linesHint(settledLines)}
          autoCorrect={false}
          multiline
          numberOfLines={8}
        />
      )}
    </Column>
  );
}

/** Ways to start with the entries already written. */
export function OtherSources({ form, onFile }: Props & { onFile(loaded: Checklist[]): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const [id, setId] = useState<string>();
  const found = useApiQuery(checklistRoutes.fromCollection, id ? { params: { id } } : null);

  function take({
    name,
    category,
    entries,
  }: {
    name: string;
    category: Category;
    entries: NewEntry[];
  }): void {
    const lines = entries.map(entryLine).join('\n');
    form.reset({ ...form.getValues(), name, category, from: 'lines', lines }, { keepDefaultValues: true });
    setOpen(false);
  }
  return (
    <Column gap="sm">
      <ChecklistFileButton onDone={onFile} />
      <Button variant="secondary" icon="bookshelf" label="From a collection" onPress={() => setOpen(true)} />
      <Sheet open={open} title="From a collection" onClose={() => setOpen(false)}>
        <CollectionSelect value={id} onChange={(chosen) => setId(chosen)} />
        {id && (
          <Loaded query={found}>
            {({ sets }) => (
              <Column gap="none">
                {sets.length === 0 && (
                  <Text color="muted">None of its items names a set, series or line.</Text>
                )}
                {sets.map((set) => (
                  <ListRow
                    key={set.category + set.name}
                    label={set.name}
                    hint={countOf(set.entries.length, 'entry', 'entries')}
                    onPress={() => take(set)}
                  />
                ))}
              </Column>
            )}
          </Loaded>
        )}
      </Sheet>
    </Column>
  );
}
