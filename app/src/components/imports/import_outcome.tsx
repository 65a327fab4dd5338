import { VISIBILITY_LABELS } from '@vitrine/domain/collections/collections';
import type { Import } from '@vitrine/domain/collections/imports';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { KnownSets } from '@/components/checklists/known_sets';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useUndoImport } from '@/hooks/imports/use_imports';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { StayingItems } from './affected_items';
import { changeSummary } from './destination_picker';
import { FileHeading } from './file_heading';
import { SkippedRows } from './skipped_rows';

function wordsFor(file: Import): [title: string, message: string] {
  const soFar = `${formatCount(file.itemsWritten)} of ${countOf(file.added + file.changed, 'item')}`;
  if (file.undone) {
    const rest = file.staying.count > 0 ? 'The rest of what' : 'What';
    return [
      file.staying.count > 0 ? 'Import partly undone' : 'Import undone',
      file.added > 0
        ? `${rest} it added is in the Trash, where you can restore it.`
        : `${rest} it changed has changed back.`,
    ];
  }
  if (file.status === 'running')
    return [`Importing: ${soFar}`, 'You can leave this screen. The import carries on.'];
  if (file.status === 'failed')
    return [
      'The import stopped early',
      `${soFar} came in. Import the file into the same collection to add the rest, or undo.`,
    ];
  const passedOver = file.added + file.changed - file.itemsWritten;
  const facts = [
    file.changed + file.same > 0 ? `${changeSummary(file)}.` : `${countOf(file.pieces, 'piece')} in all.`,
    passedOver > 0 &&
      `${countOf(passedOver, 'item')} did not change, having been edited or listed meanwhile.`,
    file.photosLost > 0 && `${countOf(file.photosLost, 'photo')} in the archive could not be read.`,
  ];
  const title = file.choices.valuesOnly
    ? `${countOf(file.itemsWritten, 'value')} updated`
    : `${countOf(file.itemsWritten, 'item')} imported`;
  return [title, facts.filter(Boolean).join(' ')];
}

export function ImportOutcome({ file }: { file: Import }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const undo = useUndoImport(file.id);
  const [title, message] = wordsFor(file);
  const running = file.status === 'running';
  const [setId, anotherSet] = file.checklistIds;
  const stands = !running && !file.undone;
  const { valuesOnly } = file.choices;
  const landed = stands && !valuesOnly ? file.destinations : [];
  return (
    <Screen title="Import">
      <Scroll>
        <FileHeading file={file} />
        <Column gap="sm">
          <Row>
            {file.status === 'done' && !file.undone && <Icon name="check-circle" size={28} color="success" />}
            <Text role="heading" aria-level={2} size="display" weight="bold" style={styles.title}>
              {title}
            </Text>
          </Row>
          {running && <ProgressBar label="Importing" done={file.progress} />}
          <Text color="muted">{message}</Text>
        </Column>
        {stands && valuesOnly && (
          <Button icon="chart-bar" label="See what moved" onPress={() => navigation.push('Stats', {})} />
        )}
        {landed.length > 0 && <KnownSets />}
        {landed.length > 0 && setId && (
          <Button
            variant="secondary"
            icon="format-list-checks"
            label="See what is missing"
            onPress={() =>
              anotherSet
                ? navigation.navigate('Sets')
                : navigation.navigate('Set', { id: setId, show: 'missing' })
            }
          />
        )}
        {landed.map(({ id, name, visibility, added }) => (
          <Column key={id} style={styles.collection}>
            <Column gap="none">
              <Text size="title" weight="bold">
                {name}
              </Text>
              <Text size="small" color="muted">
                {file.status === 'done' && added > 0 && `${countOf(added, 'new item')} · `}
                {visibility === 'private' ? 'Private until you share it' : VISIBILITY_LABELS[visibility]}
              </Text>
            </Column>
            <Button label="Open collection" onPress={() => navigation.navigate('Collection', { id })} />
            <Row gap="md" wrap>
              <Button
                grow
                compact
                variant="secondary"
                icon="camera-plus-outline"
                label="Add photos"
                onPress={() => navigation.navigate('NeedsPhoto', { collectionId: id })}
              />
              {visibility === 'private' && (
                <Button
                  grow
                  compact
                  variant="secondary"
                  icon="share-variant"
                  label="Share it"
                  onPress={() => navigation.navigate('CollectionEditor', { id })}
                />
              )}
            </Row>
          </Column>
        ))}
        <StayingItems file={file} />
        {!file.undone && <SkippedRows file={file} />}
        {file.undone && file.added > 0 && (
          <Button
            variant="secondary"
            icon="trash-can-outline"
            label="Open the Trash"
            onPress={() => navigation.navigate('Trash')}
          />
        )}
        {file.undoable && (
          <Button
            variant="danger"
            icon="undo"
            label={running ? 'Stop and undo' : 'Undo this import'}
            needsNetwork
            busy={undo.isPending}
            onPress={() => undo.mutate()}
          />
        )}
      </Scroll>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  title: { flexShrink: 1 },
  collection: { borderWidth: BORDER, borderColor: colors.line, padding: space.md },
}));
