import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

export function Remarks({ remarks }: { remarks: string[] }): ReactNode {
  const styles = useStyles();
  if (remarks.length === 0) return null;
  return (
    <Column gap="sm" style={styles.panel}>
      {remarks.map((remark) => (
        <Row key={remark} style={styles.remark}>
          <Icon name="information-outline" size={20} />
          <Column grow>
            <Text size="small">{remark}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { backgroundColor: colors.field, padding: space.md },
  remark: { alignItems: 'flex-start' },
}));
