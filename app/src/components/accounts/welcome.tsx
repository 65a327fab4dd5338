import logo from '@assets/generated/logo.png';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout/layout';
import { Frame, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/theme/theme';

interface Props {
  title: string;
  message: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page around each step of signing up. */
export function Welcome({ title, message, footer, children }: Props): ReactNode {
  return (
    <Frame footer={footer}>
      <Scroll>
        <Column gap="sm" style={styles.top}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text role="heading" size="display" weight="bold" centered>
            {title}
          </Text>
          <Text color="muted" centered>
            {message}
          </Text>
        </Column>
        {children}
      </Scroll>
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', paddingTop: space.xxl, paddingBottom: space.sm },
  logo: { width: 112, height: 112 },
});
