import type { User } from '@vitrine/domain/social/people';
import { formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ShareButton } from '@/components/sharing/share_button';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import { TOUCH_TARGET } from '@/theme/theme';
import { FollowButton } from './follow_button';
import { FoldedText } from '@/components/ui/folded_text';
import { ReputationLine } from '@/components/reviews/reputation_line';

function Count({ count, noun, onPress }: { count: number; noun: string; onPress(): void }): ReactNode {
  return (
    <Tappable label={null} style={styles.count} onPress={onPress}>
      <Text size="small">
        <Text size="small" weight="bold">
          {formatCount(count)}
        </Text>{' '}
        {noun}
      </Text>
    </Tappable>
  );
}

function OwnActions({ person }: { person: User }): ReactNode {
  const navigation = useNavigate();
  return (
    <Row>
      <Button
        grow
        compact
        variant="secondary"
        label="Edit profile"
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <IconButton
        icon="eye-outline"
        label="View as a visitor"
        onPress={() => navigation.push('User', { id: person.id, as: 'visitor' })}
      />
      <IconButton
        icon="magnify"
        label="Search all my items"
        onPress={() => navigation.navigate('MyItems', {})}
      />
      <IconButton icon="chart-bar" label="Stats" onPress={() => navigation.navigate('Stats', {})} />
    </Row>
  );
}

function VisitorActions({ person }: { person: User }): ReactNode {
  const navigation = useNavigate();
  const safety = useSafetyActions({ targetKind: 'user', targetId: person.id, userId: person.id });
  return (
    <Row>
      <FollowButton grow person={person} />
      <Button
        grow
        variant="secondary"
        label="Message"
        onPress={() => navigation.navigate('NewMessage', { userId: person.id })}
      />
      <MoreButton title={`@${person.handle}`} actions={safety} />
    </Row>
  );
}

export function ProfileHeader({ person, as }: { person: User; as?: 'visitor' }): ReactNode {
  const navigation = useNavigate();
  const { id, displayName, handle, bio, followerCount, followingCount } = person;
  const isMe = useMe().id === id;
  return (
    <Column gap="xs">
      <Row gap="md" style={styles.top}>
        <Avatar user={person} size={68} />
        <Column gap="none" grow>
          <Row gap="none" style={styles.top}>
            <Column gap="none" grow>
              <Text size="title" weight="bold">
                {displayName}
              </Text>
              <Text size="small" color="muted" numberOfLines={1}>
                @{handle}
              </Text>
            </Column>
            <ShareButton target={{ user: person }} />
          </Row>
          <FoldedText text={bio} />
          <Row wrap gap="md" style={styles.counts}>
            <Count
              count={followerCount}
              noun={followerCount === 1 ? 'follower' : 'followers'}
              onPress={() => navigation.push('Followers', { id })}
            />
            <Count
              count={followingCount}
              noun="following"
              onPress={() => navigation.push('Following', { id })}
            />
          </Row>
        </Column>
      </Row>
      <ReputationLine userId={id} />
      {isMe ? !as && <OwnActions person={person} /> : <VisitorActions person={person} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  counts: { rowGap: 0 },
  count: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
