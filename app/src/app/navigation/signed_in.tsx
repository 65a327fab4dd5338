import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { inGoodStanding, type Me } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useTheme } from '@/theme/use_theme';
import type { StackParams } from '@/types/screen_params';
import { appAreas } from './areas';
import { Backgrounds } from './backgrounds';
import { links } from './links';
import { lazyScreen } from './screen_entry';
import { Tabs } from './tabs';
import { WithRail } from './with_rail';

const Stack = createNativeStackNavigator<StackParams>();

const StandingScreen = lazyScreen(() => import('@/app/accounts/standing_screen'));

const OPEN_TO_ANY_ACCOUNT: (keyof StackParams)[] = ['Activity', 'Order', 'Payouts', 'Export'];

/** A screen that stops being allowed closes by itself. */
function mayOpen(me: Me, name: keyof StackParams): boolean {
  if (name === 'DeleteAccount') return !me.deletionRequested;
  return inGoodStanding(me) || OPEN_TO_ANY_ACCOUNT.includes(name);
}

export function SignedIn(): ReactNode {
  const me = useMe();
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer linking={links} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} layout={(stack) => <WithRail {...stack} />}>
        <Stack.Screen name="Tabs" component={inGoodStanding(me) ? Tabs : StandingScreen} />
        {appAreas
          .flatMap((area) => area.screens)
          .filter(({ name }) => mayOpen(me, name))
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
      <Backgrounds />
    </NavigationContainer>
  );
}
