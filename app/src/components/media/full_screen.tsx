import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnAirBar } from '@/components/live/on_air_bar';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Layer } from '@/components/ui/overlays/layer';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { narrow, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

interface Props {
  title: string;
  onClose(): void;
  controls?: ReactNode;
  children: ReactNode;
}

/** A dark stage over the whole screen, for the camera and for looking at a photo. */
export function FullScreen({ title, onClose, controls, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onClose={onClose}>
      <StatusBar style="light" />
      <Column
        grow
        gap="none"
        style={[styles.stage, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <OnAirBar />
        <Row gap="xs" style={styles.header}>
          <IconButton icon="close" label="Close" color="onCard" onPress={onClose} />
          <Text role="heading" size="title" weight="bold" color="onCard" numberOfLines={1}>
            {title}
          </Text>
        </Row>
        <Column grow gap="none" style={styles.content}>
          {children}
        </Column>
        {controls && (
          <Row padded spread gap="md" style={narrow}>
            {controls}
          </Row>
        )}
      </Column>
    </Layer>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { backgroundColor: colors.card },
  header: { minHeight: 54, paddingHorizontal: space.xs },
  content: { overflow: 'hidden', backgroundColor: colors.black },
}));
