import { zodResolver } from '@hookform/resolvers/zod';
import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { NewCollection, type Collection } from '@vitrine/domain/collections/collections';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { choicesOf, type Choice } from '@/components/ui/controls/chip';
import { FormText } from '@/components/ui/forms/form_text';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SelectField } from '@/components/ui/forms/select_field';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { useCreateCollection } from '@/hooks/collections/adding/use_adding_api';
import { useEditCollection } from '@/hooks/collections/arranging/use_collection_changes';
import { confirmWidening } from '@/hooks/collections/confirm_widening';
import { feelSaved } from '@/hooks/feedback';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { showOnForm } from '@/utils/form_errors';
import { RequestError } from '@/utils/request_error';
import { ActionSheet } from './action_sheet';
import { CoverField } from './cover_field';
import { ModeFields } from './mode_fields';

const SHELVES: Choice<Category | null>[] = [
  { value: null, label: 'Like most of its items' },
  ...choicesOf(CATEGORY_LABELS),
];
const BLANK = {
  name: '',
  description: '',
  coverUrl: null,
  chosenCategory: null,
  mode: 'display_only',
  visibility: 'community',
  rarityVotes: true,
  pickups: true,
} as const;
const DIRTY = { shouldDirty: true };

function valuesOf(collection: Collection | undefined): Required<NewCollection> {
  const { name, description, coverUrl, chosenCategory, mode, visibility, rarityVotes, pickups } =
    collection ?? BLANK;
  return { name, description, coverUrl, category: chosenCategory, mode, visibility, rarityVotes, pickups };
}

/** Only what was changed here, so that a form left open cannot publish again what was hidden elsewhere. */
function changed(from: NewCollection, to: NewCollection): Partial<NewCollection> {
  return Object.fromEntries(
    Object.entries(to).filter(([key, value]) => value !== from[key as keyof NewCollection]),
  );
}

export function CollectionForm({ collection }: { collection?: Collection }): ReactNode {
  const navigation = useNavigate();
  const [create, edit] = [useCreateCollection(), useEditCollection()];
  const [uploading, setUploading] = useState(false);
  const [refusal, setRefusal] = useState<Error>();
  const [defaultValues] = useState(() => valuesOf(collection));
  const form = useForm({ resolver: zodResolver(NewCollection), defaultValues });
  const { control, setValue } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const markSaved = useLeaveGuard(isDirty);

  async function save(input: NewCollection): Promise<void> {
    const whole = input.mode === 'for_sale' ? { ...input, visibility: 'community' as const } : input;
    const body = changed(defaultValues, whole);
    if (collection && body.visibility) {
      const to = { id: collection.id, visibility: body.visibility };
      if (!(await confirmWidening(collection, to, collection.itemCount))) return;
    }
    const saved = await (collection
      ? edit.mutateAsync({ params: { id: collection.id }, body })
      : create.mutateAsync({ body: whole }));
    markSaved();
    feelSaved();
    if (collection && navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Collection', { id: saved.id });
  }

  function explain(error: Error): void {
    if (error instanceof RequestError && error.body.fields?.name) showOnForm(form, error);
    else setRefusal(error);
  }

  return (
    <Screen
      editor
      title={collection ? 'Edit collection' : 'New collection'}
      footer={
        <Button
          grow
          needsNetwork
          label="Save"
          busy={isSubmitting || uploading}
          onPress={() => form.handleSubmit(save)().catch(explain)}
        />
      }
    >
      <Scroll>
        <FormText control={control} name="name" label="Name" placeholder="Such as Base Set binder" />
        <FormText control={control} name="description" label="Description" multiline />
        <ModeFields
          saved={collection}
          mode={values.mode}
          visibility={values.visibility}
          onMode={(mode) => setValue('mode', mode, DIRTY)}
          onVisibility={(visibility) => setValue('visibility', visibility, DIRTY)}
        />
        <CoverField
          collection={collection}
          shown={{ coverUrl: values.coverUrl, category: values.category ?? collection?.category ?? 'other' }}
          busy={uploading}
          onChange={(url) => setValue('coverUrl', url, DIRTY)}
          onBusy={setUploading}
        />
        <SelectField
          label="Kind"
          hint="Decides its shelf on your profile."
          choices={SHELVES}
          value={values.category}
          onChange={(category) => setValue('category', category, DIRTY)}
        />
        {(values.visibility === 'community' || values.mode === 'for_sale') && (
          <ToggleRow
            label="Pickups"
            hint="Followers will see the pieces that you add from now on, on their Home."
            value={values.pickups}
            onChange={(next) => setValue('pickups', next, DIRTY)}
          />
        )}
        <ToggleRow
          label="Rarity votes"
          hint="Visitors can vote on how rare each item is."
          value={values.rarityVotes}
          onChange={(next) => setValue('rarityVotes', next, DIRTY)}
        />
      </Scroll>
      {refusal && (
        <ActionSheet title="Not saved" request={{ error: refusal }} onClose={() => setRefusal(undefined)} />
      )}
    </Screen>
  );
}
