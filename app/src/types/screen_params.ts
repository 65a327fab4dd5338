import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = { Home: undefined; Discover: undefined; Marketplace: undefined; Profile: undefined };

/** Each area adds its screens in its `screens.ts`. Parameters are short strings, so that every screen has a link. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export interface ScreenProps<Name extends keyof ScreenParams> {
  params: NonNullable<ScreenParams[Name]>;
}
