import {
  OPTIONAL_KINDS,
  NOTIFICATION_KINDS,
  type OptionalKind,
} from '@vitrine/domain/core/notification_kinds';
import type { ReactNode } from 'react';
import { MailSwitches } from '@/components/notifications/mail_switches';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import {
  useNotificationSettings,
  useNotificationToggle,
} from '@/hooks/notifications/use_notification_settings';
import { useOnline } from '@/hooks/use_online';

function KindToggle({ kind, saved }: { kind: OptionalKind; saved: boolean }): ReactNode {
  const [on, turn] = useNotificationToggle(kind, saved);
  const [label, hint] = NOTIFICATION_KINDS[kind].switch;
  return <ToggleRow label={label} hint={hint} value={on} onChange={turn} disabled={!useOnline()} />;
}

export default function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <Loaded query={useNotificationSettings()} skeleton="rows">
        {(settings) => (
          <Scroll>
            <MailSwitches />
            <Column gap="none">
              <SectionTitle>Alerts</SectionTitle>
              {OPTIONAL_KINDS.map((kind) => (
                <KindToggle key={kind} kind={kind} saved={settings[kind]} />
              ))}
            </Column>
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
