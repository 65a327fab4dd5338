import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function ToggleRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...row}
      trailing={
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
          color={value ? 'text' : 'muted'}
        />
      }
    />
  );
}
