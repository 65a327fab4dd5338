import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import type { RangeActions } from '@/hooks/collections/desk/range_actions';
import { refusedAmong, useUnsavedCells } from '@/hooks/collections/desk/unsaved_cells';
import type { CellSaving } from '@/hooks/collections/desk/use_cell_saving';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const HINT = 'Type to edit a cell, or paste a column. Shift selects a range, and Space opens the item.';

interface Props {
  query: Browse['query'];
  saving: CellSaving;
  actions: RangeActions | undefined;
  selectedRows: number;
}

export function TableStatus({ query, saving, actions, selectedRows }: Props): ReactNode {
  const styles = useStyles();
  const { data: items = [] } = query;
  const unsaved = useUnsavedCells(({ rows }) => rows);
  const refused = saving.busy ? [] : refusedAmong(items, unsaved);
  const problem =
    (refused.length > 0 && `${countOf(refused.length, 'row is', 'rows are')} not saved.`) ||
    (query.isError && items.length > 0 && 'The rows could not be read.');
  const progress =
    (saving.busy && 'Saving…') ||
    (query.isFetchingNextPage && `Reading on from row ${formatCount(items.length)}…`);
  const retry = (): void =>
    refused.length > 0 ? refused.forEach((row) => saving.save([row])) : void query.refetch();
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
