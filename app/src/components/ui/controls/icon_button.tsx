import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET, type ColorName } from '@/theme/theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from '@/components/ui/text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ColorName;
  /** A number in its corner, when above 0. */
  count?: number;
}

export function IconButton({ icon, color, count = 0, label, style, ...rest }: Props): ReactNode {
  return (
    <Tappable label={count > 0 ? `${label}, ${count}` : label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text size="caption" weight="bold" color="paper" centered maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: space.xs,
    right: 0,
    minWidth: 16,
    paddingHorizontal: space.xs,
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
});
