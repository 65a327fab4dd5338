import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { announceError, announceSaved } from '@/hooks/feedback';
import { space } from '@/theme/theme';

interface Props {
  person: UserSummary;
  action: string;
  /** Said once it is lifted. */
  done: string;
  lift: { isPending: boolean; mutateAsync(input: { params: { id: string } }): Promise<unknown> };
}

/** Someone who is blocked or suspended, with the button that lifts it. */
export function RestrictedPerson({ person, action, done, lift }: Props): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Avatar user={person} />
      <Text weight="semibold" style={styles.handle}>
        @{person.handle}
      </Text>
      <Button
        compact
        needsNetwork
        variant="secondary"
        label={action}
        busy={lift.isPending}
        onPress={() =>
          lift.mutateAsync({ params: { id: person.id } }).then(() => announceSaved(done), announceError)
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.md }, handle: { flex: 1, minWidth: 0 } });
