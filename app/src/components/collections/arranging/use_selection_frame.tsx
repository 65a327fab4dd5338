import { formatCount } from '@vitrine/domain/core/wording';
import type { ComponentProps } from 'react';
import { Button } from '@/components/ui/controls/button';
import type { Screen } from '@/components/ui/layout/screen';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { useBackButton } from '@/hooks/use_back_button';

type Frame = Pick<ComponentProps<typeof Screen>, 'editor' | 'title' | 'onBack' | 'actions'>;

/** The header of a screen while its items are being selected, or else null. Android's Back ends the selecting. */
export function useSelectionFrame(selection: Selection | undefined): Frame | null {
  const ids = selection?.ids;
  useBackButton(ids ? selection.end : undefined);

  if (!ids) return null;
  return {
    editor: true,
    title: `${formatCount(ids.size)} selected`,
    onBack: selection.end,
    actions: (
      <>
        {(ids.size > 0 || ids.request.matching) && (
          <Button compact variant="quiet" label="None" onPress={selection.selectNone} />
        )}
        {!ids.request.matching && (
          <Button
            compact
            needsNetwork
            variant="quiet"
            label="Select all"
            busy={selection.selectingAll}
            onPress={selection.selectAll}
          />
        )}
      </>
    ),
  };
}
