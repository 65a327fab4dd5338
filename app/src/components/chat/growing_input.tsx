import { useLayoutEffect, type ComponentRef, type ReactNode, type RefObject } from 'react';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useFieldStyles } from '@/components/ui/forms/field';
import { Input, type InputProps } from '@/components/ui/forms/text_field';
import { space, textSizes } from '@/theme/theme';

const MOST_LINES = 6;
const { lineHeight } = textSizes.body;

interface Props {
  label: string;
  value: string;
  maxLength: number;
  /** A phone's Return key starts a new line, where it would send. */
  takesLineBreaks?: boolean;
  ref: RefObject<ComponentRef<typeof TextInput> | null>;
  onChangeText(text: string): void;
  onSend(): void;
}

/** A phone's input grows by itself. */
function fitToContent(input: unknown): void {
  if (Platform.OS !== 'web' || !(input instanceof HTMLElement)) return;
  input.style.height = 'auto';
  if (input.scrollHeight > 0) input.style.height = `${input.scrollHeight + 2 * input.clientTop}px`;
}

/** It grows with its text, and then scrolls. In a browser Enter sends, and Shift with Enter starts a new line. */
export function GrowingInput({ ref, label, takesLineBreaks, onSend, ...input }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  useLayoutEffect(() => fitToContent(ref.current), [ref, input.value]);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  const keys: InputProps =
    Platform.OS === 'web'
      ? { numberOfLines: 1, enterKeyHint: 'send', onKeyPress: sendOnEnter }
      : {
          ...(!takesLineBreaks && {
            enterKeyHint: 'send',
            submitBehavior: 'submit',
            onSubmitEditing: onSend,
          }),
        };
  return (
    <Input
      multiline
      ref={ref}
      aria-label={label}
      placeholder={label}
      style={[fieldStyles.box, styles.input]}
      {...keys}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    lineHeight,
    maxHeight: MOST_LINES * lineHeight + 2 * space.md,
    paddingVertical: space.sm,
  },
});
