import type { UserSummary } from '@vitrine/domain/accounts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged_list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useBlockedUsers, useUnblock } from '@/hooks/people/use_people';
import { space } from '@/theme/theme';

function BlockedRow({ person }: { person: UserSummary }): ReactNode {
  const unblock = useUnblock();
  const lift = (): void =>
    void unblock
      .mutateAsync({ params: { id: person.id } })
      .then(() => announceSaved(`Unblocked ${person.handle}.`), announceError);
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
        label="Unblock"
        busy={unblock.isPending}
        onPress={lift}
      />
    </Row>
  );
}

export default function BlockedUsersScreen(): ReactNode {
  return (
    <Screen title="Blocked users">
      <PagedList
        query={useBlockedUsers()}
        render={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile, or on anything of theirs."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: space.md }, handle: { flex: 1 } });
