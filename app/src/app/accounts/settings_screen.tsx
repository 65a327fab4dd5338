import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { signOutOtherDevices, useLogins } from '@/hooks/accounts/use_logins';
import { useMe } from '@/hooks/accounts/use_session';
import { signOut } from '@/hooks/accounts/use_sign_out';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { useServerInfo } from '@/hooks/use_server_info';
import { AppearanceChoice } from '@/components/accounts/appearance_choice';

const LOGINS = {
  email: { icon: 'email-outline', label: 'Email' },
  phone: { icon: 'cellphone', label: 'Phone' },
} as const;

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <SectionTitle>{title}</SectionTitle>
      <Column gap="none">{children}</Column>
    </Column>
  );
}

export default function SettingsScreen(): ReactNode {
  const { navigate } = useNavigate();
  const { role } = useMe();
  const online = useOnline();
  const logins = useLogins().data;
  const channels = useServerInfo().data?.codeChannels ?? [];
  return (
    <Screen title="Settings">
      <Scroll>
        <Section title="Account">
          {role === 'moderator' && (
            <ListRow
              icon="shield-check-outline"
              label="Moderator queue"
              onPress={() => navigate('Moderation')}
            />
          )}
          <ListRow
            icon="account-edit-outline"
            label="Edit profile"
            onPress={() => navigate('ProfileEditor')}
          />
          <ListRow icon="bank-outline" label="Payouts" onPress={() => navigate('Payouts')} />
          <ListRow icon="truck-outline" label="Postage" onPress={() => navigate('Shop')} />
          <ListRow
            icon="bell-outline"
            label="Notifications"
            onPress={() => navigate('NotificationSettings')}
          />
          <ListRow
            icon="account-cancel-outline"
            label="Blocked users"
            onPress={() => navigate('BlockedUsers')}
          />
        </Section>
        <Section title="Appearance">
          <AppearanceChoice />
        </Section>
        <Section title="Your data">
          <ListRow icon="file-import-outline" label="Import" onPress={() => navigate('Import', {})} />
          <ListRow
            icon="file-export-outline"
            label="Export everything"
            onPress={() => navigate('Export', {})}
          />
          <ListRow icon="trash-can-outline" label="Trash" onPress={() => navigate('Trash')} />
          <ListRow
            danger
            icon="account-remove-outline"
            label="Request data deletion"
            onPress={() => navigate('DeleteAccount')}
          />
        </Section>
        <Section title="Signing in">
          {channels.map((channel) => (
            <ListRow
              key={channel}
              {...LOGINS[channel]}
              hint={logins && (logins[channel] ?? 'Not added')}
              onPress={() => navigate('ChangeLogin', { channel })}
            />
          ))}
          <ListRow
            icon="devices"
            label="Sign out other devices"
            disabled={!online}
            onPress={signOutOtherDevices}
          />
          <ListRow icon="logout" label="Sign out" onPress={signOut} />
        </Section>
      </Scroll>
    </Screen>
  );
}
