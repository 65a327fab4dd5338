import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { listingChoices, type ChoicesQuery } from '@vitrine/domain/market/listing_choices';
import { LISTING_TYPE_LABELS, type ListingQuery } from '@vitrine/domain/market/listings';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/controls/chip';
import { ChoiceChip, FilterBar, SheetChip } from '@/components/ui/controls/filter_bar';
import { Loaded } from '@/components/ui/feedback/loaded';
import { RadioList } from '@/components/ui/forms/radio_list';
import { SearchBox } from '@/components/ui/forms/search_box';
import { Column } from '@/components/ui/layout/layout';
import { useApiQuery } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { PriceChip } from './price_chip';

export type MarketFilters = Pick<
  ListingQuery,
  'category' | 'set' | 'condition' | 'grade' | 'type' | 'minCents' | 'maxCents' | 'wanted'
>;

interface PickerProps {
  of: ChoicesQuery['of'];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function ListedValuePicker({ of, ...choice }: PickerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const listed = useApiQuery(
    listingChoices,
    { query: { of, q: useDebounced(typed.trim()) } },
    { keepPrevious: true },
  );
  return (
    <Column>
      <SearchBox label={`Find a ${of}`} value={typed} onChange={setTyped} />
      <Loaded query={listed} skeleton="rows">
        {({ values }) => (
          <RadioList
            labelHidden
            label={`Listed ${of}s`}
            hint={values.length === 0 ? `No listing has such a ${of}.` : undefined}
            choices={[undefined, ...values].map((value) => ({ value, label: value ?? 'Any' }))}
            {...choice}
          />
        )}
      </Loaded>
    </Column>
  );
}

export function MarketFilterBar({
  filters,
  onChange,
}: {
  filters: MarketFilters;
  onChange(filters: MarketFilters): void;
}): ReactNode {
  const change = (changes: MarketFilters): void => onChange({ ...filters, ...changes });
  const listedValueChip = (name: string, of: PickerProps['of']): ReactNode => (
    <SheetChip<string | undefined>
      name={name}
      chosen={filters[of]}
      onChange={(value) => change({ [of]: value })}
    >
      {(choose) => <ListedValuePicker of={of} value={filters[of]} onChange={choose} />}
    </SheetChip>
  );
  return (
    <FilterBar filters={filters} onClear={() => onChange({})}>
      <Chip
        role="checkbox"
        label="On my wants"
        selected={filters.wanted}
        onPress={() => change({ wanted: filters.wanted ? undefined : true })}
      />
      <ChoiceChip
        name="Kind"
        labels={CATEGORY_LABELS}
        value={filters.category}
        onChange={(category) => change({ category })}
      />
      {listedValueChip('Set', 'set')}
      <ChoiceChip
        name="Condition"
        labels={CONDITION_LABELS}
        value={filters.condition}
        onChange={(condition) => change({ condition })}
      />
      {listedValueChip('Grade', 'grade')}
      <PriceChip range={filters} onChange={change} />
      <ChoiceChip
        name="Listing type"
        labels={LISTING_TYPE_LABELS}
        value={filters.type}
        onChange={(type) => change({ type })}
      />
    </FilterBar>
  );
}
