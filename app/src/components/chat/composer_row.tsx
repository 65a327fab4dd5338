import { useState, type ReactNode } from 'react';
import { useFieldStyles } from '@/components/ui/forms/field';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { Input } from '@/components/ui/forms/text_field';
import { announceError } from '@/hooks/feedback';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { raised } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  label: string;
  maxLength: number;
  /** Something is attached, so no text is needed. */
  mayBeEmpty?: boolean;
  disabled?: boolean;
  /** Asks before typed text is left behind. */
  guarded?: boolean;
  leading?: ReactNode;
  /** If it rejects, the text comes back. */
  onSend(text: string): Promise<unknown>;
}

export function ComposerRow({
  label,
  maxLength,
  mayBeEmpty,
  disabled,
  guarded,
  leading,
  onSend,
}: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  // An attachment stays until its message is queued, and a second tap must not send it again.
  const [sending, setSending] = useState(false);
  const hasText = typed.trim() !== '';
  const canSend = !disabled && (hasText || (mayBeEmpty && !sending));
  useLeaveGuard(Boolean(guarded) && hasText);

  function send(): void {
    if (!canSend) return;
    setTyped('');
    setSending(true);
    onSend(typed.trim())
      .catch((error: unknown) => {
        setTyped((since) => `${typed} ${since}`.trim());
        announceError(error);
      })
      .finally(() => setSending(false));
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
        color="onPrimary"
        disabled={!canSend}
        onPress={send}
        style={styles.send}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { width: '100%' },
  input: { flex: 1 },
  send: { ...raised(colors.trim), backgroundColor: colors.primary },
}));
