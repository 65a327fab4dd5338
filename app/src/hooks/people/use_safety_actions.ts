import { useRoute } from '@react-navigation/native';
import { peopleRoutes } from '@vitrine/domain/social/people';
import { AREAS } from '@vitrine/domain/core/route';
import type { MenuAction } from '@/components/ui/overlays/menu';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenParams } from '@/types/screen_params';
import { prepareToBlock } from './blocking';

type Target = ScreenParams['Report'] & {
  /** Whose it is. */
  userId: string;
  /** In place of leaving the screen, for one that is not theirs. */
  onBlocked?(): void;
};

/** Report and Block, for a menu. There is none for one's own things. */
export function useSafetyActions({ userId, onBlocked, ...target }: Target): MenuAction[] {
  const navigation = useNavigate();
  // What was opened by a link-only collection's key can be reported only with it.
  const { key } = (useRoute().params ?? {}) as { key?: string };
  const block = useApiMutation(peopleRoutes.block, [...AREAS]);
  if (useMe().id === userId) return [];

  async function askToBlock(): Promise<void> {
    if (!(await prepareToBlock(userId))) return;
    await block.mutateAsync({ params: { id: userId } });
    announceSaved('Blocked.');
    if (onBlocked) onBlocked();
    // Whatever was open here is now hidden.
    else navigation.popTo('Tabs');
  }

  return [
    {
      label: 'Report',
      icon: 'flag-outline',
      needsNetwork: true,
      onPress: () => navigation.navigate('Report', { key, ...target }),
    },
    {
      label: 'Block',
      icon: 'account-cancel-outline',
      danger: true,
      needsNetwork: true,
      onPress: () => void askToBlock().catch(announceError),
    },
  ];
}
