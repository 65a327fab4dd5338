import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '@/components/ui/controls/chip';
import { Field } from './field';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';

/** One of a few choices, each with a line on what it means. */
export function RadioList<Value>({ choices, value, onChange, ...field }: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label}>
        {choices.map((choice) => (
          <ListRow
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            label={choice.label}
            hint={choice.hint}
            icon={choice.icon}
            onPress={() => onChange(choice.value)}
            trailing={<Icon name={choice.value === value ? 'radiobox-marked' : 'radiobox-blank'} />}
          />
        ))}
      </View>
    </Field>
  );
}
