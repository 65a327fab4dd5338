import { useState, type ReactNode } from 'react';
import { StoryCapture } from '@/components/stories/story_capture';
import { StoryPicture } from '@/components/stories/story_picture';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column, Row } from '@/components/ui/layout/layout';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen } from '@/components/ui/layout/screen';
import { announceSaved } from '@/hooks/feedback';
import { useMediaUpload, type DraftMedia } from '@/hooks/media/use_media_upload';
import { useCreateStory } from '@/hooks/stories/use_stories';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { useNavigate } from '@/hooks/use_navigate';
import { useSubmission } from '@/hooks/use_submission';
import { messageOf } from '@/utils/request_error';

function StoryReview({ draft, onRetake }: { draft: DraftMedia; onRetake(): void }): ReactNode {
  const navigation = useNavigate();
  const allowLeaving = useLeaveGuard(true);
  const { progress, upload } = useMediaUpload();
  const creation = useCreateStory();
  const { submit, isPending, error } = useSubmission(async () => {
    for (const { url, kind } of await upload([draft]))
      await creation.mutateAsync({ body: { mediaUrl: url, kind } });
    allowLeaving();
    announceSaved('Shared for 24 hours.');
    navigation.popTo('Tabs', { screen: 'Home' });
  });
  const footer = (
    <Column grow gap="sm">
      <ErrorText message={error ? messageOf(error) : undefined} />
      {progress !== null && <ProgressBar label="Uploading" done={progress} />}
      <Row gap="md">
        <Button variant="secondary" label="Retake" disabled={isPending} onPress={onRetake} />
        <Button grow needsNetwork label={error ? 'Retry' : 'Share story'} busy={isPending} onPress={submit} />
      </Row>
    </Column>
  );
  return (
    <Screen editor title="New story" footer={footer}>
      <StoryPicture kind={draft.kind} mediaUrl={draft.uri} />
    </Screen>
  );
}

export default function StoryCameraScreen(): ReactNode {
  const [draft, setDraft] = useState<DraftMedia>();
  return draft ? (
    <StoryReview draft={draft} onRetake={() => setDraft(undefined)} />
  ) : (
    <StoryCapture onCapture={setDraft} />
  );
}
