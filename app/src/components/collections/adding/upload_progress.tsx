import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Text } from '@/components/ui/text';
import { holdUpOf, retryNow, useQueue } from '@/hooks/collections/adding/queue';
import { photosToSend } from '@/hooks/collections/adding/send_draft';
import { useOnline } from '@/hooks/use_online';
import type { Draft } from '@/types/draft';

interface Props {
  drafts: readonly Draft[];
  /** Photos of the same run whose items are already on the server. */
  alreadySent?: number;
  note?: string;
  style?: StyleProp<ViewStyle>;
}

/** How far these drafts' photos and writes have got. Nothing, once they are all through. */
export function UploadProgress({ drafts, alreadySent = 0, note, style }: Props): ReactNode {
  const online = useOnline();
  const { progress, failures } = useQueue();
  const photos = drafts.flatMap(photosToSend);
  const waiting = photos.filter((photo) => !photo.url);
  const queued = drafts.filter((draft) => draft.write).length;
  if (waiting.length === 0 && queued === 0) return null;

  const total = photos.length + alreadySent;
  const done = total - waiting.length;
  const partly = waiting.reduce((sum, { id }) => sum + (progress[id] ?? 0), 0);
  const stopped = online && drafts.some((draft) => holdUpOf(draft, failures));
  const moving =
    waiting.length > 0 ? `Uploading ${done + 1} of ${total}` : `Saving ${countOf(queued, 'item')}`;
  const status = stopped ? 'Not everything went through' : online ? moving : 'Waiting for a connection';
  return (
    <Row gap="md" style={style}>
      <Column grow gap="xs">
        <Row wrap spread>
          <Text size="small" color={stopped ? 'danger' : 'muted'}>
            {status}
          </Text>
          {note && !stopped && (
            <Text size="small" color="muted">
              {note}
            </Text>
          )}
        </Row>
        <ProgressBar label="Uploads" done={total > 0 ? (done + partly) / total : 1} />
      </Column>
      {stopped && <Button compact variant="secondary" icon="refresh" label="Retry all" onPress={retryNow} />}
    </Row>
  );
}
