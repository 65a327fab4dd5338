import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout/layout';

/** Fields side by side. An error under one leaves the other where it is. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.pair}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

export const share = StyleSheet.create({ one: { flex: 1, minWidth: 0 }, two: { flex: 2, minWidth: 0 } });
