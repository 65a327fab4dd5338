import type { ReactNode } from 'react';
import { ItemActions } from '@/components/collections/arranging/item_actions';
import { ItemFacts } from '@/components/collections/arranging/item_facts';
import { PrivatePanel } from '@/components/collections/arranging/private_panel';
import { ModeBadge } from '@/components/collections/mode_badge';
import { PhotoCarousel } from '@/components/media/photo_viewer';
import { ItemReactions } from '@/components/sharing/item_reactions';
import { ShareButton } from '@/components/sharing/share_button';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list_row';
import { Loaded } from '@/components/ui/loaded';
import { Screen, Scroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCollection, useItem } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function ItemScreen({ params: { id, key, as } }: ScreenProps<'Item'>): ReactNode {
  const navigation = useNavigate();
  const query = useItem(id, { key, as });
  const collection = useCollection(query.data?.collectionId, { key, as }).data;
  return (
    <Screen
      title="Item"
      actions={query.data && collection && <ShareButton target={{ item: query.data, collection }} />}
    >
      <Loaded query={query} skeleton="page">
        {(item) => (
          <Scroll>
            <PhotoCarousel urls={item.photoUrls} placeholders={item.placeholders} category={item.category} />
            <Text role="heading" size="display" weight="bold" centered>
              {item.title}
            </Text>
            {collection && (
              <>
                <ItemReactions item={item} collection={collection} linkKey={key} />
                <ListRow
                  label={collection.name}
                  hint={`@${collection.owner.handle}`}
                  trailing={<ModeBadge mode={collection.mode} />}
                  onPress={() => navigation.navigate('Collection', { id: collection.id, key, as })}
                />
                <ItemActions item={item} collection={collection} />
              </>
            )}
            <ItemFacts item={item} />
            {item.notes ? <Text selectable>{item.notes}</Text> : null}
            <Row wrap>
              {item.tags.map((tag) => (
                <Chip
                  key={tag}
                  label={`#${tag}`}
                  onPress={() => navigation.push('Collection', { id: item.collectionId, key, as, tag })}
                />
              ))}
            </Row>
            {item.private && <PrivatePanel facts={item.private} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
