import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { BORDER, colors, space } from '@/theme/theme';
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

const styles = StyleSheet.create({
  card: { marginTop: space.md, padding: space.md, borderWidth: BORDER, borderColor: colors.ink },
  complaint: { padding: space.md, backgroundColor: colors.field },
});
