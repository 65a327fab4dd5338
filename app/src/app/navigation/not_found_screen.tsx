import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Screen } from '@/components/ui/layout/screen';
import { useNavigate } from '@/hooks/use_navigate';

export default function NotFoundScreen(): ReactNode {
  const navigation = useNavigate();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="link-variant-off"
        title="This link leads nowhere"
        message="It may be cut short or mistyped. Ask for it again, or start from Home."
      >
        <Button icon="home" label="Go to Home" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      </EmptyState>
    </Screen>
  );
}
