import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import type { PieceFacts } from '@vitrine/domain/collections/item_facts';
import { groupOf, numberOf } from '@vitrine/domain/collections/item_fields';
import { conditionText } from '@vitrine/domain/collections/items';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { Tappable } from '@/components/ui/controls/tappable';
import { FactRow } from '@/components/ui/layout/fact_row';
import { Column, Row } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { PieceFactRows } from './piece_facts';

export type Piece = PieceFacts & { photoUrls: string[] };

export const pieceCaption = (piece: PieceFacts): string =>
  [groupOf(piece.details), numberOf(piece.details), piece.details.variant, conditionText(piece)]
    .filter(Boolean)
    .join(' · ');

function Advertised({ piece }: { piece: Piece }): ReactNode {
  const { category, condition, photoUrls, year, notes } = piece;
  return (
    <Column>
      <Column gap="none">
        <FactRow label="Condition" value={condition && CONDITION_LABELS[condition]} />
        <FactRow label="Year" value={year} />
        <PieceFactRows piece={piece} />
      </Column>
      {notes ? <Text selectable>{notes}</Text> : null}
      <Row wrap style={photoStyles.centred}>
        {photoUrls.map((url) => (
          <ItemPicture key={url} item={{ category, photoUrls: [url] }} size="medium" edge={280} />
        ))}
      </Row>
    </Column>
  );
}

interface Props {
  piece: Piece;
  /** Shown when above one. */
  count?: number;
  /** Under the caption. */
  note?: ReactNode;
  /** At the row's end: a price, a control. */
  children?: ReactNode;
}

/** One line of a basket, an offer or an order. It opens all that the line says of its piece. */
export function PieceRow({ piece, count = 1, note, children }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Row style={styles.row}>
      <Tappable label={null} style={styles.piece} onPress={() => setOpen(true)}>
        <ItemPicture item={piece} edge={56} />
        <Column gap="none" grow>
          <Text weight="bold" numberOfLines={2}>
            {count > 1 ? `${count} × ${piece.title}` : piece.title}
          </Text>
          <Text size="small" color="muted">
            {pieceCaption(piece)}
          </Text>
          {note}
        </Column>
      </Tappable>
      {children}
      <Sheet open={open} title={piece.title} onClose={() => setOpen(false)}>
        <Advertised piece={piece} />
      </Sheet>
    </Row>
  );
}

const photoStyles = StyleSheet.create({ centred: { justifyContent: 'center' } });

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.rule },
  piece: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
