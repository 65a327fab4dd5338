import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon_button';
import { Frame } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useUnreadMessages } from '@/hooks/chat/use_unread_messages';
import { useUnreadCount } from '@/hooks/notifications/use_unread_count';
import { useNavigate } from '@/hooks/use_navigate';
import { colors, space } from '@/theme/theme';

/** A tab's page: the greeting, with the tab's name on a thick underline. */
export function TabPage({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const navigation = useNavigate();
  const header = (
    <>
      <View style={styles.greeting}>
        <Text size="title" weight="bold" numberOfLines={1}>
          Hello {useMe().handle}!
        </Text>
        <Text role="heading" size="small" style={styles.name}>
          {name}
        </Text>
      </View>
      <IconButton
        icon="bell-outline"
        label="Activity"
        count={useUnreadCount()}
        onPress={() => navigation.navigate('Activity', {})}
      />
      <IconButton
        icon="message-outline"
        label="Inbox"
        count={useUnreadMessages()}
        onPress={() => navigation.navigate('Inbox')}
      />
      <IconButton icon="cog" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );
  return (
    <Frame header={header} bottom={null}>
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1, alignSelf: 'flex-end', paddingTop: space.sm, paddingLeft: space.md },
  name: { alignSelf: 'flex-start', marginLeft: space.md, borderBottomWidth: 6, borderColor: colors.ink },
});
