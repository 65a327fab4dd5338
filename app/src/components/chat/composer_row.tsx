import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { announceError } from '@/hooks/feedback';
import { useLeaveGuard } from '@/hooks/use_leave_guard';
import { raised } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { GrowingInput } from './growing_input';

interface Props {
  label: string;
  maxLength: number;
  /** Something is attached, so no text is needed. */
  mayBeEmpty?: boolean;
  disabled?: boolean;
  /** Asks before typed text is left behind. */
  guarded?: boolean;
  leading?: ReactNode;
  /** Takes line breaks. */
  multiline?: boolean;
  /** The field takes the focus each time this changes. */
  focusFor?: string;
  /** Offers other text in place of what is typed. */
  above?(typed: string, retype: (text: string) => void): ReactNode;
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
  multiline,
  focusFor,
  above,
  onSend,
}: Props): ReactNode {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  // An attachment stays until its message is queued, and a second tap must not send it again.
  const [sending, setSending] = useState(false);
  const hasText = typed.trim() !== '';
  const canSend = !disabled && (hasText || (mayBeEmpty && !sending));
  useLeaveGuard(Boolean(guarded) && hasText);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [offered, setOffered] = useState<string>();
  useEffect(() => void ((focusFor ?? offered) && input.current?.focus()), [focusFor, offered]);

  function retype(text: string): void {
    setTyped(text);
    setOffered(text);
  }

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
    <>
      {above?.(typed, retype)}
      <Row style={styles.row}>
        {leading}
        <GrowingInput
          ref={input}
          label={label}
          value={typed}
          maxLength={maxLength}
          takesLineBreaks={multiline}
          onChangeText={setTyped}
          onSend={send}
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
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { width: '100%', alignItems: 'flex-end' },
  send: { ...raised(colors.trim), backgroundColor: colors.primary },
}));
