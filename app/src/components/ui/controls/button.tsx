import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '@/hooks/use_online';
import { BORDER, NARROW_WIDTH, raised, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from '@/components/ui/text';

const TEXT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  quiet: 'accent',
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  busy?: boolean;
  /** Disabled while offline, as every button that writes to the server is. */
  needsNetwork?: boolean;
  /** Fills its row. */
  grow?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  needsNetwork,
  grow,
  compact,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const online = useOnline();
  const color = TEXT_COLORS[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy || (needsNetwork && !online)}
      style={[styles.button, styles[variant], grow && styles.grow, compact && styles.compact, style]}
      pressedStyle={variant === 'quiet' ? undefined : styles.sunk}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        weight="bold"
        size={compact ? 'small' : 'body'}
        color={color}
        centered
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  grow: { flex: 1, maxWidth: NARROW_WIDTH, paddingHorizontal: space.sm },
  sunk: { opacity: 0.85, boxShadow: 'none', transform: [{ translateX: BORDER }, { translateY: BORDER }] },
  compact: { paddingHorizontal: space.sm, gap: space.xs },
  primary: { ...raised(colors.trim), backgroundColor: colors.primary },
  secondary: { ...raised(colors.line), backgroundColor: colors.background },
  danger: { ...raised(colors.danger), backgroundColor: colors.background },
  quiet: { paddingHorizontal: space.sm },
}));
