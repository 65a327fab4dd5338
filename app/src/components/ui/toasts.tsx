import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/hooks/feedback';
import { colors, NARROW_WIDTH, raised, space, TOUCH_TARGET } from '@/theme/theme';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

function note({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction; failed?: boolean }>): ReactNode {
  const { action, failed } = props;
  if (!isVisible) return null;
  return (
    <Row role="alert" style={[styles.note, failed && styles.failed]}>
      <Text size="small" weight="semibold" color="paper" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Tappable
          label={action.label}
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text weight="bold" color="goldOnInk">
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

/** Shows what `announce` says, just under the header, where it covers no button. */
export function Toasts(): ReactNode {
  return <Toast type="note" config={{ note }} topOffset={useSafeAreaInsets().top + 68} />;
}

const styles = StyleSheet.create({
  note: {
    ...raised(colors.trim),
    width: '92%',
    maxWidth: NARROW_WIDTH,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    backgroundColor: colors.ink,
  },
  failed: { ...raised(colors.ink), backgroundColor: colors.danger },
  message: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
