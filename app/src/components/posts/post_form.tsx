import type { Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { POST_LIMITS, type TaggedItem } from '@vitrine/domain/social/posts';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { ErrorText } from '@/components/ui/forms/field';
import { FormText } from '@/components/ui/forms/form_text';
import { Column } from '@/components/ui/layout/layout';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { announceSaved } from '@/hooks/feedback';
import { useMediaUpload, type DraftMedia } from '@/hooks/media/use_media_upload';
import { useCreatePost } from '@/hooks/posts/use_posts';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { isRefusal, messageOf } from '@/utils/request_error';
import { MediaField } from './media_field';
import { TagField } from './tag_field';

interface Draft {
  caption: string;
  media: DraftMedia[];
  tagged: TaggedItem[];
}

/** It starts with the photos and the tag of the item, or else the collection, that it was opened from. */
export function PostForm({ item, collection }: { item?: Item; collection?: Collection }): ReactNode {
  const navigation = useNavigate();
  const photoUrls =
    item?.photoUrls ?? (collection?.coverUrl ? [collection.coverUrl] : collection?.mosaicUrls) ?? [];
  const form = useForm<Draft>({
    defaultValues: {
      caption: '',
      media: photoUrls.map((uri) => ({ kind: 'photo', uri })),
      tagged: item ? [item] : [],
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const { progress, upload } = useMediaUpload();
  const creation = useCreatePost();

  async function publish({ caption, media, tagged }: Draft): Promise<void> {
    const body = {
      caption,
      media: await upload(media),
      taggedItemIds: tagged.map(({ id }) => id),
      taggedCollectionId: collection?.id,
    };
    const { id } = await creation.mutateAsync({ body });
    allowLeaving();
    announceSaved('Posted.');
    navigation.replace('Post', { id });
  }

  // A failure is about the draft that was sent, so any edit clears it.
  const [failure, setFailure] = useState<unknown>();
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ name }) => name && setFailure(undefined) }),
    [form],
  );

  const submit = form.handleSubmit((draft) => {
    setFailure(undefined);
    return publish(draft).catch(setFailure);
  });
  const footer = (
    <Column grow gap="sm">
      <ErrorText message={failure ? messageOf(failure) : undefined} />
      {progress !== null && <ProgressBar label="Uploading" done={progress} />}
      <Button
        needsNetwork
        label={failure && !isRefusal(failure) ? 'Retry' : 'Post'}
        busy={isSubmitting}
        onPress={() => submit()}
      />
    </Column>
  );
  return (
    <Screen editor title="New post" footer={footer}>
      <Scroll>
        {collection && collection.visibility !== 'community' && (
          <Text weight="semibold" color="danger">
            {collection.name} is not public, but everyone will see the photos in this post.
          </Text>
        )}
        <Controller
          control={form.control}
          name="media"
          render={({ field }) => <MediaField value={field.value} onChange={field.onChange} />}
        />
        <FormText
          control={form.control}
          name="caption"
          label="Caption"
          multiline
          maxLength={POST_LIMITS.caption}
        />
        {collection && <FactRow label="Collection" value={collection.name} />}
        <Controller
          control={form.control}
          name="tagged"
          render={({ field }) => (
            <TagField startIn={collection?.id} value={field.value} onChange={field.onChange} />
          )}
        />
      </Scroll>
    </Screen>
  );
}
