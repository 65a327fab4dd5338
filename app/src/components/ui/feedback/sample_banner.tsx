import { createContext, use, type ReactNode } from 'react';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Text } from '@/components/ui/text';

/** Whether the server holds the demo's made-up community. */
export const SampleData = createContext(false);

export function SampleBanner(): ReactNode {
  const styles = useStyles();
  if (!use(SampleData)) return null;
  return (
    <Text
      color="onGold"
      size="caption"
      weight="semibold"
      centered
      maxFontSizeMultiplier={1.2}
      style={styles.banner}
    >
      Sample data. All of it goes when the demo stops.
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { paddingVertical: 2, paddingHorizontal: space.xs, backgroundColor: colors.gold },
}));
