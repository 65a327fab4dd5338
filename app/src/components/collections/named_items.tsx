import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';

const SHOWN_AT_FIRST = 4;

interface Props {
  items: { id: string; title: string; hint?: string; figure: string }[];
  /** With those that are not named. */
  total: number;
  /** Called before an item opens. */
  onLeave?(): void;
}

/** The items that a preview or a result is about. */
export function NamedItems({ items, total, onLeave }: Props): ReactNode {
  const navigation = useNavigate();
  const [all, setAll] = useState(false);
  const shown = all ? items : items.slice(0, SHOWN_AT_FIRST);
  const rest = `${formatCount(total - shown.length)} more`;
  function open(id: string): void {
    onLeave?.();
    navigation.navigate('Item', { id });
  }
  return (
    <Column gap="xs">
      {shown.map(({ id, title, hint, figure }) => (
        <ListRow
          key={id}
          label={title}
          hint={hint}
          trailing={<Text weight="bold">{figure}</Text>}
          onPress={() => open(id)}
        />
      ))}
      {shown.length < items.length ? (
        <Button variant="quiet" icon="chevron-down" label={rest} onPress={() => setAll(true)} />
      ) : (
        shown.length < total && <Text color="muted">and {rest}</Text>
      )}
    </Column>
  );
}
