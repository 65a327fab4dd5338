import type { ReactNode } from 'react';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { Field, type FieldProps } from '@/components/ui/forms/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Tappable } from './tappable';
import { Text } from '@/components/ui/text';

interface ChipProps {
  label: string;
  /** Another name for the same thing, such as "NM". */
  aside?: string;
  /** For a screen reader, when the icon is part of the meaning. */
  spoken?: string;
  onPress(): void;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  /** Its colour when not selected, such as a kind's. */
  fill?: string;
}

/** The pill is small, but the target around it is a thumb's height. */
export function Chip({
  label,
  aside,
  spoken = aside ? `${label} ${aside}` : label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  fill,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Tappable
      label={spoken}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        style={[styles.pill, { backgroundColor: selected ? colors.primary : (fill ?? colors.background) }]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text size="small" weight="semibold" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {aside && <Text size="caption" color={selected ? color : 'muted'}>{` ${aside}`}</Text>}
      </Row>
    </Tappable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap gap="none" style={styles.row}>
      {children}
    </Row>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hint?: string;
  aside?: string;
  spoken?: string;
}

export function choicesOf<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.entries(labels) as [Value, string][]).map(([value, label]) => ({ value, label }));
}

export interface ChoiceProps<Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function ChipChoice<Value>({ choices, value, onChange, ...field }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row wrap gap="none" role="radiogroup" aria-label={field.label} style={styles.row}>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            aside={choice.aside}
            spoken={choice.spoken}
            icon={choice.icon}
            selected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { columnGap: space.sm },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: BORDER,
  },
  label: { flexShrink: 1 },
  pill: {
    justifyContent: 'center',
    borderWidth: BORDER,
    borderColor: colors.line,
    borderRadius: 18,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
}));
