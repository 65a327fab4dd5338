import type { Card, CardKind } from '@vitrine/domain/social/chat';
import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/layout/tile';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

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
  const open = (): void =>
    kind === 'listing' || kind === 'offer'
      ? navigate(kind === 'offer' ? 'Offer' : 'Listing', { id })
      : navigate(kind === 'item' ? 'Item' : 'Collection', { id, key });
  return (
    <Tile category={category} title={title} caption={caption} onPress={open} style={styles.tile}>
      <ItemPicture item={card} />
    </Tile>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: 180 },
  missing: { padding: space.sm, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.muted },
}));
