import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useOwnedMatches, type PieceInHand } from '@/hooks/scans/use_matches';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { SideBySide } from './side_by_side';

interface Props extends PieceInHand {
  onIdentical(item: Item): void;
  onDifferentCopy(item: Item): void;
  /** While the caller saves the answer. */
  busy?: boolean;
}

/** Shows nothing until a match is found, and never writes. Give it a `key` for each piece. */
export function OwnedMatch({ onIdentical, onDifferentCopy, busy, ...piece }: Props): ReactNode {
  const { kindColors } = useTheme();
  const [answered, setAnswered] = useState<string[]>([]);
  const [turn, setTurn] = useState(0);
  const matches = useOwnedMatches(piece).filter(({ item }) => !answered.includes(item.id));
  const match = matches[turn % matches.length];
  if (!match) return null;

  const { item } = match;
  const { fill, edge } = kindColors[item.category];
  const facts = [
    conditionText(item),
    item.details.variant,
    `×${formatCount(item.quantity)} in ${match.collectionName}`,
  ];
  const dismiss = (): void => setAnswered([...answered, ...matches.map((other) => other.item.id)]);
  return (
    <Column gap="sm" aria-live="polite" style={[styles.card, { backgroundColor: fill, borderColor: edge }]}>
      <Row gap="none">
        <Text weight="bold" style={styles.heading}>
          You may own this
        </Text>
        {matches.length > 1 && (
          <>
            <Text size="small">{`${(turn % matches.length) + 1} of ${matches.length}`}</Text>
            <IconButton icon="chevron-right" label="Next match" onPress={() => setTurn(turn + 1)} />
          </>
        )}
        <IconButton icon="close" label="Not the same piece" onPress={dismiss} />
      </Row>
      <SideBySide photoUrl={piece.photoUrl} match={match} />
      <Column gap="none">
        <Text weight="semibold">{item.title}</Text>
        <Text size="small">{facts.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Row wrap>
        <Button
          compact
          needsNetwork
          busy={busy}
          label="Identical: add one"
          style={styles.answer}
          onPress={() => onIdentical(item)}
        />
        <Button
          compact
          variant="secondary"
          disabled={busy}
          label="A different copy"
          style={styles.answer}
          onPress={() => {
            dismiss();
            onDifferentCopy(item);
          }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER, padding: space.md, paddingTop: 0 },
  heading: { flex: 1 },
  answer: { flexGrow: 1 },
});
