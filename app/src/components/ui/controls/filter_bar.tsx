import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { space } from '@/theme/theme';
import { Chip, choicesOf } from './chip';

export const isFiltered = (filters: object): boolean =>
  Object.values(filters).some((value) => value !== undefined);

/** A row of filters that scrolls sideways, led by the chip that clears them. */
export function FilterBar({
  filters,
  onClear,
  children,
}: {
  filters: object;
  onClear(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" selected={!isFiltered(filters)} onPress={onClear} />
      {children}
    </ScrollView>
  );
}

interface SheetChipProps<Value> {
  name: string;
  /** What is chosen, in words. */
  chosen: string | undefined;
  onChange(value: Value): void;
  children(choose: (value: Value) => void): ReactNode;
}

/** A filter that is set in a sheet. */
export function SheetChip<Value>({ name, chosen, onChange, children }: SheetChipProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (value: Value): void => {
    setOpen(false);
    onChange(value);
  };
  return (
    <>
      <Chip label={chosen ?? name} selected={chosen !== undefined} onPress={() => setOpen(true)} />
      <Sheet open={open} title={name} onClose={() => setOpen(false)}>
        {children(choose)}
      </Sheet>
    </>
  );
}

interface ChoiceChipProps<Value extends string> {
  name: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function ChoiceChip<Value extends string>({
  name,
  labels,
  value,
  onChange,
}: ChoiceChipProps<Value>): ReactNode {
  const choices = [{ value: undefined, label: 'Any' }, ...choicesOf(labels)];
  return (
    <SheetChip name={name} chosen={value && labels[value]} onChange={onChange}>
      {(choose) => (
        <RadioList<Value | undefined>
          labelHidden
          label={name}
          choices={choices}
          value={value}
          onChange={choose}
        />
      )}
    </SheetChip>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
