import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '@/theme/use_theme';
import { Photo } from './photo';
import { Text } from './text';

export function Avatar({
  user,
  size = 40,
}: {
  user: Pick<UserSummary, 'handle' | 'avatarUrl'>;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}>
      {user.avatarUrl ? (
        <Photo url={user.avatarUrl} fit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          weight="bold"
          color="onGold"
          size={size >= 64 ? 'display' : size >= 44 ? 'title' : 'small'}
          allowFontScaling={false}
        >
          {user.handle.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.trim,
  },
}));
