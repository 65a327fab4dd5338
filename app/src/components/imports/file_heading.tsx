import type { Import } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export function FileHeading({ file }: { file: Import }): ReactNode {
  return (
    <Row gap="md">
      <Icon name="file-table-outline" size={32} />
      <Column gap="none" grow>
        <Text weight="bold">{file.fileName}</Text>
        <Text size="small" color="muted">
          {countOf(file.rows, 'row')} · {countOf(file.filePieces, 'piece')}
        </Text>
      </Column>
    </Row>
  );
}
