import type { ReactNode } from 'react';
import { space, type ColorRole } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Column } from './layout';
import { Tappable, type TappableProps } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** Cuts a long label short. */
  labelLines?: number;
  hint?: string;
  hintColor?: ColorRole;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Not a control: the whole row is one. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  label,
  labelLines,
  hint,
  hintColor = 'muted',
  icon,
  leading,
  trailing,
  danger,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useStyles();
  const color = danger ? 'danger' : 'text';
  return (
    <Tappable label={null} style={[styles.row, style]} {...rest}>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <Column gap="none" grow>
        <Text weight="semibold" color={color} numberOfLines={labelLines}>
          {label}
        </Text>
        {hint ? (
          <Text size="small" color={hintColor}>
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
