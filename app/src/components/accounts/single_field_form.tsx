import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button } from '@/components/ui/button';
import { TextField, type TextFieldProps } from '@/components/ui/text_field';
import { isRefusal, messageOf, RequestError } from '@/utils/request_error';

interface Props extends TextFieldProps {
  schema: z.ZodType<string, string>;
  action: string;
  onSubmit(value: string): Promise<unknown>;
}

/** One field and its button, which becomes Retry when the server cannot be reached. */
export function SingleFieldForm({ schema, action, onSubmit, ...field }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn() {
      const parsed = schema.safeParse(typed);
      if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
      await onSubmit(parsed.data);
    },
  });
  const submit = (): void => {
    if (!isPending) mutate();
  };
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
