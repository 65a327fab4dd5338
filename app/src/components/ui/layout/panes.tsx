import { Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { PaneWidth, usePageWidth } from '@/hooks/use_page_width';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  /** It may come and go, and `children` stay as they are. */
  aside: ReactNode;
  side: 'left' | 'right';
  width: number;
  children: ReactNode;
}

/** A pane of a fixed width beside one that takes the rest. Each is the page to what is in it. */
export function Panes({ aside, side, width, children }: Props): ReactNode {
  const styles = useStyles();
  const rest = usePageWidth() - (aside ? width : 0);
  const pane = aside && (
    <View style={[styles[side], { width }]}>
      <PaneWidth value={width - BORDER}>
        <Suspense>{aside}</Suspense>
      </PaneWidth>
    </View>
  );
  return (
    <View style={styles.panes}>
      {side === 'left' && pane}
      <View style={styles.main}>
        <PaneWidth value={rest}>{children}</PaneWidth>
      </View>
      {side === 'right' && pane}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1, minWidth: 0 },
  left: { borderRightWidth: BORDER, borderColor: colors.line },
  right: { borderLeftWidth: BORDER, borderColor: colors.line },
}));
