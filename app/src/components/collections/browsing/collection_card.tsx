import { VISIBILITY_LABELS, type Collection, type ViewQuery } from '@vitrine/domain/collections/collections';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import { FollowCollectionButton } from '@/components/sharing/follow_collection_button';
import { FollowerCount } from '@/components/sharing/follower_count';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, CARD_RADIUS, narrow, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { CollectionCover } from '../collection_cover';
import { ModeBadge } from '../mode_badge';
import { FoldedText } from '@/components/ui/folded_text';

const LONG_NAME = 30;

export interface HeadingProps {
  collection: Collection;
  isOwner: boolean;
  view: ViewQuery;
  onAdd(): void;
}

export function CollectionCard({ collection, isOwner, view, onAdd }: HeadingProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const { id, owner, visibility } = collection;
  return (
    <View style={[narrow, styles.card]}>
      <Row gap="md" style={styles.summary}>
        <View style={styles.cover}>
          <CollectionCover collection={collection} />
        </View>
        <Column gap="xs" grow>
          <Text
            role="heading"
            aria-level={2}
            size={collection.name.length > LONG_NAME ? 'body' : 'title'}
            weight="bold"
          >
            {collection.name}
          </Text>
          <Row wrap>
            <ModeBadge mode={collection.mode} />
            <Row gap="xs">
              <Icon name={VISIBILITY_ICONS[visibility]} size={14} color="muted" />
              <Text size="caption" color="muted">
                {VISIBILITY_LABELS[visibility]}
              </Text>
            </Row>
          </Row>
          <FoldedText text={collection.description} />
          {visibility !== 'private' && <FollowerCount collection={collection} isOwner={isOwner} />}
        </Column>
      </Row>
      {isOwner ? (
        <Row gap="none" style={styles.actions}>
          <Button grow compact icon="camera-plus" label="Add items" onPress={onAdd} style={styles.flat} />
          <Button
            compact
            variant="secondary"
            icon="pencil"
            label="Edit"
            onPress={() => navigation.navigate('CollectionEditor', { id })}
            style={[styles.flat, styles.edit]}
          />
          <IconButton
            icon="chart-bar"
            label="Stats"
            onPress={() => navigation.push('Stats', { collectionId: id })}
          />
        </Row>
      ) : (
        <Row style={[styles.actions, styles.visitorActions]}>
          <Tappable
            label={null}
            onPress={() => navigation.push('User', { id: owner.id, as: view.as })}
            style={styles.owner}
          >
            <Avatar user={owner} size={28} />
            <Text size="small" weight="bold" numberOfLines={1} style={styles.handle}>
              @{owner.handle}
            </Text>
          </Tappable>
          <FollowCollectionButton collection={collection} linkKey={view.key} />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderWidth: BORDER + 1,
    borderColor: colors.line,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  summary: { alignItems: 'flex-start', padding: space.md },
  cover: { width: '34%', maxWidth: 128, aspectRatio: 1 },
  actions: { alignItems: 'stretch', borderTopWidth: BORDER, borderColor: colors.line },
  flat: { boxShadow: 'none' },
  edit: { paddingHorizontal: space.lg, borderTopWidth: 0, borderBottomWidth: 0 },
  visitorActions: { padding: space.sm },
  owner: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  handle: { flexShrink: 1 },
}));
