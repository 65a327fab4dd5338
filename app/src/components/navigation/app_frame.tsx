import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SampleData } from '@/components/ui/feedback/sample_banner';
import { useServerInfo } from '@/hooks/use_server_info';
import { BORDER, PAGE_WIDTH } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

/** Around every screen: a framed page in a wide window, clear of a notch at the side. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <SampleData value={useServerInfo().data?.sampleData ?? false}>
      <View style={[styles.surround, { paddingLeft: left, paddingRight: right }]}>
        <View style={styles.page}>{children}</View>
      </View>
    </SampleData>
  );
}

const useStyles = createStyles((colors) => ({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colors.field },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: PAGE_WIDTH,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 ${BORDER}px ${colors.line}`,
  },
}));
