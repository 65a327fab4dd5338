import { POST_LIMITS, type TaggedItem } from '@vitrine/domain/social/posts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CollectionSelect } from '@/components/collections/collection_select';
import { ItemPicture } from '@/components/collections/item_picture';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Text } from '@/components/ui/text';
import { useTaggableItems } from '@/hooks/posts/use_taggable_items';

function ItemChoices({
  collectionId,
  onPick,
}: {
  collectionId: string;
  onPick(item: TaggedItem): void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <View>
      <SearchBox label="Search this collection" value={typed} onChange={setTyped} />
      <Loaded query={useTaggableItems(collectionId, typed)}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((item) => (
              <ListRow
                key={item.id}
                label={item.title}
                leading={<ItemPicture item={item} edge={40} />}
                onPress={() => onPick(item)}
              />
            ))
          ) : (
            <Text color="muted">{typed ? 'Nothing matches.' : 'This collection has no items yet.'}</Text>
          )
        }
      </Loaded>
    </View>
  );
}

interface Props {
  value: TaggedItem[];
  onChange(items: TaggedItem[]): void;
  /** The collection to offer first. */
  startIn?: string;
}

export function TagField({ value, onChange, startIn }: Props): ReactNode {
  const [picking, setPicking] = useState(false);
  const [collectionId, setCollectionId] = useState(startIn);
  const without = (item: TaggedItem): TaggedItem[] => value.filter(({ id }) => id !== item.id);

  function pick(item: TaggedItem): void {
    setPicking(false);
    onChange([...without(item), item]);
  }

  return (
    <Field label="Tagged items" hint="A tag shows only to people who may see that item.">
      <ChipRow>
        {value.map((item) => (
          <Chip
            key={item.id}
            selected
            role="checkbox"
            icon="close"
            label={item.title}
            onPress={() => onChange(without(item))}
          />
        ))}
      </ChipRow>
      {picking ? (
        <Column>
          <CollectionSelect justLooking value={collectionId} onChange={setCollectionId} />
          {collectionId && <ItemChoices collectionId={collectionId} onPick={pick} />}
        </Column>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="tag-outline"
          label="Tag an item"
          disabled={value.length >= POST_LIMITS.taggedItems}
          onPress={() => setPicking(true)}
        />
      )}
    </Field>
  );
}
