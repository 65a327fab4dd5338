import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { MODE_LABELS } from '@vitrine/domain/collections/collections';
import type { SearchFilters } from '@vitrine/domain/social/discover';
import { LISTING_TYPE_LABELS } from '@vitrine/domain/market/listings';
import type { ReactNode } from 'react';
import { PriceChip } from '@/components/listings/price_chip';
import { ChoiceChip, FilterBar } from '@/components/ui/controls/filter_bar';

export function FilterChips({
  filters,
  onChange,
}: {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}): ReactNode {
  const change = (changes: SearchFilters): void => onChange({ ...filters, ...changes });
  return (
    <FilterBar filters={filters} onClear={() => onChange({})}>
      <ChoiceChip
        name="Category"
        labels={CATEGORY_LABELS}
        value={filters.category}
        onChange={(category) => change({ category })}
      />
      <ChoiceChip
        name="Mode"
        labels={MODE_LABELS}
        value={filters.mode}
        onChange={(mode) => change({ mode })}
      />
      <ChoiceChip
        name="Listing type"
        labels={LISTING_TYPE_LABELS}
        value={filters.type}
        onChange={(type) => change({ type })}
      />
      <PriceChip range={filters} onChange={change} />
    </FilterBar>
  );
}
