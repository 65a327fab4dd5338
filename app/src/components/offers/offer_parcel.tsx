import { formatMoney } from '@vitrine/domain/core/money';
import { askingTotal, pieceCount } from '@vitrine/domain/market/offer_rules';
import type { OfferPiece, OfferSide } from '@vitrine/domain/market/offers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PieceRow } from '@/components/listings/piece_row';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export const askingText = ({ askingCents }: OfferPiece, currency: string, count = 1): string | undefined =>
  askingCents === null ? undefined : formatMoney(askingCents * count, currency);

export function WantedBadge({ piece, side }: { piece: OfferPiece; side: OfferSide }): ReactNode {
  return (
    piece.wanted && (
      <Row>
        <Badge strong label={side === 'get' ? 'You want this' : 'They want it'} />
      </Row>
    )
  );
}

interface Props {
  /** From the viewer's side. */
  side: OfferSide;
  pieces: OfferPiece[];
  currency: string;
  controls?(piece: OfferPiece): ReactNode;
}

export function OfferParcel({ side, pieces, currency, controls }: Props): ReactNode {
  if (pieces.length === 0) return null;
  const asking = askingTotal(pieces);
  return (
    <Column gap="none">
      <Row style={styles.heading}>
        <Text role="heading" aria-level={2} weight="bold">{`You ${side} ${pieceCount(pieces)}`}</Text>
        {asking > 0 && <Text size="small" color="muted">{`asking ${formatMoney(asking, currency)}`}</Text>}
      </Row>
      {pieces.map((piece) => (
        <PieceRow
          key={piece.itemId}
          piece={piece}
          count={piece.quantity}
          note={<WantedBadge piece={piece} side={side} />}
        >
          <Row wrap gap="none" style={styles.end}>
            <Text weight="bold">{askingText(piece, currency, piece.quantity)}</Text>
            <Row gap="none">{controls?.(piece)}</Row>
          </Row>
        </PieceRow>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline' },
  // Room for a price and one control. With two, they go under it.
  end: { maxWidth: 116, justifyContent: 'center' },
});
