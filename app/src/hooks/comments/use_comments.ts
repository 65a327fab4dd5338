import type { UseQueryResult } from '@tanstack/react-query';
import { commentRoutes, type Comment, type CommentSummary } from '@vitrine/domain/social/comments';
import { announce, announceError } from '@/hooks/feedback';
import { useApiMutation, useApiPages, useApiQuery, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import type { ScreenParams } from '@/types/screen_params';

export type Thread = ScreenParams['Comments'];

export function useCommentSummary({ subject, id, key, as }: Thread): UseQueryResult<CommentSummary> {
  return useApiQuery(
    commentRoutes[subject].summary,
    { params: { id }, query: { key, as } },
    { staleTime: 0 },
  );
}

export function useComments({ subject, id, key, as }: Thread): PagedQuery<Comment> {
  return useApiPages(commentRoutes[subject].list, { params: { id }, query: { key, as } }, { staleTime: 0 });
}

export function useAddComment({
  subject,
  id,
  key,
}: Thread): (text: string, parentId?: string) => Promise<Comment> {
  const { mutateAsync } = useApiMutation(commentRoutes[subject].create, ['comments', 'posts']);
  return (text, parentId) => mutateAsync({ params: { id }, query: { key }, body: { text, parentId } });
}

export function useDeleteComment({ id, parentId }: Comment): () => void {
  const { mutateAsync } = useApiMutation(commentRoutes.delete, ['comments', 'posts']);
  async function askToDelete(): Promise<void> {
    const message = `${parentId ? '' : 'Any replies go with it. '}This cannot be undone.`;
    if (!(await confirm({ title: 'Delete this comment?', message, action: 'Delete', danger: true }))) return;
    await mutateAsync({ params: { id } });
    announce('Comment deleted.');
  }
  return () => void askToDelete().catch(announceError);
}

export function useToggleClosed({ subject, id }: Thread, closed: boolean): () => void {
  const { mutate } = useApiMutation(commentRoutes[subject][closed ? 'reopen' : 'close']);
  return () => mutate({ params: { id } }, { onError: announceError });
}
