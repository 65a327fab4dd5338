import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, TOUCH_TARGET, type ColorRole } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Icon } from '@/components/ui/icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from '@/components/ui/text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon: IconName;
  color?: ColorRole;
  /** A number in its corner, when above 0. */
  count?: number;
}

export function IconButton({ icon, color, count = 0, label, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={count > 0 ? `${label}, ${count}` : label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text size="caption" weight="bold" color="onDanger" centered maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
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
}));
