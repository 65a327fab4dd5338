import type { Match } from '@vitrine/domain/collections/scans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { Column, Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { createStyles } from '@/theme/use_theme';

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" grow>
      <View style={styles.mount}>{children}</View>
      <Text size="caption" weight="semibold" centered>
        {caption}
      </Text>
    </Column>
  );
}

/** The piece in hand beside the one already owned, for the collector's own eye. */
export function SideBySide({ photoUrl, match }: { photoUrl?: string; match: Match }): ReactNode {
  const styles = useStyles();
  return (
    <Row>
      {photoUrl && (
        <Captioned caption="In your hand">
          <Photo url={photoUrl} size="medium" style={styles.photo} />
        </Captioned>
      )}
      <Captioned caption="In your collection">
        <ItemPicture
          size="medium"
          item={{ category: match.item.category, photoUrls: match.photoUrl ? [match.photoUrl] : [] }}
        />
      </Captioned>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  mount: { height: 148, backgroundColor: colors.mount },
  photo: { flex: 1 },
}));
