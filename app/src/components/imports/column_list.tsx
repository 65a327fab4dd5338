import {
  PRIVATE_TARGETS,
  Target,
  TARGET_LABELS,
  type ImportColumn,
} from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import type { Choice } from '@/components/ui/controls/chip';
import { Column, Row } from '@/components/ui/layout/layout';
import { SelectField } from '@/components/ui/forms/select_field';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const TARGETS = Target.options.map((value): Choice<Target> => ({
  value,
  label: TARGET_LABELS[value],
  icon: PRIVATE_TARGETS.includes(value) ? 'lock' : undefined,
}));
const OURS_ALONE: Target[] = ['id', 'exported', 'photos'];
const SHOWN_AT_FIRST = 12;

interface Props {
  columns: ImportColumn[];
  mapping: Record<string, Target>;
  onChange(columnId: string, target: Target): void;
}

/** A wide file starts with the columns that were recognised, and keeps the rest a press away. */
export function ColumnList({ columns, mapping, onChange }: Props): ReactNode {
  const styles = useStyles();
  const [firstIds] = useState(
    () => new Set(columns.filter(({ target, example }) => target !== 'field' && example).map(({ id }) => id)),
  );
  const [all, setAll] = useState(columns.length <= SHOWN_AT_FIRST);
  const shown = all ? columns : columns.filter(({ id }) => firstIds.has(id));
  return (
    <Column gap="none">
      {shown.map(({ id, target, example, readAs }) => (
        <Row key={id} gap="md" style={styles.row}>
          <Column gap="none" grow>
            <Text weight="bold" numberOfLines={2}>
              {id}
            </Text>
            <Text size="small" color="muted" numberOfLines={2}>
              {readAs ? `${example} → ${readAs}` : example || 'Empty'}
            </Text>
          </Column>
          <Column style={styles.picker}>
            <SelectField
              label={id}
              labelHidden
              choices={TARGETS.filter(({ value }) => value === target || !OURS_ALONE.includes(value))}
              value={mapping[id] ?? target}
              onChange={(chosen) => onChange(id, chosen)}
            />
          </Column>
        </Row>
      ))}
      {shown.length < columns.length && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={`${countOf(columns.length - shown.length, 'more column')}, all kept`}
          onPress={() => setAll(true)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.field },
  picker: { width: '48%', minWidth: 168 },
}));
