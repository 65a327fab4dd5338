import type { Collection } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/tab_bar';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Screen } from '@/components/ui/layout/screen';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { useSelectionFrame } from '../arranging/use_selection_frame';
import { SelectionActions } from './selection_actions';

interface Props {
  title: string;
  collection?: Collection;
  /** Only an owner has one. */
  selection?: Selection;
  /** False for a view in which items cannot be ticked. */
  selectable?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame around a list of items. While selecting, its header and tab bar give way to the selection's. */
export function BrowseScreen({
  title,
  collection,
  selection,
  selectable = true,
  actions,
  children,
}: Props): ReactNode {
  const selecting = useSelectionFrame(selection);
  if (!selecting || !selection?.ids) {
    const select = selection && selectable && (
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label="Select items"
        onPress={selection.selectNone}
      />
    );
    return (
      <Screen
        title={title}
        pageTitle={collection?.name}
        actions={
          <>
            {select}
            {actions}
          </>
        }
        bottom={<TabBar active={selection && 'Profile'} />}
      >
        {children}
      </Screen>
    );
  }
  return (
    <Screen
      {...selecting}
      footer={<SelectionActions collection={collection} picked={selection.ids} onDone={selection.end} />}
    >
      {children}
    </Screen>
  );
}
