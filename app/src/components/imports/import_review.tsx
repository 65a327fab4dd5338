import type { Import, ImportChoices, Target } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { confirmWidening } from '@/hooks/collections/confirm_widening';
import { useImportStep } from '@/hooks/imports/use_imports';
import { messageOf } from '@/utils/request_error';
import { Recounts } from './affected_items';
import { ColumnList } from './column_list';
import { DestinationPicker, type Landing } from './destination_picker';
import { FileHeading } from './file_heading';
import { QuestionBox } from './question_box';
import { Remarks } from './remarks';
import { SkippedRows } from './skipped_rows';

/** A file of items that the owner has already gets no default, since a new collection would double them. */
function landingOf({ choices, mostlyIn }: Import): Landing | undefined {
  const { collectionId, updateSameNamed, valuesOnly } = choices;
  if (valuesOnly) return 'values';
  if (collectionId) return 'picked';
  if (updateSameNamed) return 'same_named';
  return mostlyIn ? undefined : 'new';
}

function obstacleOf(landing: Landing | undefined, choices: ImportChoices, count: number): string | undefined {
  if (!landing) return 'Choose where it goes first';
  if (landing === 'picked' && !choices.collectionId) return 'Choose a collection first';
  return count === 0 ? 'Nothing to import' : undefined;
}

export function ImportReview({ file }: { file: Import }): ReactNode {
  const preview = useImportStep('preview', file.id);
  const run = useImportStep('run', file.id);
  const [choices, setChoices] = useState(file.choices);
  const [landing, setLanding] = useState(landingOf(file));
  const [asksWhereFirst] = useState(landing === undefined);
  const { mapping = {}, answers = {} } = choices;

  function choose(changes: ImportChoices): void {
    const next = { ...choices, ...changes };
    setChoices(next);
    run.reset();
    preview.mutate(next);
  }

  function map(columnId: string, target: Target): void {
    const sheetOf = (id: string): string | undefined =>
      file.columns.find((column) => column.id === id)?.sheet;
    const others = Object.entries(mapping).map(([id, chosen]) => [
      id,
      chosen === target && sheetOf(id) === sheetOf(columnId) ? 'field' : chosen,
    ]);
    choose({ mapping: { ...Object.fromEntries(others), [columnId]: target } });
  }

  function land(next: Landing, collectionId?: string): void {
    setLanding(next);
    choose({
      collectionId: collectionId ?? null,
      updateSameNamed: next === 'same_named',
      valuesOnly: next === 'values',
    });
  }

  async function start(): Promise<void> {
    for (const destination of file.destinations)
      if (!(await confirmWidening({ id: file.id, visibility: 'private' }, destination, destination.added)))
        return;
    run.mutate(choices);
  }

  const count = file.added + file.changed;
  const open = file.questions.filter(({ id }) => !answers[id]).length;
  const obstacle =
    open > 0
      ? `Answer ${open === 1 ? 'the question' : `${open} questions`} first`
      : obstacleOf(landing, choices, count);
  const error = run.error ?? preview.error;
  const footer = (
    <Column grow gap="xs">
      {error && <ErrorText message={messageOf(error)} />}
      {preview.isError ? (
        <Button needsNetwork variant="secondary" icon="refresh" label="Retry" onPress={() => choose({})} />
      ) : (
        <Button
          needsNetwork
          label={
            obstacle ??
            (choices.valuesOnly ? `Update ${countOf(count, 'value')}` : `Import ${countOf(count, 'item')}`)
          }
          disabled={obstacle !== undefined}
          busy={preview.isPending || run.isPending}
          onPress={start}
        />
      )}
    </Column>
  );

  const destination = (
    <>
      <DestinationPicker file={file} landing={landing} collectionId={choices.collectionId} onChange={land} />
      <Recounts file={file} />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      <Scroll>
        <FileHeading file={file} />
        <QuestionBox
          questions={file.questions}
          answers={answers}
          onAnswer={(id, answer) =>
            // Another reading spells the columns' names differently.
            choose({ answers: { ...answers, [id]: answer }, ...(id === 'encoding' && { mapping: {} }) })
          }
        />
        {asksWhereFirst && destination}
        <Remarks remarks={file.remarks} />
        <Column gap="xs">
          <SectionTitle>Check the columns</SectionTitle>
          <ColumnList columns={file.columns} mapping={mapping} onChange={map} />
          <Text size="small" color="muted">
            Only you see what has a lock.
          </Text>
        </Column>
        {!asksWhereFirst && destination}
        <SkippedRows file={file} />
      </Scroll>
    </Screen>
  );
}
