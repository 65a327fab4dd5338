import type { QueuedReport } from '@vitrine/domain/safety/moderation';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PhotoCarousel } from '@/components/media/photo_viewer';
import { VideoPlayer } from '@/components/media/video_player';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export function ReportedContent({ report }: { report: QueuedReport }): ReactNode {
  const { author, authorSuspended, content } = report;
  const [first] = content.media;
  return (
    <Column gap="sm">
      <Row>
        <Avatar user={author} size={32} />
        <Column grow gap="none">
          <Text weight="semibold">@{author.handle}</Text>
          {authorSuspended && (
            <Text size="small" color="danger">
              Suspended
            </Text>
          )}
        </Column>
      </Row>
      {content.title ? <Text weight="bold">{content.title}</Text> : null}
      {content.text ? <Text selectable>{content.text}</Text> : null}
      {first?.kind === 'video' && (
        <VideoPlayer url={first.url} posterUrl={first.posterUrl} style={styles.video} />
      )}
      {first?.kind === 'photo' && (
        <PhotoCarousel urls={content.media.map(({ url }) => url)} category="other" />
      )}
      {!first && !content.title && !content.text && (
        <Text weight="italic" color="muted">
          Nothing of it is left to show.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ video: { height: 280 } });
