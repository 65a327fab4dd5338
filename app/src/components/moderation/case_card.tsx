import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { shortAge } from '@/utils/age';

interface Props {
  kind: string;
  since: string;
  /** Who complains, as a heading for their words. */
  complainant: string;
  complaint: string;
  /** What the complaint is about. */
  children: ReactNode;
  actions: ReactNode;
}

/** One thing for a moderator to decide. */
export function CaseCard({ kind, since, complainant, complaint, children, actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column role="article" style={styles.card}>
      <Row spread>
        <Badge strong label={kind} />
        <Text size="small" color="muted">
          {shortAge(since)}
        </Text>
      </Row>
      {children}
      <Column gap="none" style={styles.complaint}>
        <Text size="small" weight="bold">
          {complainant}
        </Text>
        <Text selectable>{complaint}</Text>
      </Column>
      <Row wrap>{actions}</Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginTop: space.md, padding: space.md, borderWidth: BORDER, borderColor: colors.line },
  complaint: { padding: space.md, backgroundColor: colors.field },
}));
