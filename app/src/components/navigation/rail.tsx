import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/controls/button';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useUnreadMessages } from '@/hooks/chat/use_unread_messages';
import { useUnreadCount } from '@/hooks/notifications/use_unread_count';
import { useNavigate } from '@/hooks/use_navigate';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import { keysOf } from '@vitrine/domain/core/records';
import { CreateMenu } from './create_menu';
import { TAB_ICONS } from './tab_bar';

const SCREEN_ICONS = {
  Sets: 'format-list-checks',
  Wants: 'star-outline',
  Activity: 'bell-outline',
  Inbox: 'message-outline',
  Settings: 'cog',
} as const satisfies Record<string, IconName>;

const ICONS = { ...TAB_ICONS, ...SCREEN_ICONS };
type Place = keyof typeof ICONS;

const isTab = (place: Place): place is keyof typeof TAB_ICONS => place in TAB_ICONS;

/** `open` names the screens in the stack, from the bottom. */
export default function Rail({ open }: { open: string[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const insets = useSafeAreaInsets();
  const [creating, setCreating] = useState(false);
  const unread: Partial<Record<Place, number>> = { Activity: useUnreadCount(), Inbox: useUnreadMessages() };
  // Home lies under every screen that a link opened, and is not where that one belongs.
  const active = open.filter((name) => name in ICONS && (name !== 'Home' || open.length === 1)).at(-1);

  function go(place: Place): void {
    if (isTab(place)) navigation.navigate('Tabs', { screen: place }, { pop: true });
    else navigation.dispatch(CommonActions.navigate(place, {}, { pop: true }));
  }

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.places}>
        <Text size="title" weight="bold" style={styles.name}>
          Vitrine
        </Text>
        <Button icon="plus" label="Create" onPress={() => setCreating(true)} style={styles.create} />
        {keysOf(ICONS).map((place) => {
          const [here, count = 0] = [place === active, unread[place]];
          return (
            <Tappable
              key={place}
              role="link"
              label={count > 0 ? `${place}, ${count}` : place}
              aria-current={here ? 'page' : undefined}
              onPress={() => go(place)}
              style={[styles.place, place === 'Settings' && styles.last]}
            >
              <Icon name={ICONS[place]} size={22} color={here ? 'accent' : 'text'} />
              <Text
                weight={here ? 'bold' : 'regular'}
                color={here ? 'accent' : 'text'}
                numberOfLines={1}
                style={styles.label}
              >
                {place}
              </Text>
              {count > 0 && (
                <View>
                  <Badge strong label={count > 99 ? '99+' : String(count)} />
                </View>
              )}
            </Tappable>
          );
        })}
      </ScrollView>
      <CreateMenu open={creating} onClose={() => setCreating(false)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  rail: { flex: 1, backgroundColor: colors.background },
  places: { flexGrow: 1, padding: space.sm },
  name: { padding: space.sm },
  create: { margin: space.sm, marginBottom: space.lg },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
  },
  label: { flex: 1 },
  last: { marginTop: 'auto' },
}));
