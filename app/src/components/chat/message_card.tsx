import type { Card, CardKind } from '@vitrine/domain/social/chat';
import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/layout/tile';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ListRow } from '@/components/ui/layout/list_row';

export function MessageCard({ kind, card }: { kind: CardKind; card: Card | null }): ReactNode {
  const styles = useStyles();
  const { navigate } = useNavigate();
  if (!card) {
    return (
      <Text size="small" weight="italic" color="muted" style={styles.missing}>
        This {kind} is gone, or is not shared with you.
      </Text>
    );
  }
  const { id, key, title, caption, category } = card;
  // Its terms are a sentence, which a tile would cut short.
  if (kind === 'offer')
    return (
      <ListRow
        label={title}
        hint={caption}
        leading={<ItemPicture item={card} edge={56} />}
        style={styles.offer}
        onPress={() => navigate('Offer', { id })}
      />
    );
  const open = (): void =>
    kind === 'listing'
      ? navigate('Listing', { id })
      : navigate(kind === 'item' ? 'Item' : 'Collection', { id, key });
  return (
    <Tile category={category} title={title} caption={caption} onPress={open} style={styles.tile}>
      <ItemPicture item={card} />
    </Tile>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: 180 },
  offer: {
    width: 240,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderWidth: BORDER,
    borderBottomWidth: BORDER,
    borderColor: colors.line,
  },
  missing: { padding: space.sm, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
}));
