import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { RangeActions } from '@/hooks/collections/desk/range_actions';
import { refusedAmong, useUnsavedCells } from '@/hooks/collections/desk/unsaved_cells';
import type { CellSaving } from '@/hooks/collections/desk/use_cell_saving';
import type { Rows } from '@/hooks/collections/desk/use_rows';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const HINT = 'Type to edit a cell, or paste a column. Shift selects a range, and Space opens the item.';

interface Props {
  rows: Rows;
  saving: CellSaving;
  actions: RangeActions | undefined;
  selectedRows: number;
}

export function TableStatus({ rows, saving, actions, selectedRows }: Props): ReactNode {
  const styles = useStyles();
  const unsaved = useUnsavedCells((cells) => cells.rows);
  const refused = saving.busy ? [] : refusedAmong(rows.ids, unsaved);
  const problem =
    (refused.length > 0 && `${countOf(refused.length, 'row is', 'rows are')} not saved.`) ||
    (rows.failed && rows.ids.length > 0 && 'The rows could not be read.');
  const progress = (saving.busy && 'Saving…') || (!rows.complete && 'Reading the rows…');
  const retry = (): void =>
    refused.length > 0 ? refused.forEach((row) => saving.save([row])) : rows.retry();
  return (
    <Row style={styles.bar}>
      <Text
        role="status"
        size="small"
        color={problem ? 'danger' : 'muted'}
        numberOfLines={1}
        style={styles.message}
      >
        {problem || progress || saving.said || HINT}
      </Text>
      {problem && <Button compact variant="quiet" icon="refresh" label="Retry" onPress={retry} />}
      {actions && selectedRows > 1 && (
        <Button
          compact
          needsNetwork
          variant="quiet"
          icon="arrow-down"
          label={`Fill down ${countOf(selectedRows, 'row')}`}
          onPress={actions.fillDown}
        />
      )}
      <Button
        compact
        needsNetwork
        variant="quiet"
        icon="undo"
        label="Undo"
        disabled={!saving.canUndo}
        onPress={saving.undo}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { paddingLeft: space.lg, paddingRight: space.sm, borderTopWidth: BORDER, borderColor: colors.line },
  message: { flex: 1, minWidth: 0 },
}));
