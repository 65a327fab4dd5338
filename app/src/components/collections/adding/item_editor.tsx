import { carriedForward } from '@vitrine/domain/collections/adding/item_form';
import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import type { TypedItem } from '@vitrine/domain/collections/adding/typed_item';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoSuggestions } from '@/components/scans/photo_suggestions';
import { EntrySuggestions } from '@/components/checklists/entry_suggestions';
import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column, Row } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { isDuplicate } from '@/hooks/collections/adding/use_editor_draft';
import { addPhotos } from '@/hooks/collections/adding/photo_edits';
import { outcomeOf } from '@/hooks/collections/adding/queue';
import { useDraftForm } from '@/hooks/collections/adding/use_draft_form';
import { useReturnToCollection } from '@/hooks/collections/adding/use_return_to_collection';
import { announceSaved } from '@/hooks/feedback';
import { CAN_DROP_PHOTOS, useDroppedPhotos } from '@/hooks/media/use_dropped_photos';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import type { Draft } from '@/types/draft';
import { DraftMatch } from './draft_match';
import { AddPhotoButtons, DraftPhotos, roomForPhotos } from './draft_photos';
import { AskingPrice, CollectionField, ConditionField, GroupAndYear, KindField } from './main_fields';
import { MoreDetails } from './more_details';
import { SaveProblem } from './save_problem';
import { UnsentItems } from './unsent_items';

const TILE = 112;
const PHOTO_HINT = `Up to ${ITEM_LIMITS.photos}. Tap one to change it, or hold and drag to reorder.${CAN_DROP_PHOTOS ? ' You can also drop or paste them here.' : ''}`;

interface Props {
  draft: Draft;
  /** Given when the draft was begun at an earlier visit. */
  onStartOver?(): void;
  onNext(values: TypedItem): void;
}

export function ItemEditor({ draft, onStartOver, onNext }: Props): ReactNode {
  const navigation = useNavigate();
  const returnToCollection = useReturnToCollection();
  const online = useOnline();
  const { form, photoError, save } = useDraftForm(draft);
  const { original } = draft;
  const saving = Boolean(draft.write);
  const release = useLeaveGuard(Boolean(original ?? draft.reopened) && draft.touched && !saving);
  useDroppedPhotos(roomForPhotos(draft), (photos) => addPhotos(draft.id, photos));

  async function saveChanges(): Promise<void> {
    const outcome = (await save()) && (await outcomeOf(draft.id));
    if (!outcome || outcome === 'refused') return;
    announceSaved(
      outcome === 'sent' ? 'Changes saved.' : 'Your changes will be sent once Vitrine can be reached.',
    );
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  /** A new item never waits for its uploads. */
  function add(then: (values: TypedItem) => void): void {
    void save((values) => {
      announceSaved(
        online
          ? `Adding “${values.title.trim()}”.`
          : 'Saved on this device. It will be sent when you are back online.',
      );
      release();
      then(values);
    });
  }

  const footer = (
    <Column grow gap="sm">
      <SaveProblem form={form} problem={photoError ?? draft.problem} />
      {original ? (
        <Button needsNetwork icon="check" label="Save" busy={saving} onPress={saveChanges} />
      ) : (
        <Row gap="md">
          <Button
            compact
            variant="secondary"
            label="Save and add another"
            disabled={saving}
            style={styles.another}
            onPress={() => add((values) => onNext(carriedForward(values)))}
          />
          <Button
            grow
            icon="check"
            label="Save"
            disabled={saving}
            style={styles.save}
            onPress={() => add((values) => returnToCollection(values.collectionId))}
          />
        </Row>
      )}
    </Column>
  );
  return (
    <Screen editor title={original ? 'Edit item' : 'New item'} footer={footer}>
      <Scroll>
        {onStartOver && (
          <Row spread>
            <Text size="small" color="muted" style={styles.another}>
              This is the draft that you left.
            </Text>
            <Button compact variant="quiet" label="Start over" onPress={onStartOver} />
          </Row>
        )}
        <Field label="Photos" hint={PHOTO_HINT} error={photoError}>
          <Column>
            <DraftPhotos draft={draft} edge={TILE} />
            <AddPhotoButtons draft={draft} />
          </Column>
        </Field>
        <FormText
          control={form.control}
          name="title"
          label="Title"
          autoCapitalize="words"
          autoComplete="off"
        />
        <PhotoSuggestions draft={draft} form={form} />
        <EntrySuggestions form={form} />
        <ConditionField form={form} />
        {!original && !isDuplicate(draft) && (
          <DraftMatch draft={draft} form={form} onCounted={returnToCollection} />
        )}
        <CollectionField form={form} setsKind={!original} />
        <KindField form={form} />
        <AskingPrice form={form} />
        <MoreDetails form={form}>
          <GroupAndYear form={form} />
        </MoreDetails>
        {!original && <UnsentItems except={({ id }) => id === draft.id} />}
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ another: { flexShrink: 1 }, save: { minWidth: 112 } });
