import type { SearchFilters } from '@vitrine/domain/social/discover';
import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { DiscoverBanner } from '@/components/discover/discover_banner';
import { DiscoverShelves } from '@/components/discover/discover_shelves';
import { FilterChips } from '@/components/discover/filter_chips';
import { SearchResultList } from '@/components/discover/search_result_list';
import { TabPage } from '@/components/navigation/tab_page';
import { Column } from '@/components/ui/layout/layout';
import { useRefresh } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useRefreshOnFocus } from '@/hooks/use_refresh_on_focus';
import { space } from '@/theme/theme';

const SHOWN = ['discover', 'sharing'] as const;

export default function DiscoverScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [pulled, setPulled] = useState(false);
  const refresh = useRefresh();
  useRefreshOnFocus(SHOWN);
  const search = { ...filters, q: useDebounced(typed.trim()) || undefined };
  const searching = Object.values(search).some((value) => value !== undefined);
  const pull = (): void => {
    setPulled(true);
    void refresh(...SHOWN).finally(() => setPulled(false));
  };
  return (
    <TabPage name="Discover">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl refreshing={pulled} onRefresh={pull} />}
      >
        <DiscoverBanner value={typed} onChange={setTyped} />
        <FilterChips filters={filters} onChange={setFilters} />
        <Column gap="lg" style={styles.content}>
          {searching ? <SearchResultList search={search} /> : <DiscoverShelves />}
        </Column>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingBottom: space.xl } });
