import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/hooks/feedback';
import { useHeaderEdge } from '@/hooks/use_header_edge';
import { NARROW_WIDTH, raised, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { OverLayers } from '@/components/ui/overlays/layer';
import { Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';

function Note({
  text1,
  isVisible,
  hide,
  props,
}: ToastConfigParams<{ action?: ToastAction; failed?: boolean }>): ReactNode {
  const styles = useStyles();
  const { action, failed } = props;
  if (!isVisible) return null;
  return (
    <Row role="alert" style={[styles.note, failed && styles.failed]}>
      <Text size="small" weight="semibold" color={failed ? 'onDanger' : 'onCard'} style={styles.message}>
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
          <Text weight="bold" color={failed ? 'onDanger' : 'gold'}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

/** Shows what `announce` says. It slides out from under the header, so it never covers it. */
export function Toasts(): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + useHeaderEdge();
  return (
    <OverLayers>
      <View style={[styles.belowHeader, { top }]}>
        <Toast type="note" config={{ note: (params) => <Note {...params} /> }} topOffset={space.sm} />
      </View>
    </OverLayers>
  );
}

const useStyles = createStyles((colors) => ({
  belowHeader: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  note: {
    ...raised(colors.trim),
    width: '92%',
    maxWidth: NARROW_WIDTH,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
  },
  failed: { ...raised(colors.line), backgroundColor: colors.danger },
  message: { flex: 1, minWidth: 0, paddingVertical: space.sm },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
}));
