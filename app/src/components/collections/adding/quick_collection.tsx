import { zodResolver } from '@hookform/resolvers/zod';
import {
  MODE_LABELS,
  NewCollection,
  VISIBILITY_LABELS,
  type Collection,
} from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { useCreateCollection } from '@/hooks/collections/adding/use_adding_api';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { showOnForm } from '@/utils/form_errors';

/** Only what a collection cannot do without. The collection editor has the rest. */
export function QuickCollection({ onCreated }: { onCreated(collection: Collection): void }): ReactNode {
  const create = useCreateCollection();
  const form = useForm({
    resolver: zodResolver(NewCollection),
    defaultValues: { name: '', mode: 'display_only', visibility: 'community' },
  });
  const mode = useController({ control: form.control, name: 'mode' }).field;
  const visibility = useController({ control: form.control, name: 'visibility' }).field;
  const { errors } = useFormState({ control: form.control });
  useSheetGuard(useWatch({ control: form.control, name: 'name' }).trim() !== '');
  const forSale = mode.value === 'for_sale';
  const submit = form.handleSubmit((body) =>
    create
      .mutateAsync({ body: forSale ? { ...body, visibility: 'community' } : body })
      .then(onCreated, (error: unknown) => showOnForm(form, error)),
  );
  return (
    <>
      <FormText control={form.control} name="name" label="Name" onSubmitEditing={() => submit()} />
      <ChipChoice
        label="Mode"
        hint={forSale ? 'Anyone can see it, with your asking prices.' : 'To show, with no prices.'}
        choices={choicesOf(MODE_LABELS)}
        value={mode.value}
        onChange={mode.onChange}
      />
      {!forSale && (
        <ChipChoice
          label="Who can see it"
          choices={choicesOf(VISIBILITY_LABELS)}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      )}
      <ErrorText message={errors.root?.message} />
      <Button needsNetwork label="Create collection" busy={create.isPending} onPress={() => submit()} />
    </>
  );
}
