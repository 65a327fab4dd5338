import { zodResolver } from '@hookform/resolvers/zod';
import { checklistForm, type TypedChecklist } from '@vitrine/domain/checklists/checklist_form';
import type { Checklist, NewChecklist, NewEntry } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { FieldPair, share } from '@/components/collections/adding/field_pair';
import { Button } from '@/components/ui/controls/button';
import { choicesOf } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { SelectField } from '@/components/ui/forms/select_field';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { feelSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { showOnForm } from '@/utils/form_errors';
import { EntryFields, OtherSources } from './entry_fields';

interface Props {
  /** Given when editing, with the entries as they stand. */
  id?: string;
  entries?: NewEntry[];
  start: TypedChecklist;
}

export function ChecklistForm({ id, entries, start }: Props): ReactNode {
  const navigation = useNavigate();
  const [create, edit] = [useApiMutation(checklistRoutes.create), useApiMutation(checklistRoutes.edit)];
  const [schema] = useState(() => checklistForm(entries));
  const form = useForm<TypedChecklist, unknown, NewChecklist>({
    resolver: zodResolver(schema),
    defaultValues: start,
  });
  const { control, setValue } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const [category, shared] = useWatch({ control, name: ['category', 'shared'] });
  const markSaved = useLeaveGuard(isDirty);

  async function save(body: NewChecklist): Promise<void> {
    const saved = await (id ? edit.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body }));
    markSaved();
    feelSaved();
    if (id && navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Set', { id: saved.id });
  }
  function showLoaded([first, second]: Checklist[]): void {
    markSaved();
    if (first && !second) navigation.replace('Set', { id: first.id });
    else navigation.replace('Checklists', {});
  }
  const submit = (): Promise<void> =>
    form
      .handleSubmit(save)()
      .catch((error: unknown) => showOnForm(form, error));

  return (
    <Screen
      editor
      title={id ? 'Edit checklist' : 'New checklist'}
      footer={
        <Column gap="sm" grow>
          <ErrorText message={errors.root?.message} />
          <Button needsNetwork label="Save" busy={isSubmitting} onPress={submit} />
        </Column>
      }
    >
      <Scroll>
        {!id && <OtherSources form={form} onFile={showLoaded} />}
        <FormText
          control={control}
          name="name"
          label="Name"
          hint="The set, series or line, as your items name it."
        />
        <SelectField
          label="Kind"
          choices={choicesOf(CATEGORY_LABELS)}
          value={category}
          onChange={(value) => setValue('category', value, { shouldDirty: true })}
        />
        <EntryFields form={form} />
        <ToggleRow
          label="Share with the community"
          hint={
            id && shared
              ? 'New entries reach its trackers at once. Other changes wait for their yes.'
              : 'Others can find, track and copy it, and your profile shows how far your public items get.'
          }
          value={shared}
          onChange={(value) => setValue('shared', value, { shouldDirty: true })}
        />
        <SectionTitle>Optional</SectionTitle>
        <FormText control={control} name="game" label="Game or sport" />
        <FieldPair>
          <FormText
            control={control}
            name="code"
            label="Set code"
            autoCapitalize="characters"
            autoCorrect={false}
            style={share.one}
          />
          <FormText
            control={control}
            name="year"
            label={category === 'comics' ? 'First year' : 'Year'}
            inputMode="numeric"
            style={share.one}
          />
        </FieldPair>
        <FormText
          control={control}
          name="aliases"
          label="Other names"
          hint="One a line. Items under any of them count."
          multiline
        />
      </Scroll>
    </Screen>
  );
}
