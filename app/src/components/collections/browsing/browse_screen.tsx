import type { Collection } from '@vitrine/domain/collections';
import { formatCount } from '@vitrine/domain/wording';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { TabBar } from '@/components/navigation/tab_bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon_button';
import { Screen } from '@/components/ui/screen';
import type { Selection } from '@/hooks/collections/browsing/use_selection';
import { SelectionActions } from './selection_actions';

interface Props {
  title: string;
  collection?: Collection;
  /** Only an owner has one. */
  selection?: Selection;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame around a list of items. While selecting, its header and tab bar give way to the selection's. */
export function BrowseScreen({ title, collection, selection, actions, children }: Props): ReactNode {
  const ids = selection?.ids;
  useEffect(() => {
    if (!ids || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      selection.end();
      return true;
    });
    return () => listener.remove();
  }, [ids, selection]);

  if (!ids) {
    const select = selection && (
      <IconButton
        icon="checkbox-multiple-marked-outline"
        label="Select items"
        onPress={selection.selectNone}
      />
    );
    return (
      <Screen
        title={title}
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
      editor
      title={`${formatCount(ids.size)} selected`}
      onBack={selection.end}
      actions={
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
      }
      footer={<SelectionActions collection={collection} ids={[...ids]} onDone={selection.end} />}
    >
      {children}
    </Screen>
  );
}
