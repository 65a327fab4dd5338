import type { FlashListRef } from '@shopify/flash-list';
import type { Comment, CommentSummary } from '@vitrine/domain/social/comments';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { CommentComposer } from '@/components/comments/comment_composer';
import { CommentRow } from '@/components/comments/comment_row';
import { SubjectRow } from '@/components/comments/subject_row';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded, shownData } from '@/components/ui/feedback/loaded';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import {
  useAddComment,
  useComments,
  useCommentSummary,
  useToggleClosed,
  type Thread,
} from '@/hooks/comments/use_comments';
import type { ScreenProps } from '@/types/screen_params';

const CLOSED_NOTES: Record<NonNullable<CommentSummary['closed']>, string> = {
  here: 'Comments are closed.',
  with_collection: 'Comments are closed for this whole collection.',
};

function OwnerMenu({ thread, closed }: { thread: Thread; closed: boolean }): ReactNode {
  const onPress = useToggleClosed(thread, closed);
  const hint = `${thread.subject === 'collection' ? 'For its items and pickups too. ' : ''}What was said stays.`;
  const action = closed
    ? ({ label: 'Allow comments', icon: 'comment-outline' } as const)
    : ({ label: 'Close comments', icon: 'comment-off-outline', hint } as const);
  return <MoreButton title="Comments" actions={[{ ...action, needsNetwork: true, onPress }]} />;
}

export default function CommentsScreen({ params: thread }: ScreenProps<'Comments'>): ReactNode {
  const summaryQuery = useCommentSummary(thread);
  const comments = useComments(thread);
  const addComment = useAddComment(thread);
  const list = useRef<FlashListRef<Comment>>(null);
  const [answered, setAnswered] = useState<Comment>();
  const [sentId, setSentId] = useState<string>();
  const summary = shownData(summaryQuery);
  const isOwner = useMe().id === summary?.ownerId && !thread.as;

  // A new comment can land beyond the pages that are loaded.
  const { data = [], hasNextPage, isFetching, isError, fetchNextPage } = comments;
  const sentAt = data.findIndex(({ id }) => id === sentId);
  const isFurtherOn = Boolean(sentId) && sentAt < 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => void (isFurtherOn && fetchNextPage()), [isFurtherOn, fetchNextPage]);
  useEffect(
    () => void (sentAt >= 0 && list.current?.scrollToIndex({ index: sentAt, viewPosition: 0.5 })),
    [sentAt],
  );

  async function send(text: string): Promise<void> {
    setSentId((await addComment(text, answered?.id)).id);
    setAnswered(undefined);
  }

  const footer = summary?.closed ? (
    <Text color="muted">{CLOSED_NOTES[summary.closed]}</Text>
  ) : (
    <CommentComposer
      answered={answered}
      nearby={data.map(({ author }) => author.handle)}
      onStopAnswering={() => setAnswered(undefined)}
      onSend={send}
    />
  );
  const mayClose = isOwner && summary.closed !== 'with_collection';
  return (
    <Screen
      title="Comments"
      actions={mayClose && <OwnerMenu thread={thread} closed={summary.closed === 'here'} />}
      footer={summary && footer}
    >
      <Loaded query={summaryQuery} skeleton="rows">
        {(subject) => (
          <PagedList
            ref={list}
            query={comments}
            header={<SubjectRow thread={thread} summary={subject} />}
            render={(comment) => (
              <CommentRow
                key={comment.id}
                comment={comment}
                ownerId={subject.ownerId}
                onReply={subject.closed ? undefined : () => setAnswered(comment)}
              />
            )}
            empty={
              <EmptyState
                icon="comment-outline"
                title="No comments yet"
                message={
                  subject.closed
                    ? 'The owner has closed them.'
                    : 'Say something, or bring someone in with their @handle.'
                }
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
