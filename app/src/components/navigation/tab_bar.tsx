import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { useDesk, usePageWidth } from '@/hooks/use_page_width';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { IconName } from '@/types/icon_name';
import type { TabParams } from '@/types/screen_params';
import { CreateMenu } from './create_menu';

type TabName = keyof TabParams;

/** From this width, labels stand beside their icons. */
const WIDE_BAR = 760;

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Discover: 'compass',
  Marketplace: 'gavel',
  Profile: 'treasure-chest',
};

/** Also stands under a screen that is pushed over the tabs, such as a collection. */
export function TabBar({ active }: { active?: string }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const [creating, setCreating] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const wide = usePageWidth() >= WIDE_BAR;
  if (useDesk()) return <View style={{ height: bottom }} />;

  const tab = (name: TabName): ReactNode => (
    <Tappable
      role="link"
      label={name}
      aria-current={name === active ? 'page' : undefined}
      onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
      style={[styles.tab, wide && styles.wideTab, name === 'Marketplace' && styles.longTab]}
    >
      <Icon name={TAB_ICONS[name]} size={26} color={name === active ? 'accent' : 'text'} />
      <Text
        size={wide ? 'body' : 'caption'}
        weight={name === active ? 'bold' : 'regular'}
        color={name === active ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Tappable>
  );

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <Row gap="none" style={styles.tabs}>
        <Row grow gap="none">
          {tab('Home')}
          {tab('Discover')}
        </Row>
        <Tappable label="Create" onPress={() => setCreating(true)} style={styles.create}>
          <Icon name="plus" size={28} color="gold" />
        </Tappable>
        <Row grow gap="none">
          {tab('Marketplace')}
          {tab('Profile')}
        </Row>
      </Row>
      <CreateMenu open={creating} onClose={() => setCreating(false)} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: BORDER, borderColor: colors.line, backgroundColor: colors.background },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  tabs: { width: '100%', maxWidth: WIDE_BAR, alignSelf: 'center' },
  wideTab: { flexDirection: 'row', gap: space.sm },
  longTab: { minWidth: 78 },
  create: {
    width: 48,
    height: 48,
    marginHorizontal: '2%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.md,
    borderWidth: BORDER,
    borderColor: colors.trim,
    backgroundColor: colors.card,
  },
}));
