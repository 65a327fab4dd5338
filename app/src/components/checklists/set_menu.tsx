import { entryText, type Checklist } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes, listExportRoutes, trackingRoutes } from '@vitrine/domain/checklists/routes';
import { fillPath } from '@vitrine/domain/core/route';
import type { ReactNode } from 'react';
import { MoreButton, type MenuAction } from '@/components/ui/overlays/menu';
import { useMe } from '@/hooks/accounts/use_session';
import { exportAction, listActions } from '@/hooks/checklists/list_actions';
import { useMissingList } from '@/hooks/checklists/use_sets';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useApiMutation } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import type { IconName } from '@/types/icon_name';

function write(label: string, icon: IconName, run: () => Promise<unknown>): MenuAction {
  return { label, icon, needsNetwork: true, onPress: () => void run().catch(announceError) };
}

export function SetMenu({ list, variants }: { list: Checklist; variants: boolean }): ReactNode {
  const navigation = useNavigate();
  const { id, name, maker, spellings } = list;
  const me = useMe();
  const isMaker = maker?.id === me.id;
  const target = { params: { id } };
  const missing = useMissingList(list).data?.[variants ? 'entries' : 'numbers'] ?? [];
  const safety = useSafetyActions({ targetKind: 'checklist', targetId: id, userId: maker?.id ?? me.id });
  const copy = useApiMutation(checklistRoutes.copy);
  const remove = useApiMutation(checklistRoutes.remove);
  const untrack = useApiMutation(trackingRoutes.untrack);
  const spell = useApiMutation(trackingRoutes.spell);

  async function copyToCorrect(): Promise<void> {
    const own = await copy.mutateAsync(target);
    announceSaved('You now track your own copy.');
    navigation.replace('Set', { id: own.id });
    navigation.navigate('ChecklistEditor', { id: own.id });
  }

  async function leaveFor(
    goodbye: typeof remove | typeof untrack,
    action: string,
    message: string,
  ): Promise<void> {
    if (
      !(await confirm({
        title: `${action} ${name}?`,
        message: `${message} Your items and wants stay.`,
        action,
        danger: true,
      }))
    )
      return;
    await goodbye.mutateAsync(target);
    navigation.popTo('Sets');
  }

  const stopTracking = (): Promise<unknown> =>
    list.shared || isMaker
      ? untrack.mutateAsync(target)
      : leaveFor(untrack, 'Stop tracking', 'It is no longer shared, so you cannot find it again.');
  const exportPath = fillPath(listExportRoutes.checklist.path, { id });
  const missingList = {
    noun: 'missing list',
    title: `${name}: missing`,
    lines: () => missing.map(entryText),
    exportPath: `${exportPath}?show=missing&variants=${variants}`,
  };
  return (
    <MoreButton
      title={name}
      actions={[
        ...(missing.length > 0 ? listActions(missingList) : []),
        exportAction({ noun: 'whole checklist', title: name, exportPath }),
        isMaker
          ? {
              label: 'Edit checklist',
              icon: 'pencil',
              needsNetwork: true,
              onPress: () => navigation.navigate('ChecklistEditor', { id }),
            }
          : write('Copy and correct', 'content-duplicate', copyToCorrect),
        ...spellings.map((spelling) =>
          write(`Stop counting “${spelling}”`, 'link-off', () =>
            spell.mutateAsync({
              ...target,
              body: { spellings: spellings.filter((other) => other !== spelling) },
            }),
          ),
        ),
        list.tracked && write('Stop tracking', 'playlist-remove', stopTracking),
        isMaker && {
          ...write('Delete checklist', 'delete-outline', () =>
            leaveFor(remove, 'Delete', 'Others who track it keep it.'),
          ),
          danger: true,
        },
        ...safety,
      ]}
    />
  );
}
