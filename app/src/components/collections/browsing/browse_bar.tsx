import type { Collection } from '@vitrine/domain/collections/collections';
import { CHOICE_FILTERS, chosenValues, SWITCH_FILTERS } from '@vitrine/domain/collections/item_search';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { BarcodeButton } from '@/components/scans/barcode_button';
import { Chip } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { SearchBox } from '@/components/ui/forms/search_box';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { Layout } from '@/hooks/collections/browsing/use_layout';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { VIEW_ICONS } from '@/const/view_icons';
import { ViewMenu } from './view_menu';
import { CountPill } from './count_pill';
import { FLAG_LABELS, valueLabel } from './filter_labels';
import { OfflineNotice } from './offline_notice';

function ActiveFilters({ browse }: { browse: Browse }): ReactNode {
  const styles = useStyles();
  const choices = CHOICE_FILTERS.flatMap((filter) =>
    chosenValues(browse.filters, filter).map((value) => ({
      label: valueLabel(filter, value),
      onPress: () => browse.toggleChoice(filter, value),
    })),
  );
  const flags = SWITCH_FILTERS.filter((flag) => browse.filters[flag]).map((flag) => ({
    label: FLAG_LABELS[flag],
    onPress: () => browse.toggleFlag(flag),
  }));
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {[...flags, ...choices].map((chip, index) => (
        <Chip key={index} selected role="checkbox" icon="close" {...chip} />
      ))}
    </ScrollView>
  );
}

interface Props {
  browse: Browse;
  collection?: Collection;
  layout: Layout;
  offersBinder: boolean;
  onFilter(): void;
}

export function BrowseBar({ browse, collection, layout, offersBinder, onFilter }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.bar}>
      <CountPill browse={browse} collection={collection} />
      <Column gap="none">
        <Row gap="none" style={styles.tools}>
          <SearchBox
            label={collection ? 'Search this collection' : 'Search items'}
            autoFocus={layout.searching}
            value={browse.text}
            onChange={browse.setText}
            style={styles.search}
          />
          {!collection && <BarcodeButton onCode={browse.setText} />}
          {offersBinder && (
            <IconButton
              icon={VIEW_ICONS.binder}
              label="Show as a binder"
              onPress={() => layout.show('binder')}
            />
          )}
          <ViewMenu layout={layout} />
          <IconButton
            icon="filter-variant"
            label="Sort and filter"
            count={browse.filterCount}
            onPress={onFilter}
          />
        </Row>
        <OfflineNotice browse={browse} />
        {browse.filterCount > 0 && <ActiveFilters browse={browse} />}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  // It reaches into the margins, to cover the tiles that pass under it.
  bar: { marginHorizontal: -space.sm, padding: space.sm, backgroundColor: colors.background },
  tools: { marginRight: -space.sm },
  search: { flex: 1, marginRight: space.xs },
  chips: { gap: space.sm },
}));
