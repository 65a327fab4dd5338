import type { ViewStyle } from 'react-native';
import { space, TOUCH_TARGET } from './theme';

/** An icon and a few words, with no frame, that a thumb can still hit. */
export const lineControl = {
  minHeight: TOUCH_TARGET,
  minWidth: TOUCH_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
} as const satisfies ViewStyle;
