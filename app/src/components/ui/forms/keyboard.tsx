import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/ui/controls/double_tap';

export function InputRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DoubleTapGuard>{children}</DoubleTapGuard>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Shrinks as the keyboard rises, so that a footer or composer at its end stays in view. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  // The keyboard covers the home bar, so the footer's room for it is given back.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Room for a footer, and for a field's error, between the caret and the keyboard. */
const CARET_CLEARANCE = 120;

/** Brings the field being typed in into view, which iOS does not do when its room shrinks. */
export function FieldScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
