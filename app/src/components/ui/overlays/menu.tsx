import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/hooks/use_online';
import type { ColorRole } from '@/theme/theme';
import type { IconName } from '@/types/icon_name';
import { IconButton } from '@/components/ui/controls/icon_button';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from './sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  needsNetwork?: boolean;
  onPress(): void;
}

interface MenuProps {
  title: string;
  /** `false` entries are left out, so that an action can be written as `isOwner && {…}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

export function Menu({
  open,
  title,
  actions,
  onClose,
}: MenuProps & { open: boolean; onClose(): void }): ReactNode {
  const online = useOnline();
  return (
    <Sheet open={open} title={title} onClose={onClose}>
      <View>
        {actions
          .flatMap((action) => action || [])
          .map(({ needsNetwork, onPress, ...row }) => (
            <ListRow
              key={row.label}
              {...row}
              disabled={needsNetwork && !online}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** The three dots, with their menu. */
export function MoreButton({
  label = 'More',
  color,
  ...menu
}: MenuProps & { label?: string; color?: ColorRole }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setOpen(true)} />
      <Menu open={open} onClose={() => setOpen(false)} {...menu} />
    </>
  );
}
