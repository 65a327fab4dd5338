import { useState, type ReactNode } from 'react';
import { isLongText } from '@vitrine/domain/core/wording';
import { Tappable } from './controls/tappable';
import { Text } from './text';

/** A description or a bio. A long one shows two lines until it is pressed. */
export function FoldedText({ text }: { text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!isLongText(text)) return text ? <Text size="small">{text}</Text> : null;
  return (
    <Tappable label={null} aria-expanded={open} onPress={() => setOpen(!open)}>
      <Text size="small" numberOfLines={open ? undefined : 2}>
        {text}
      </Text>
      <Text size="small" weight="bold" color="accent">
        {open ? 'Less' : 'Read more'}
      </Text>
    </Tappable>
  );
}
