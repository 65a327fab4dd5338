import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list_row';
import { Screen, Scroll } from '@/components/ui/screen';
import { signOut } from '@/hooks/accounts/use_sign_out';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <Scroll>
        <ListRow icon="logout" label="Sign out" onPress={signOut} />
      </Scroll>
    </Screen>
  );
}
