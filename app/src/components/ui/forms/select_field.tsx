import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme/theme';
import type { ChoiceProps } from '@/components/ui/controls/chip';
import { Field, useFieldStyles } from './field';
import { Icon } from '@/components/ui/icon';
import { RadioList } from './radio_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';

/** One of many choices, picked in a sheet. */
export function SelectField<Value>({
  choices,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: ChoiceProps<Value> & { placeholder?: string }): ReactNode {
  const fieldStyles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const choose = (next: Value): void => {
    setOpen(false);
    onChange(next);
  };
  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${chosen?.label ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[fieldStyles.box, styles.box, field.error ? fieldStyles.invalid : null]}
      >
        {chosen?.icon && <Icon name={chosen.icon} size={18} />}
        <Text color={chosen ? 'text' : 'muted'} numberOfLines={1} style={styles.value}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <RadioList label={field.label} labelHidden choices={choices} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
  value: { flex: 1, minWidth: 0 },
});
