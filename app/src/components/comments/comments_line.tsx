import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCommentSummary, type Thread } from '@/hooks/comments/use_comments';
import { useNavigate } from '@/hooks/use_navigate';
import { lineControl } from '@/theme/line_control';
import { CommentQuote } from './comment_quote';

/** The newest comment, in one line that opens them all. */
export function CommentsLine({
  view,
  ...subject
}: Pick<Thread, 'subject' | 'id'> & { view?: ViewQuery }): ReactNode {
  const navigation = useNavigate();
  const thread = { ...subject, ...(view?.key && { key: view.key }), ...(view?.as && { as: view.as }) };
  const { latestComment, commentCount = 0, closed } = useCommentSummary(thread).data ?? {};
  return (
    <Tappable label={null} style={lineControl} onPress={() => navigation.push('Comments', thread)}>
      <Icon name={closed ? 'comment-off-outline' : 'comment-outline'} size={20} />
      {latestComment ? (
        <CommentQuote comment={latestComment} />
      ) : (
        <Text size="small" color="muted">
          {closed ? 'Comments are closed' : 'Write a comment'}
        </Text>
      )}
      {commentCount > 1 && (
        <View>
          <Text size="small" color="muted">
            · {formatCount(commentCount - 1)} more
          </Text>
        </View>
      )}
    </Tappable>
  );
}
