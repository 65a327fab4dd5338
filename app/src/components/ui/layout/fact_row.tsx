import type { ReactNode } from 'react';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Row } from './layout';
import { Text } from '@/components/ui/text';

/** A label and its value. It shows nothing without a value. */
export function FactRow({
  label,
  value,
  strong,
}: {
  label: string;
  value: string | number | null | undefined;
  strong?: boolean;
}): ReactNode {
  const styles = useStyles();
  if (value == null || value === '') return null;
  return (
    <Row gap="lg" style={styles.row}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable weight={strong ? 'bold' : 'regular'} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
}));
