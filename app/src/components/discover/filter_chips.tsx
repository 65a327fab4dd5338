import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import { MODE_LABELS } from '@vitrine/domain/collections/collections';
import type { SearchFilters } from '@vitrine/domain/social/discover';
import { LISTING_TYPE_LABELS } from '@vitrine/domain/market/listings';
import { formatMoney } from '@vitrine/domain/core/money';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, choicesOf } from '@/components/ui/controls/chip';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useCurrency } from '@/hooks/use_server_info';
import { space } from '@/theme/theme';
import { PriceRangeForm, type PriceRange } from './price_range_form';

interface ChoiceChipProps<Value extends string> {
  name: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function ChoiceChip<Value extends string>({
  name,
  labels,
  value,
  onChange,
}: ChoiceChipProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (chosen: Value | undefined): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        label={value ? labels[value] : name}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        <RadioList<Value | undefined>
          labelHidden
          label={name}
          choices={[{ value: undefined, label: 'Any' }, ...choicesOf(labels)]}
          value={value}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

function rangeText({ minCents, maxCents }: PriceRange, currency: string): string | undefined {
  const [from, to] = [minCents, maxCents].map((cents) =>
    cents === undefined ? undefined : formatMoney(cents, currency),
  );
  if (from && to) return `${from} to ${to}`;
  return from ? `From ${from}` : to && `Up to ${to}`;
}

function PriceChip({ range, onChange }: { range: PriceRange; onChange(range: PriceRange): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const label = rangeText(range, useCurrency());
  const apply = (chosen: PriceRange): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip label={label ?? 'Price'} selected={label !== undefined} onPress={() => setOpen(true)} />
      <Sheet open={open} title="Price" onClose={() => setOpen(false)}>
        <PriceRangeForm range={range} onApply={apply} />
      </Sheet>
    </>
  );
}

export function FilterChips({
  filters,
  onChange,
}: {
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}): ReactNode {
  const change = (changes: SearchFilters): void => onChange({ ...filters, ...changes });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        selected={Object.values(filters).every((value) => value === undefined)}
        onPress={() => onChange({})}
      />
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
