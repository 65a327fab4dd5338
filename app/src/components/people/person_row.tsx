import type { User } from '@vitrine/domain/social/people';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { useMe } from '@/hooks/accounts/use_session';
import { useOpenProfile } from '@/hooks/sharing/use_view_as';
import { FollowButton } from './follow_button';

/** `children` stand in place of the Follow button. */
export function PersonRow({ person, children }: { person: User; children?: ReactNode }): ReactNode {
  const openProfile = useOpenProfile();
  const isMe = useMe().id === person.id;
  return (
    <Row>
      <ListRow
        label={person.displayName}
        hint={`@${person.handle}`}
        leading={<Avatar user={person} />}
        style={styles.person}
        onPress={() => openProfile(person.id)}
      />
      {children ?? (!isMe && <FollowButton key={person.id} compact person={person} />)}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1, borderBottomWidth: 0 } });
