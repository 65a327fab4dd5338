import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fieldStyles } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon_button';
import { Row } from '@/components/ui/layout';
import { Input } from '@/components/ui/text_field';
import { announceError } from '@/hooks/feedback';
import { colors, raised } from '@/theme/theme';

interface Props {
  label: string;
  maxLength: number;
  /** Something is attached, so no text is needed. */
  mayBeEmpty?: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  /** If it rejects, the text comes back. */
  onSend(text: string): Promise<unknown>;
}

export function ComposerRow({ label, maxLength, mayBeEmpty, disabled, leading, onSend }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const canSend = !disabled && (mayBeEmpty || typed.trim() !== '');

  function send(): void {
    if (!canSend) return;
    setTyped('');
    onSend(typed.trim()).catch((error: unknown) => {
      setTyped((since) => `${typed} ${since}`.trim());
      announceError(error);
    });
  }

  return (
    <Row style={styles.row}>
      {leading}
      <Input
        aria-label={label}
        placeholder={label}
        value={typed}
        maxLength={maxLength}
        enterKeyHint="send"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={send}
        style={[fieldStyles.box, styles.input]}
      />
      <IconButton
        icon="send"
        label="Send"
        color="goldOnInk"
        disabled={!canSend}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%' },
  input: { flex: 1 },
  send: { ...raised(colors.trim), backgroundColor: colors.ink },
});
