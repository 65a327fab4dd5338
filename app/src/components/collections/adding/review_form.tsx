import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoSuggestions } from '@/components/scans/photo_suggestions';
import { EntrySuggestions } from '@/components/checklists/entry_suggestions';
import { Button } from '@/components/ui/controls/button';
import { FormText } from '@/components/ui/forms/form_text';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/collections/adding/use_draft_form';
import type { Review } from '@/hooks/collections/adding/use_review';
import { confirm } from '@/hooks/use_confirm';
import { space } from '@/theme/theme';
import type { Draft } from '@/types/draft';
import { DraftMatch } from './draft_match';
import { AddPhotoButtons, DraftPhotos } from './draft_photos';
import { AskingPrice, ConditionField, GroupAndYear, KindField } from './main_fields';
import { MoreDetails } from './more_details';
import { ReviewStrip } from './review_strip';
import { RunProgress } from './run_progress';
import { SaveProblem } from './save_problem';
import { discardQuestion } from './unsent_row';

const EDGES = { single: 176, several: 136 };

/** One item of a run. With the rest carried forward, it needs a title and one tap. */
export function ReviewForm({
  title,
  review,
  draft,
}: {
  title: string;
  review: Review;
  draft: Draft;
}): ReactNode {
  const { form, photoError, save } = useDraftForm(draft);
  const add = (): Promise<boolean> => save(review.next);
  const discard = async (): Promise<unknown> =>
    (await confirm(discardQuestion('this item'))) && review.discard();
  const actions = (
    <>
      <Text
        color="muted"
        style={styles.position}
      >{`${review.all.indexOf(draft) + 1} of ${review.all.length}`}</Text>
      <IconButton icon="delete-outline" label="Discard this item" onPress={discard} />
    </>
  );
  const footer = (
    <Column grow gap="sm">
      <RunProgress review={review} />
      <SaveProblem form={form} problem={photoError} />
      <Row gap="md">
        <Button variant="secondary" label="Skip" onPress={review.skip} />
        <Button grow icon="check" label="Add and next" onPress={add} />
      </Row>
    </Column>
  );
  return (
    <Screen editor title={title} actions={actions} footer={footer}>
      <Scroll>
        <Column gap="sm">
          <ReviewStrip review={review} />
          <DraftPhotos centered draft={draft} edge={draft.photos.length > 1 ? EDGES.several : EDGES.single} />
          {draft.photos.length === 0 && <AddPhotoButtons draft={draft} />}
        </Column>
        <FormText
          control={form.control}
          name="title"
          label="Title"
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={add}
        />
        <PhotoSuggestions draft={draft} form={form} titleHasFocus />
        <DraftMatch draft={draft} form={form} onCounted={review.next} />
        <EntrySuggestions form={form} />
        <ConditionField form={form} />
        <GroupAndYear form={form} />
        <KindField form={form} />
        <AskingPrice form={form} />
        <MoreDetails form={form}>{draft.photos.length > 0 && <AddPhotoButtons draft={draft} />}</MoreDetails>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ position: { marginLeft: space.sm } });
