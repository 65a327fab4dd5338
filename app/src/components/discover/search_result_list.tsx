import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import type { SearchFilters, SearchResults } from '@vitrine/domain/social/discover';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemTile } from '@/components/collections/item_tile';
import { ListingTile } from '@/components/listings/listing_tile';
import { PersonRow } from '@/components/people/person_row';
import { SharedChecklists } from '@/components/checklists/shared_checklists';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column, Row } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useSearch } from '@/hooks/discover/use_discover';
import { useOpenItem } from '@/hooks/collections/item/use_item_trail';
import { usePageWidth } from '@/hooks/use_page_width';
import { space } from '@/theme/theme';
import { tileWithOwner } from './discover_shelves';

type Kind = keyof SearchResults;

const TITLES: Record<Kind, string> = {
  people: 'People',
  collections: 'Collections',
  listings: 'Listings',
  items: 'Items',
};
const KINDS = Object.keys(TITLES) as Kind[];
/** For each kind, until one kind is opened. */
const PREVIEW_SIZE = 4;
const MIN_TILE_WIDTH = 200;

function Results({ kind, results, count }: { kind: Kind; results: SearchResults; count: number }): ReactNode {
  const open = useOpenItem({ items: results.items });
  const across = Math.max(2, Math.floor(usePageWidth() / MIN_TILE_WIDTH));
  const grid = <Entry extends { id: string }>(
    entries: Entry[],
    render: (entry: Entry) => ReactNode,
  ): ReactNode => (
    <View style={styles.grid}>
      {entries.slice(0, count).map((entry) => (
        <View key={entry.id} style={[styles.cell, { width: `${100 / across}%` }]}>
          {render(entry)}
        </View>
      ))}
    </View>
  );
  if (kind === 'people')
    return results.people.slice(0, count).map((person) => <PersonRow key={person.id} person={person} />);
  if (kind === 'collections') return grid(results.collections, tileWithOwner);
  if (kind === 'listings') return grid(results.listings, (listing) => <ListingTile listing={listing} />);
  return grid(results.items, (item) => <ItemTile item={item} onPress={() => open(item)} />);
}

export function SearchResultList({ search }: { search: SearchFilters }): ReactNode {
  const asked = JSON.stringify(search);
  const [opened, setOpened] = useState<{ kind: Kind; asked: string }>();
  const only = opened?.asked === asked ? opened.kind : undefined;
  const count = only ? MAX_PAGE_SIZE : PREVIEW_SIZE;
  const query = useSearch(search, only ? count : count + 1);

  const section = (kind: Kind, results: SearchResults): ReactNode => (
    <Column key={kind} gap="xs">
      <Row spread>
        <SectionTitle>{TITLES[kind]}</SectionTitle>
        {(only || results[kind].length > count) && (
          <Button
            compact
            variant="quiet"
            label={only ? 'All results' : `More ${kind}`}
            onPress={() => setOpened(only ? undefined : { kind, asked })}
          />
        )}
      </Row>
      <Results kind={kind} results={results} count={count} />
      {results[kind].length === MAX_PAGE_SIZE && (
        <Text color="muted" centered>
          Add a word or a filter to find others.
        </Text>
      )}
    </Column>
  );

  return (
    <Loaded query={query} skeleton="tiles">
      {(results) => {
        const kinds = (only ? [only] : KINDS).filter((kind) => results[kind].length > 0);
        const nothing = kinds.length === 0 && (
          <EmptyState
            icon="magnify"
            title="Nothing matches"
            message="Try fewer words, or take a filter off."
          />
        );
        return (
          <>
            {kinds.map((kind) => section(kind, results))}
            {search.q && !only ? <SharedChecklists q={search.q} otherwise={nothing} /> : nothing}
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
