import type { User } from '@vitrine/domain/people';
import { countOf, formatCount } from '@vitrine/domain/wording';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon_button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useNavigate } from '@/hooks/use_navigate';
import { FollowButton } from './follow_button';

export function ProfileHeader({ person }: { person: User }): ReactNode {
  const navigation = useNavigate();
  const isMe = useMe().id === person.id;
  return (
    <Column>
      <Row gap="md">
        <Avatar user={person} size={68} />
        <Column gap="none" grow>
          <Text size="title" weight="bold">
            {person.displayName}{' '}
            <Text size="small" color="muted">
              @{person.handle}
            </Text>
          </Text>
          {person.bio !== '' && <Text size="small">{person.bio}</Text>}
          <Text size="small">
            {countOf(person.followerCount, 'follower')} · {formatCount(person.followingCount)} following
          </Text>
        </Column>
        {isMe && (
          <IconButton
            icon="pencil"
            label="Edit profile"
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        )}
      </Row>
      {!isMe && <FollowButton person={person} />}
    </Column>
  );
}
