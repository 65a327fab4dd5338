import type { ComponentRef, KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { absorbSecondTap } from './double_tap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. It must hold all the text shown; with null, that text is read. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
  /** In place of fading while it is pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped quickly, such as a stepper. On any other, a double tap is one press. */
  repeatable?: boolean;
  children?: ReactNode;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** Keys that a browser's own control of this role obeys, and react-native-web's does not. */
const MISSING_KEYS: Record<string, string> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

function keyboardProps(role: string): object | undefined {
  if (Platform.OS !== 'web' || !MISSING_KEYS[role]) return undefined;
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== MISSING_KEYS[role] || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  };
}

/** The base of everything that can be pressed. */
export function Tappable({
  label,
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  repeatable,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={(event) => {
        if (!repeatable) absorbSecondTap(event);
        onPress?.(event);
      }}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        hovered && styles.hovered,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...keyboardProps(role)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
