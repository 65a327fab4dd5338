import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { inGoodStanding } from '@vitrine/domain/core/accounts';
import { lazy, type ReactNode } from 'react';
import { Panes } from '@/components/ui/layout/panes';
import { LayerHost } from '@/components/ui/overlays/layer';
import { useMe } from '@/hooks/accounts/use_session';
import { useDesk } from '@/hooks/use_page_width';

const Rail = lazy(() => import('@/components/navigation/rail'));
const RAIL_WIDTH = 208;

export function WithRail({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const mayRoam = inGoodStanding(useMe());
  const open = state.routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name,
  );
  return (
    <LayerHost>
      <Panes side="left" width={RAIL_WIDTH} aside={useDesk() && mayRoam && <Rail open={open} />}>
        {children}
      </Panes>
    </LayerHost>
  );
}
