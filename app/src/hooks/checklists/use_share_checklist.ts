import type { Checklist } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';

/** Asks first. Resolves to whether the checklist is then shared. */
export function useShareChecklist({ id, name }: Checklist): () => Promise<boolean> {
  const edit = useApiMutation(checklistRoutes.edit);
  return async () => {
    const agreed = await confirm({
      title: 'Share this checklist?',
      message: `Others can then find, track and copy ${name}. Your profile shows your progress, counting only the items that a visitor may see.`,
      action: 'Share',
    });
    if (!agreed) return false;
    const saved = await edit.mutateAsync({ params: { id }, body: { shared: true } }).catch(announceError);
    if (saved) announceSaved('Shared. Others can find it in Discover.');
    return Boolean(saved);
  };
}
