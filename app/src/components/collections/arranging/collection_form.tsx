import { zodResolver } from '@hookform/resolvers/zod';
import {
  collectionRoutes,
  MODE_LABELS,
  NewCollection,
  VISIBILITY_LABELS,
  type Collection,
  type Mode,
  type Visibility,
} from '@vitrine/domain/collections';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form_text';
import { RadioList } from '@/components/ui/radio_list';
import { Screen, Scroll } from '@/components/ui/screen';
import { ToggleRow } from '@/components/ui/toggle_row';
import { confirmWidening } from '@/hooks/collections/confirm_widening';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { CoverField } from './cover_field';

const MODES: { value: Mode; label: string; hint: string }[] = [
  {
    value: 'display_only',
    label: MODE_LABELS.display_only,
    hint: 'For showing. No prices, and nothing can be listed.',
  },
  {
    value: 'for_sale',
    label: MODE_LABELS.for_sale,
    hint: 'Always public. Items can have prices and be listed.',
  },
];
const AUDIENCES: { value: Visibility; label: string; hint: string }[] = [
  { value: 'community', label: VISIBILITY_LABELS.community, hint: 'On your profile and in search.' },
  { value: 'link', label: VISIBILITY_LABELS.link, hint: 'Kept off your profile and out of search.' },
  { value: 'private', label: VISIBILITY_LABELS.private, hint: 'Nobody else can open it.' },
];
const BLANK = {
  name: '',
  description: '',
  coverUrl: null,
  mode: 'display_only',
  visibility: 'community',
  rarityVotes: true,
} as const;
const DIRTY = { shouldDirty: true };

export function CollectionForm({ collection }: { collection?: Collection }): ReactNode {
  const navigation = useNavigate();
  const create = useApiMutation(collectionRoutes.create);
  const edit = useApiMutation(collectionRoutes.edit);
  const [uploading, setUploading] = useState(false);
  const { name, description, coverUrl, mode, visibility, rarityVotes } = collection ?? BLANK;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(NewCollection),
    defaultValues: { name, description, coverUrl, mode, visibility, rarityVotes },
  });
  const values = useWatch({ control });
  const markSaved = useLeaveGuard(formState.isDirty);

  const save = async (input: NewCollection): Promise<void> => {
    const audience = input.mode === 'for_sale' ? 'community' : (input.visibility ?? visibility);
    const body = { ...input, visibility: audience };
    if (
      collection &&
      !(await confirmWidening(collection, { id: collection.id, visibility: audience }, collection.itemCount))
    )
      return;
    const saved = await (collection
      ? edit.mutateAsync({ params: { id: collection.id }, body })
      : create.mutateAsync({ body }));
    markSaved();
    announceSaved('Collection saved');
    if (collection && navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Collection', { id: saved.id });
  };

  return (
    <Screen
      editor
      title={collection ? 'Edit collection' : 'New collection'}
      footer={
        <Button
          grow
          needsNetwork
          label="Save"
          busy={formState.isSubmitting || uploading}
          onPress={() => handleSubmit(save)().catch(announceError)}
        />
      }
    >
      <Scroll>
        <FormText control={control} name="name" label="Name" />
        <FormText control={control} name="description" label="Description" multiline />
        <CoverField
          value={values.coverUrl}
          onChange={(url) => setValue('coverUrl', url, DIRTY)}
          onBusy={setUploading}
        />
        <RadioList
          label="Mode"
          choices={MODES}
          value={values.mode}
          onChange={(next) => next && setValue('mode', next, DIRTY)}
        />
        {values.mode === 'display_only' && (
          <RadioList
            label="Who can see it"
            choices={AUDIENCES}
            value={values.visibility}
            onChange={(next) => setValue('visibility', next, DIRTY)}
          />
        )}
        <ToggleRow
          label="Rarity votes"
          hint="Visitors can vote on how rare each item is."
          value={values.rarityVotes ?? true}
          onChange={(next) => setValue('rarityVotes', next, DIRTY)}
        />
      </Scroll>
    </Screen>
  );
}
