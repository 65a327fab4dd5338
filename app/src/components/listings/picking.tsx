import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Text } from '@/components/ui/text';
import type { PagedQuery } from '@/hooks/use_api';
import { space } from '@/theme/theme';
import { pieceCaption, type Piece } from './piece_row';

interface RowProps {
  piece: Piece;
  price?: string;
  badge?: ReactNode;
  picked: boolean;
  onPress(): void;
}

export function PickRow({ piece, price, badge, picked, onPress }: RowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={picked}
      label={piece.title}
      labelLines={2}
      hint={pieceCaption(piece)}
      leading={<ItemPicture item={piece} edge={56} />}
      trailing={
        <>
          <Column gap="xs" style={styles.end}>
            {price ? <Text weight="bold">{price}</Text> : null}
            {badge}
          </Column>
          <Icon name={picked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        </>
      }
      onPress={onPress}
    />
  );
}

interface ListProps<Entry> {
  query: PagedQuery<Entry>;
  typed: string;
  onType(typed: string): void;
  render(entry: Entry): ReactNode;
  /** For when there is nothing, searched for or not. */
  empty: ReactNode;
}

export function SearchedList<Entry extends { id: string }>({
  typed,
  onType,
  empty,
  ...list
}: ListProps<Entry>): ReactNode {
  return (
    <PagedList
      {...list}
      header={<SearchBox label="Find a piece" value={typed} onChange={onType} style={styles.search} />}
      empty={
        typed.trim() ? (
          <EmptyState icon="magnify" title="Nothing matches" message="Try other words." />
        ) : (
          empty
        )
      }
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' }, search: { marginVertical: space.md } });
