import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { createStyles, useTheme } from '@/theme/use_theme';

/** The photo that was just taken, so that a blurred one is noticed while it is `busyWith` something. */
export function PhotoInHand({ url, busyWith }: { url: string; busyWith?: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Column>
      <Photo url={url} size="medium" style={styles.photo} />
      {busyWith && (
        <Row style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Text role="status" weight="bold">
            {busyWith}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.mount },
  status: { justifyContent: 'center' },
}));
