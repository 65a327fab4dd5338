import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/ui/forms/text_field';

interface Props {
  answer: string;
  onAnswer(answer: string): void;
}

/** Each answer reads the whole file again, so it is given when the typing ends. */
export function TypedAnswer({ answer, onAnswer }: Props): ReactNode {
  const [typed, setTyped] = useState(answer);
  const give = (): void => {
    if (typed.trim() !== answer) onAnswer(typed.trim());
  };
  return (
    <TextField
      label="Or type its name"
      value={typed}
      maxLength={80}
      returnKeyType="done"
      onChangeText={setTyped}
      onBlur={give}
    />
  );
}
