import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. It must hold all the text shown; with null, that text is read. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** The base of everything that can be pressed. */
export function Tappable({ label, role = 'button', disabled, style, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
