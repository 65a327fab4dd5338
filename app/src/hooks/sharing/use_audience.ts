import type { Collection } from '@vitrine/domain/collections/collections';
import type { User } from '@vitrine/domain/social/people';
import { sharingRoutes } from '@vitrine/domain/social/sharing';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation, useApiPages, type PagedQuery } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useRenewLink } from './use_renew_link';

export function useAudience(who: 'likers' | 'followers', id: string): PagedQuery<User> {
  return useApiPages(sharingRoutes[who], { params: { id } }, { staleTime: 0 });
}

export function useRemoveFollower(collection: Collection): (person: User) => void {
  const removal = useApiMutation(sharingRoutes.removeFollower, ['sharing', 'collections']);
  const renewLink = useRenewLink(collection);
  async function askToRemove({ id: userId, handle }: User): Promise<void> {
    const wayBack = renewLink
      ? 'If they kept the link, it works until you renew it.'
      : 'It is Public, so they can follow it again unless you block them.';
    const question = {
      title: `Remove ${handle}?`,
      message: `They are not told. ${wayBack}`,
      action: 'Remove',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await removal.mutateAsync({ params: { id: collection.id, userId } });
    announceSaved(`Removed ${handle}.`, renewLink && { label: 'Renew link', onPress: renewLink });
  }
  return (person) => void askToRemove(person).catch(announceError);
}
