import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/ui/controls/button';
import { TextField, type TextFieldProps } from '@/components/ui/forms/text_field';
import { useSubmission } from '@/hooks/use_submission';
import { isRefusal, messageOf, RequestError } from '@/utils/request_error';

interface Props extends TextFieldProps {
  schema: z.ZodType<string, string>;
  action: string;
  onSubmit(value: string): Promise<unknown>;
}

/** One field and its button, which becomes Retry when the server cannot be reached. */
export function SingleFieldForm({ schema, action, onSubmit, ...field }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const { submit, isPending, error, reset } = useSubmission(async () => {
    const parsed = schema.safeParse(typed);
    if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
    await onSubmit(parsed.data);
  });
  return (
    <>
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          if (error) reset();
        }}
        onSubmitEditing={submit}
        error={error ? messageOf(error) : undefined}
        {...field}
      />
      <Button
        label={error instanceof RequestError && !isRefusal(error) ? 'Retry' : action}
        busy={isPending}
        onPress={submit}
      />
    </>
  );
}
