import { isPrivateColumn } from '@vitrine/domain/collections/table/columns';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Sheet } from '@/components/ui/overlays/sheet';
import type { Columns } from '@/hooks/collections/desk/use_columns';

export function ColumnSheet({ columns, onClose }: { columns: Columns; onClose(): void }): ReactNode {
  const footer = (
    <>
      <Button variant="secondary" label="Reset" onPress={columns.reset} />
      <Button grow label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet open title="Columns" onClose={onClose} footer={footer}>
      <ChipRow>
        {columns.offered.slice(1).map((column) => (
          <Chip
            key={column.id}
            role="checkbox"
            icon={isPrivateColumn(column) ? 'lock' : undefined}
            label={column.label}
            selected={columns.shown.includes(column)}
            onPress={() => columns.toggle(column.id)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
