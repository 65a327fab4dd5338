import type { Category } from '@vitrine/domain/core/categories';
import type { ReactNode } from 'react';
import { ItemPicture } from '@/components/collections/item_picture';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

interface Props {
  piece: { title: string; category: Category; photoUrls: string[] };
  caption?: string;
  children?: ReactNode;
}

/** What a form or an order is about. */
export function PieceSummary({ piece, caption, children }: Props): ReactNode {
  return (
    <Row gap="md">
      <ItemPicture item={piece} edge={72} />
      <Column gap="none" grow>
        <Text weight="bold">{piece.title}</Text>
        {caption ? (
          <Text size="small" color="muted">
            {caption}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
