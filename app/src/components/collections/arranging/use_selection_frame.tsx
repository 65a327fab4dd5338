import { formatCount } from '@vitrine/domain/wording';
import { useEffect, type ComponentProps } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import type { Screen } from '@/components/ui/screen';
import type { Selection } from '@/hooks/collections/browsing/use_selection';

type Frame = Pick<ComponentProps<typeof Screen>, 'editor' | 'title' | 'onBack' | 'actions'>;

/** The header of a screen while its items are being selected, or else null. Android's Back ends the selecting. */
export function useSelectionFrame(selection: Selection | undefined): Frame | null {
  const ids = selection?.ids;
  useEffect(() => {
    if (!ids || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      selection.end();
      return true;
    });
    return () => listener.remove();
  }, [ids, selection]);

  if (!ids) return null;
  return {
    editor: true,
    title: `${formatCount(ids.size)} selected`,
    onBack: selection.end,
    actions: (
      <>
        {ids.size > 0 && <Button compact variant="quiet" label="None" onPress={selection.selectNone} />}
        <Button
          compact
          needsNetwork
          variant="quiet"
          label="Select all"
          busy={selection.selectingAll}
          onPress={selection.selectAll}
        />
      </>
    ),
  };
}
