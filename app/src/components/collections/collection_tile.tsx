import { VISIBILITY_LABELS, type Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Tile } from '@/components/ui/layout/tile';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';
import { useNavigate } from '@/hooks/use_navigate';
import { CollectionCover } from './collection_cover';
import { ModeBadge } from './mode_badge';

interface Props {
  collection: Collection;
  /** In place of the item count. */
  caption?: string;
  /** A second badge, such as "4 new". */
  news?: string;
  as?: 'visitor';
}

export function CollectionTile({
  collection,
  caption = countOf(collection.itemCount, 'item'),
  news,
  as,
}: Props): ReactNode {
  const navigation = useNavigate();
  const { id, name, category, mode, visibility, pinned } = collection;
  const hidden = visibility !== 'community';
  return (
    <Tile
      category={category}
      title={name}
      caption={caption}
      badges={
        <>
          <ModeBadge mode={mode} />
          {news && <Badge strong label={news} />}
        </>
      }
      mark={
        <>
          {pinned && <Icon name="pin" label="Pinned" size={14} />}
          {hidden && (
            <Icon name={VISIBILITY_ICONS[visibility]} label={VISIBILITY_LABELS[visibility]} size={14} />
          )}
        </>
      }
      onPress={() => navigation.push('Collection', as ? { id, as } : { id })}
    >
      <CollectionCover collection={collection} />
    </Tile>
  );
}
