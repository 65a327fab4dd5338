import type { User } from '@vitrine/domain/social/people';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import { FollowButton } from './follow_button';

export function PersonRow({ person }: { person: User }): ReactNode {
  const navigation = useNavigate();
  return (
    <Row>
      <ListRow
        label={person.displayName}
        hint={`@${person.handle}`}
        leading={<Avatar user={person} />}
        style={styles.person}
        onPress={() => navigation.push('User', { id: person.id })}
      />
      {useMe().id !== person.id && <FollowButton key={person.id} compact person={person} />}
    </Row>
  );
}

const styles = StyleSheet.create({ person: { flex: 1, borderBottomWidth: 0 } });
