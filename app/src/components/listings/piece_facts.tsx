import type { PieceFacts } from '@vitrine/domain/collections/item_facts';
import { DETAIL_KEYS, DETAIL_LABELS } from '@vitrine/domain/collections/item_fields';
import { conditionText } from '@vitrine/domain/collections/items';
import type { ReactNode } from 'react';
import { FactRow } from '@/components/ui/layout/fact_row';

/** A piece's grade, and the fields of its kind. */
export function PieceFactRows({ piece }: { piece: PieceFacts }): ReactNode {
  return (
    <>
      <FactRow strong label="Grade" value={piece.grade && conditionText(piece)} />
      {DETAIL_KEYS.map((key) => (
        <FactRow key={key} label={DETAIL_LABELS[key]} value={piece.details[key]} />
      ))}
    </>
  );
}
