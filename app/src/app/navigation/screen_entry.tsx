import { lazy, Suspense, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { CrashGuard } from '@/components/ui/feedback/crash_guard';
import { LayerHost } from '@/components/ui/overlays/layer';
import { Frame } from '@/components/ui/layout/screen';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { endStartup } from '@/hooks/startup';
import type { ScreenParams, ScreenProps } from '@/types/screen_params';

export interface ScreenEntry {
  name: keyof ScreenParams;
  /** Its link, under `/app/`. Other parameters go in the query string. */
  path: string;
  component(props: { route: { params?: object } }): ReactNode;
  /** Fetches its code ahead of the press that opens it. */
  preload(): void;
}

export interface AppArea {
  screens: ScreenEntry[];
  /** Mounted for as long as someone is signed in, for queues and listeners. */
  Background?: ComponentType;
}

type LazyScreen<Props> = ComponentType<Props> & { preload(): void };

const waiting = (
  <Frame>
    <Skeleton shape="page" />
  </Frame>
);

/** Loads a screen's code when it is first opened. React's `lazy` would hold the skeleton for at least 300 ms. */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  const useCode = create<{ Content?: ComponentType<Props> }>(() => ({}));
  const fetchCode = async (): Promise<void> => useCode.setState({ Content: (await load()).default });

  function Loader(props: Props): ReactNode {
    const Content = useCode((code) => code.Content);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => void fetchCode().catch(setFailure), []);
    // Unlike Home, these screens may depend on the queues and the socket.
    useEffect(endStartup, []);
    if (failure) throw failure;
    return Content ? <Content {...props} /> : waiting;
  }

  function Guarded(props: Props): ReactNode {
    return (
      <CrashGuard>
        <Suspense fallback={waiting}>
          <Loader {...props} />
        </Suspense>
      </CrashGuard>
    );
  }
  return Object.assign(Guarded, { preload: () => void fetchCode().catch(() => undefined) });
}

const CODE_RETRY_MS = 2000;

/** A background whose code does not arrive waits for it, and leaves the screens working. */
export function lazyBackground(load: () => Promise<{ default: ComponentType }>): ComponentType {
  const persist: typeof load = () =>
    load().catch(async (error: Error) => {
      if (error.name !== 'AsyncRequireError') throw error;
      await new Promise((resolve) => setTimeout(resolve, CODE_RETRY_MS));
      return persist();
    });
  return lazy(persist);
}

export function screen<Name extends keyof ScreenParams>(
  name: Name,
  path: string,
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>,
): ScreenEntry {
  const Content = lazyScreen(load);
  // Sheets open inside the screen's own host, where they can still navigate.
  const Hosted: ScreenEntry['component'] = ({ route }) => (
    <LayerHost>
      <Content params={(route.params ?? {}) as ScreenProps<Name>['params']} />
    </LayerHost>
  );
  return { name, path, preload: Content.preload, component: Hosted };
}
