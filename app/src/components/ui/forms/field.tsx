import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { raised, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Only the owner sees the value. */
  locked?: boolean;
  /** The label is for screen readers only. */
  labelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text role="alert" size="small" weight="semibold" color="danger">
      {message}
    </Text>
  ) : null;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  locked,
  labelHidden,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={style}>
      {!labelHidden && (
        <Row gap="xs">
          {locked && <Icon name="lock" size={14} />}
          <Text size="small" weight="bold">
            {label}
          </Text>
        </Row>
      )}
      {children}
      <ErrorText message={error} />
      {!error && hint ? (
        <Text size="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    ...raised(colors.line),
    minHeight: TOUCH_TARGET,
    backgroundColor: colors.field,
    paddingHorizontal: space.md,
  },
  invalid: raised(colors.danger),
}));
