import { countOf } from '@vitrine/domain/core/wording';
import type { CommentSummary } from '@vitrine/domain/social/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';
import { Photo } from '@/components/ui/photo';
import type { Thread } from '@/hooks/comments/use_comments';
import { useNavigate } from '@/hooks/use_navigate';

const SCREENS = { item: 'Item', collection: 'Collection', post: 'Post' } as const;

/** What is being talked about. */
export function SubjectRow({ thread, summary }: { thread: Thread; summary: CommentSummary }): ReactNode {
  const navigation = useNavigate();
  const { subject, ...params } = thread;
  const { title, photoUrl, commentCount } = summary;
  return (
    <ListRow
      role="link"
      label={subject === 'post' ? title.replace(/^your /, 'Your ') : title}
      labelLines={2}
      hint={countOf(commentCount, 'comment')}
      leading={photoUrl && <Photo url={photoUrl} style={styles.photo} />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.push(SCREENS[subject], params)}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 56, height: 64 } });
