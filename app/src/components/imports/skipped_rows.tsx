import type { Import } from '@vitrine/domain/collections/imports';
import { countOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { useSkippedRowsDownload } from '@/hooks/imports/use_exports';

const SHOWN = 5;

export function SkippedRows({ file: { id, skipped } }: { file: Import }): ReactNode {
  const download = useSkippedRowsDownload(id);
  if (skipped.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionTitle>{`${countOf(skipped.length, 'row')} skipped`}</SectionTitle>
      {skipped.slice(0, SHOWN).map(({ sheet, row, reason }) => {
        const place = sheet ? `${sheet}, row ${row}` : `Row ${row}`;
        return <FactRow key={place} label={place} value={reason} />;
      })}
      <Button
        variant="quiet"
        icon="download"
        label="Download skipped rows"
        needsNetwork
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Column>
  );
}
