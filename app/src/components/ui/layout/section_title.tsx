import type { ReactNode } from 'react';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Text } from '@/components/ui/text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" aria-level={2} weight="bold" style={styles.title}>
      {children}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  title: { paddingLeft: space.sm, borderLeftWidth: 4, borderColor: colors.trim },
}));
