import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { CrashGuard } from '@/components/ui/crash_guard';
import { LayerHost } from '@/components/ui/layer';
import { Frame } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { ScreenParams, ScreenProps } from '@/types/screen_params';

export interface ScreenEntry {
  name: keyof ScreenParams;
  /** Its link, under `/app/`. Other parameters go in the query string. */
  path: string;
  component(props: { route: { params?: object } }): ReactNode;
}

export interface AppArea {
  screens: ScreenEntry[];
  /** Mounted for as long as someone is signed in, for queues and listeners. */
  Background?: ComponentType;
}

/** Loads a screen's code when it is first opened. */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const Content = lazy(load) as ComponentType<Props>;
  return function LazyScreen(props: Props): ReactNode {
    return (
      <CrashGuard>
        <Suspense
          fallback={
            <Frame>
              <Skeleton shape="page" />
            </Frame>
          }
        >
          <Content {...props} />
        </Suspense>
      </CrashGuard>
    );
  };
}

export function screen<Name extends keyof ScreenParams>(
  name: Name,
  path: string,
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>,
): ScreenEntry {
  const Content = lazyScreen(load);
  return {
    name,
    path,
    // Sheets open inside the screen's own host, where they can still navigate.
    component: ({ route }) => (
      <LayerHost>
        <Content params={(route.params ?? {}) as ScreenProps<Name>['params']} />
      </LayerHost>
    ),
  };
}
