import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER, CARD_RADIUS, narrow, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import type { SheetProps } from './sheet';
import { Text } from '@/components/ui/text';
import { InputKind, type InputProps } from '@/components/ui/forms/text_field';

const isWeb = Platform.OS === 'web';
// The sheet's own input throws on blur in a browser.
const SheetInput = (isWeb ? TextInput : BottomSheetTextInput) as ComponentType<InputProps>;

export default function SheetPanel({
  title,
  onClose,
  swipeable,
  footer,
  children,
}: SheetProps & { swipeable: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={styles.scrim}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose={swipeable}
          enableContentPanningGesture={!isWeb}
          keyboardBlurBehavior="restore"
          topInset={insets.top + space.xxl}
          animationConfigs={{ duration: 180 }}
          onClose={onClose}
          backgroundComponent={null}
          handleComponent={Grip}
          style={styles.panel}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column style={[styles.content, { paddingBottom: (footer ? 0 : insets.bottom) + space.lg }]}>
              <Row spread>
                <Text role="heading" size="title" weight="bold" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
              </Row>
              <InputKind value={SheetInput}>{children}</InputKind>
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer && (
        <Row gap="md" style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
          {footer}
        </Row>
      )}
    </GestureHandlerRootView>
  );
}

function Grip(): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.gripArea}>
      <Column style={styles.grip} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...narrow, flex: 1, pointerEvents: 'box-none' },
  panel: {
    backgroundColor: colors.background,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    boxShadow: `0 0 0 ${BORDER}px ${colors.line}`,
  },
  footer: {
    ...narrow,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: BORDER,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  gripArea: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.xs },
  grip: { width: 44, height: 4, backgroundColor: colors.line },
  content: { paddingHorizontal: space.lg },
  title: { flex: 1, minWidth: 0 },
  close: { marginRight: -space.sm },
}));
