import { OPTIONAL_KINDS, type NotificationSettings } from '@vitrine/domain/core/notifications';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import {
  useNotificationSettings,
  useNotificationToggle,
} from '@/hooks/notifications/use_notification_settings';
import { useOnline } from '@/hooks/use_online';

type Kind = keyof NotificationSettings;

const WORDING: Record<Kind, { label: string; hint: string }> = {
  outbid: { label: 'Outbid', hint: 'Someone beats your bid' },
  ending_soon: { label: 'Ending soon', hint: 'An auction that you watch or bid on has 15 minutes left' },
  won: { label: 'Auction won', hint: 'You have 48 hours to pay' },
  sold: { label: 'Sold', hint: 'A piece of yours is bought' },
  order_update: { label: 'Order updates', hint: 'Shipping, problems, refunds and payouts' },
  new_follower: { label: 'New followers', hint: 'Someone follows you' },
  message: { label: 'Messages', hint: 'They still reach your Inbox when this is off' },
};

function KindToggle({ kind, saved }: { kind: Kind; saved: boolean }): ReactNode {
  const [on, turn] = useNotificationToggle(kind, saved);
  return <ToggleRow {...WORDING[kind]} value={on} onChange={turn} disabled={!useOnline()} />;
}

export default function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notifications">
      <Loaded query={useNotificationSettings()} skeleton="rows">
        {(settings) => (
          <Scroll>
            <Column gap="none">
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
