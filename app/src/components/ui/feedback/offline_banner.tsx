import type { ReactNode } from 'react';
import { useOnline } from '@/hooks/use_online';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row wrap role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="gold" />
      <Text size="small" weight="bold" color="gold">
        Offline
      </Text>
      <Text size="small" color="onCard">
        Showing what is saved here
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.card },
}));
