import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/use_online';
import { TOUCH_TARGET } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';

interface Props {
  label: string;
  icon: IconName;
  danger?: boolean;
  busy?: boolean;
  disabled: boolean;
  onPress(): void;
}

/** An icon above its name, so that five fit across a small phone. */
export function ToolButton({ label, icon, danger, busy, disabled, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const online = useOnline();
  const color = danger ? 'danger' : 'text';
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || !online}
      onPress={onPress}
      style={styles.tool}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} color={color} />
      )}
      <Text size="caption" weight="bold" color={color} centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  spinner: { height: 24 },
});
