import {
  createContext,
  createElement,
  use,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fontFamily } from '@/theme/font_family';
import { fonts, MAX_TEXT_SCALE, space, textSizes } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';
import { Field, useFieldStyles, type FieldProps } from './field';

export type InputProps = TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> };

/** A sheet on a phone needs its own kind of input, to rise with the keyboard. */
export const InputKind = createContext<ComponentType<InputProps>>(TextInput);

/** The bare input, in our typeface. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return createElement(use(InputKind), {
    maxFontSizeMultiplier: MAX_TEXT_SCALE,
    placeholderTextColor: colors.muted,
    style: [styles.input, style],
    ...rest,
  });
}

export type TextFieldProps = FieldProps &
  Omit<InputProps, 'style'> & {
    /** For the one figure that a sheet is about. */
    large?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  locked,
  labelHidden,
  large,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <Field {...{ label, hint, error, locked, labelHidden, style }}>
      <Input
        aria-label={label}
        style={[
          fieldStyles.box,
          large && styles.large,
          input.multiline && styles.multiline,
          error ? fieldStyles.invalid : null,
        ]}
        {...input}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    fontFamily: fontFamily(fonts.regular),
    fontSize: textSizes.body.fontSize,
    color: colors.text,
    minWidth: 0,
  },
  large: { fontFamily: fontFamily(fonts.bold), fontSize: textSizes.title.fontSize, minHeight: 52 },
  multiline: { minHeight: 88, paddingVertical: space.sm, textAlignVertical: 'top' },
}));
