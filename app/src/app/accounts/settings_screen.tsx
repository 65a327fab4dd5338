import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list_row';
import { Screen, Scroll } from '@/components/ui/screen';
import { signOut } from '@/hooks/accounts/use_sign_out';
import { useNavigate } from '@/hooks/use_navigate';

export default function SettingsScreen(): ReactNode {
  const { navigate } = useNavigate();
  return (
    <Screen title="Settings">
      <Scroll>
        <Column gap="none">
          <ListRow
            icon="account-edit-outline"
            label="Edit profile"
            onPress={() => navigate('ProfileEditor')}
          />
          <ListRow icon="bank-outline" label="Payouts" onPress={() => navigate('Payouts')} />
          <ListRow
            icon="account-cancel-outline"
            label="Blocked users"
            onPress={() => navigate('BlockedUsers')}
          />
          <ListRow
            icon="file-export-outline"
            label="Export everything"
            onPress={() => navigate('Export', {})}
          />
          <ListRow icon="trash-can-outline" label="Trash" onPress={() => navigate('Trash')} />
          <ListRow icon="logout" label="Sign out" onPress={signOut} />
        </Column>
      </Scroll>
    </Screen>
  );
}
