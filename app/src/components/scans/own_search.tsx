import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { TextField } from '@/components/ui/forms/text_field';
import { Column } from '@/components/ui/layout/layout';
import { useOnline } from '@/hooks/use_online';

/** Asks by words, which the device can answer by itself. */
export function OwnSearch({ onSearch }: { onSearch(words: string): void }): ReactNode {
  const [typed, setTyped] = useState('');
  const words = typed.trim();
  return (
    <Column gap="sm">
      <TextField
        label="Name, set or #number"
        hint={
          useOnline() ? undefined : 'With no signal, type it or scan its barcode. A photo needs a connection.'
        }
        value={typed}
        onChangeText={setTyped}
        maxLength={200}
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => words && onSearch(words)}
      />
      <Button
        variant="secondary"
        icon="magnify"
        label="Search my items"
        disabled={!words}
        onPress={() => onSearch(words)}
      />
    </Column>
  );
}
