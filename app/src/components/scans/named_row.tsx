import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Text } from '@/components/ui/text';
import { choiceLabel, placeOf } from '@/hooks/scans/identify';
import { noteOn, type RunPiece, type Step } from '@/hooks/scans/run_plan';
import { changePiece, readPiece, type RunStore } from '@/hooks/scans/scan_run';
import { TOUCH_TARGET } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { PieceRow } from './piece_row';

export function factsOf(named: Suggestion, variant?: string): string {
  const grade = named.grade && `${named.grade.grader} ${named.grade.grade}`;
  const number = named.printedTotal
    ? named.details.number?.replace(/^\d+$/, `$&/${named.printedTotal}`)
    : named.details.number;
  return [placeOf({ details: { variant, ...named.details, number } }), grade].filter(Boolean).join(' · ');
}

interface Props {
  store: RunStore;
  piece: RunPiece;
  /** What adding would do, once the piece has a name. */
  step: Step | undefined;
  onOpen(): void;
}

export function NamedRow({ store, piece, step, onOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const { url, suggestions, problem } = piece;
  if (step) {
    const [facts, note] = [
      factsOf(step.named, step.copy?.item.details.variant),
      noteOn(step, store.collectionId),
    ];
    const change = (
      <IconButton icon="check-circle" color="success" label={`Change ${step.named.title}`} onPress={onOpen} />
    );
    return (
      <PieceRow picture={url} title={step.named.title} trailing={change}>
        <Text size="small" color="muted">
          {facts && note ? `${facts} · ` : facts}
          <Text size="small" weight="semibold">
            {note}
          </Text>
        </Text>
      </PieceRow>
    );
  }
  const ask = (
    <IconButton icon="help-circle-outline" color="danger" label="Name this piece" onPress={onOpen} />
  );
  if (problem) {
    return (
      <PieceRow picture={url} title="Not read" trailing={ask}>
        <Text size="small" color="danger">
          {problem}
        </Text>
        <ChipRow>
          <Button
            compact
            needsNetwork
            variant="quiet"
            label="Retry"
            onPress={() => readPiece(store, piece)}
          />
        </ChipRow>
      </PieceRow>
    );
  }
  if (!suggestions) {
    const busy = <ActivityIndicator aria-hidden color={colors.muted} style={styles.busy} />;
    return <PieceRow picture={url} title="Reading" trailing={busy} />;
  }
  return (
    <PieceRow
      picture={url}
      title={['What is this?', 'Is it this?'][suggestions.length] ?? 'Which one?'}
      trailing={ask}
    >
      <ChipRow>
        {suggestions.map((chosen, at) => (
          <Chip
            key={at}
            label={choiceLabel(chosen, suggestions[at - 1])}
            onPress={() => changePiece(store, piece.key, { chosen })}
          />
        ))}
        {suggestions.length === 0 && <Chip icon="pencil-outline" label="Type its name" onPress={onOpen} />}
      </ChipRow>
    </PieceRow>
  );
}

const styles = StyleSheet.create({ busy: { width: TOUCH_TARGET } });
