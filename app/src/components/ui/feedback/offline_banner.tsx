import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/use_online';
import { colors, space } from '@/theme/theme';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';

export function OfflineBanner(): ReactNode {
  if (useOnline()) return null;
  return (
    <Row wrap role="status" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="goldOnInk" />
      <Text size="small" weight="bold" color="goldOnInk">
        Offline
      </Text>
      <Text size="small" color="paper">
        Showing what is saved here
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', padding: space.xs, backgroundColor: colors.ink },
});
