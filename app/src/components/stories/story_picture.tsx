import type { Story } from '@vitrine/domain/social/stories';
import type { ReactNode } from 'react';
import { VideoPlayer } from '@/components/media/video_player';
import { Photo } from '@/components/ui/photo';
import { createStyles } from '@/theme/use_theme';

type Props = Pick<Story, 'kind' | 'mediaUrl'> & { placeholder?: string; onEnd?(): void };

export function StoryPicture({ kind, mediaUrl, placeholder, onEnd }: Props): ReactNode {
  const styles = useStyles();
  if (kind === 'video') return <VideoPlayer autoPlay url={mediaUrl} onEnd={onEnd} style={styles.stage} />;
  return (
    <Photo url={mediaUrl} size="large" placeholder={placeholder} label="Story photo" style={styles.stage} />
  );
}

const useStyles = createStyles((colors) => ({ stage: { flex: 1, backgroundColor: colors.card } }));
