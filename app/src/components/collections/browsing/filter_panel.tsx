import {
  CHOICE_FILTERS,
  FLAG_FILTERS,
  ItemSort,
  SORTS,
  VISITOR_FILTERS,
} from '@vitrine/domain/collections/item_search';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipChoice, ChipRow, choicesOf } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/forms/field';
import { Loaded } from '@/components/ui/feedback/loaded';
import { useFacets, useMatchCount, type Browse } from '@/hooks/collections/browsing/use_browse';
import { FacetGroup } from './facet_group';
import { FLAG_LABELS } from './filter_labels';

export function FilterButtons({ browse, onDone }: { browse: Browse; onDone(): void }): ReactNode {
  const count = useMatchCount(browse).data;
  return (
    <>
      {browse.filterCount > 0 && <Button variant="secondary" label="Clear" onPress={browse.clearFilters} />}
      <Button grow label={count ? `Show ${countOf(count.items, 'item')}` : 'Done'} onPress={onDone} />
    </>
  );
}

/** Each choice applies at once, and the counts follow it. */
export function FilterPanel({ browse, isOwner }: { browse: Browse; isOwner: boolean }): ReactNode {
  const facets = useFacets(browse);
  const sorts = ItemSort.options
    .filter((sort) => isOwner || !SORTS[sort].ownerOnly)
    .map((sort) => ({
      value: sort,
      label: SORTS[sort].label,
      icon: SORTS[sort].ownerOnly && ('lock' as const),
    }));
  const flags = FLAG_FILTERS.filter((flag) => isOwner || (flag !== 'sold' && flag !== 'needsPhoto'));
  return (
    <>
      <ChipChoice
        label="Sort by"
        choices={sorts}
        value={browse.sort}
        onChange={(sort) => browse.setSort(sort)}
      />
      <ChipChoice
        label="Order"
        choices={choicesOf(SORTS[browse.sort].orderLabels)}
        value={browse.order}
        onChange={(order) => browse.setSort(browse.sort, order)}
      />
      <Loaded query={facets}>
        {(counts) => (
          <>
            <Field label="Show only">
              <ChipRow>
                {!isOwner &&
                  VISITOR_FILTERS.map((flag) => (
                    <Chip
                      key={flag}
                      role="checkbox"
                      label={FLAG_LABELS[flag]}
                      selected={browse.filters[flag] === true}
                      onPress={() => browse.toggleFlag(flag)}
                    />
                  ))}
                {flags.map((flag) => (
                  <Chip
                    key={flag}
                    role="checkbox"
                    icon={flag === 'sold' ? 'lock' : undefined}
                    label={`${FLAG_LABELS[flag]} (${formatCount(counts.flags[flag] ?? 0)})`}
                    selected={browse.filters[flag] === true}
                    onPress={() => browse.toggleFlag(flag)}
                  />
                ))}
              </ChipRow>
            </Field>
            {CHOICE_FILTERS.map((filter) => (
              <FacetGroup key={filter} browse={browse} filter={filter} counts={counts.choices[filter]} />
            ))}
          </>
        )}
      </Loaded>
    </>
  );
}
