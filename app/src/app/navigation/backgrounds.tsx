import { Suspense, type ReactNode } from 'react';
import { useConnection } from '@/hooks/accounts/use_connection';
import { useStartupIsOver } from '@/hooks/startup';
import { appAreas } from './areas';

function Running(): ReactNode {
  useConnection();
  return appAreas.map(
    ({ Background }, index) =>
      Background && (
        <Suspense key={index}>
          <Background />
        </Suspense>
      ),
  );
}

/** The socket, and every area's queues and listeners. They wait for the first screen. */
export function Backgrounds(): ReactNode {
  return useStartupIsOver() && <Running />;
}
