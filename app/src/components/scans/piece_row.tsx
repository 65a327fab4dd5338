import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  /** A photo's address, or what stands in for one. */
  picture: ReactNode;
  title: string;
  /** Under the title. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function PieceRow({ picture, title, children, trailing }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" role="listitem" style={styles.row}>
      {typeof picture === 'string' ? <Photo url={picture} style={styles.photo} /> : picture}
      <Column gap="none" grow>
        <Text weight="bold" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export const PIECE_WIDTH = 56;

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  photo: { width: PIECE_WIDTH, height: 76 },
}));
