import { MODE_LABELS, VISIBILITY_LABELS } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FollowCollectionButton } from '@/components/sharing/follow_collection_button';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';
import { useNavigate } from '@/hooks/use_navigate';
import { space, TOUCH_TARGET } from '@/theme/theme';
import type { HeadingProps } from '../browsing/collection_card';

/** One line in place of the collection's card, so that a whole page fits under it. */
export function BinderHeading({ collection, isOwner, view, onAdd }: HeadingProps): ReactNode {
  const navigation = useNavigate();
  const { owner, mode, visibility, itemCount, followerCount } = collection;
  const facts = [
    MODE_LABELS[mode],
    countOf(itemCount, 'item'),
    followerCount > 0 && countOf(followerCount, 'follower'),
  ];
  return (
    <Row style={styles.heading}>
      <Tappable
        label={null}
        onPress={() => navigation.push('User', { id: owner.id, as: view.as })}
        style={styles.owner}
      >
        <Avatar user={owner} size={36} />
        <Column gap="none" grow>
          <Row gap="xs">
            <Text size="small" weight="bold" numberOfLines={1} style={styles.handle}>
              @{owner.handle}
            </Text>
            {visibility !== 'community' && (
              <Icon name={VISIBILITY_ICONS[visibility]} label={VISIBILITY_LABELS[visibility]} size={14} />
            )}
          </Row>
          <Text size="caption" color="muted" numberOfLines={2}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Tappable>
      {isOwner ? (
        <Button compact icon="camera-plus" label="Add items" onPress={onAdd} />
      ) : (
        <FollowCollectionButton brief collection={collection} linkKey={view.key} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.md },
  owner: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  handle: { flexShrink: 1 },
});
