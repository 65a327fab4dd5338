import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Frame } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useUnreadMessages } from '@/hooks/chat/use_unread_messages';
import { useUnreadCount } from '@/hooks/notifications/use_unread_count';
import { useNavigate } from '@/hooks/use_navigate';
import { usePageTitle } from '@/hooks/use_page_title';
import { useDesk, usePageWidth } from '@/hooks/use_page_width';
import { space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const TITLE_LETTER_WIDTH = 10.5;
const ROOM_FOR_BUTTONS = 152;

/** On a desk, the rail has these. */
function Shortcuts(): ReactNode {
  const navigation = useNavigate();
  return (
    <>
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
}

/** A tab's page: the greeting, with the tab's name on a thick underline. */
export function TabPage({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const greeting = `Hello ${useMe().handle}!`;
  const fits = greeting.length * TITLE_LETTER_WIDTH < usePageWidth() - ROOM_FOR_BUTTONS;
  usePageTitle(name);
  const header = (
    <>
      <View style={styles.greeting}>
        <Text size={fits ? 'title' : 'body'} weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {greeting}
        </Text>
        <Text role="heading" size="small" maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </Text>
      </View>
      {!useDesk() && <Shortcuts />}
    </>
  );
  return (
    <Frame header={header} bottom={null}>
      {children}
    </Frame>
  );
}

const useStyles = createStyles((colors) => ({
  greeting: { flex: 1, alignSelf: 'flex-end', paddingTop: space.sm, paddingLeft: space.md },
  name: { alignSelf: 'flex-start', marginLeft: space.md, borderBottomWidth: 6, borderColor: colors.primary },
}));
