import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeaderEdge } from '@/hooks/use_header_edge';
import { useNavigate } from '@/hooks/use_navigate';
import { usePageTitle } from '@/hooks/use_page_title';
import { BORDER, narrow, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { OnAirBar } from '@/components/live/on_air_bar';
import { IconButton } from '@/components/ui/controls/icon_button';
import { AboveKeyboard, FieldScroll } from '@/components/ui/forms/keyboard';
import { Column, Row } from './layout';
import { OfflineBanner } from '@/components/ui/feedback/offline_banner';
import { SampleBanner } from '@/components/ui/feedback/sample_banner';
import { Text } from '@/components/ui/text';

interface FrameProps {
  header?: ReactNode;
  /** An editor's one action, kept above the keyboard. */
  footer?: ReactNode;
  /** In place of a footer: something that makes its own room for the home bar, such as the tab bar. */
  bottom?: ReactNode;
  children: ReactNode;
}

function noteHeaderEdge({ nativeEvent: { layout } }: LayoutChangeEvent): void {
  // A covered screen measures nothing in a browser.
  if (layout.height > 0) useHeaderEdge.setState(layout.y, true);
}

/** A page's skeleton: header, Offline banner, content and footer, clear of the system's bars. */
export function Frame({ header, footer, bottom, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <AboveKeyboard>
        <OnAirBar />
        <SampleBanner />
        {header && (
          <Row gap="none" style={styles.header}>
            {header}
          </Row>
        )}
        <OfflineBanner />
        <View
          role="main"
          onLayout={header ? noteHeaderEdge : undefined}
          style={[styles.content, !footer && bottom === undefined && { paddingBottom: insets.bottom }]}
        >
          {children}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>
            <Row gap="md" style={[narrow, styles.footerRow]}>
              {footer}
            </Row>
          </View>
        )}
        {bottom}
      </AboveKeyboard>
    </View>
  );
}

interface ScreenProps extends Omit<FrameProps, 'header'> {
  title: string;
  /** For the browser's tab, where it can say more than the header. */
  pageTitle?: string;
  /** Editors close with a cross; other screens go back with an arrow. */
  editor?: boolean;
  actions?: ReactNode;
  onBack?(): void;
}

export function Screen({ title, pageTitle, editor, actions, onBack, ...frame }: ScreenProps): ReactNode {
  const styles = useStyles();
  usePageTitle(pageTitle ?? title);
  const navigation = useNavigate();
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
  const header = (
    <>
      <IconButton
        icon={editor ? 'close' : 'arrow-left'}
        label={editor ? 'Close' : 'Back'}
        onPress={onBack ?? leave}
      />
      <Text
        role="heading"
        size="title"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </>
  );
  return <Frame header={header} {...frame} />;
}

/** A scrolling column with the page's margins, narrow in a wide window. */
export function Scroll({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <FieldScroll keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
      <Column padded gap="lg" style={[narrow, styles.scroll]}>
        {children}
      </Column>
    </FieldScroll>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 54, paddingHorizontal: space.xs, borderBottomWidth: BORDER, borderColor: colors.line },
  title: { flex: 1, marginLeft: space.xs },
  content: { flex: 1 },
  scroll: { flexGrow: 1 },
  footerRow: { paddingHorizontal: space.lg },
  footer: {
    paddingTop: space.md,
    borderWidth: BORDER,
    borderBottomWidth: 0,
    borderColor: colors.line,
    borderTopLeftRadius: space.md,
    borderTopRightRadius: space.md,
  },
}));
