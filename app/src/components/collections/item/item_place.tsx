import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';
import { useNavigate } from '@/hooks/use_navigate';
import { CollectionCover } from '../collection_cover';
import { ModeBadge } from '../mode_badge';
import { PocketLink } from './pocket_link';

const PICTURE = 44;

interface Props {
  collection: Collection;
  pocket: number | null;
  withOwner: boolean;
  view: ViewQuery;
}

/** Where an item stands, and whose it is. */
export function ItemPlace({ collection, pocket, withOwner, view }: Props): ReactNode {
  const navigation = useNavigate();
  const { id, name, mode, itemCount, owner } = collection;
  return (
    <View>
      <ListRow
        role="link"
        label={name}
        hint={countOf(itemCount, 'item')}
        leading={
          <View style={styles.cover}>
            <CollectionCover collection={collection} edge={PICTURE} />
          </View>
        }
        trailing={
          <View>
            <ModeBadge mode={mode} />
          </View>
        }
        onPress={() => navigation.navigate('Collection', { id, ...view })}
      />
      {typeof pocket === 'number' && <PocketLink pocket={pocket} collection={collection} view={view} />}
      {withOwner && (
        <ListRow
          role="link"
          label={owner.displayName}
          hint={`@${owner.handle}`}
          leading={<Avatar user={owner} size={PICTURE} />}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('User', { id: owner.id, as: view.as })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { width: PICTURE, height: PICTURE, overflow: 'hidden' } });
