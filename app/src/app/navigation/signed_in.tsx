import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ReactNode } from 'react';
import { useConnection } from '@/hooks/accounts/use_connection';
import { colors } from '@/theme/theme';
import type { StackParams } from '@/types/screen_params';
import { appAreas } from './areas';
import { links } from './links';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };

export function SignedIn(): ReactNode {
  useConnection();
  return (
    <NavigationContainer linking={links} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {appAreas
          .flatMap((area) => area.screens)
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
      {appAreas.map(
        ({ Background }, index) =>
          Background && (
            <Suspense key={index}>
              <Background />
            </Suspense>
          ),
      )}
    </NavigationContainer>
  );
}
