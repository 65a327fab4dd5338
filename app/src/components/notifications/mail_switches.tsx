import type { MailList, MailSettings } from '@vitrine/domain/core/notifications';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useMailSettings, useMailToggle } from '@/hooks/notifications/use_notification_settings';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const WORDING: Record<MailList, { label: string; hint: string }> = {
  alerts: {
    label: 'What you missed',
    hint: 'Bids, orders, offers, wanted pieces and chats that you have not seen in the app',
  },
  digest: { label: 'Weekly digest', hint: 'Likes, comments and follows that you have not seen' },
};

function ListToggle({ list, settings }: { list: MailList; settings: MailSettings }): ReactNode {
  const [on, turn] = useMailToggle(list, settings[list]);
  return <ToggleRow {...WORDING[list]} value={on} onChange={turn} disabled={!useOnline()} />;
}

/** Shown only to someone who signs in by phone alone. */
export function EmailOffer(): ReactNode {
  const styles = useStyles();
  const { navigate } = useNavigate();
  const { data } = useMailSettings();
  if (!data?.available || data.address) return null;
  return (
    <Column gap="sm" style={styles.offer}>
      <Text size="small">
        Add an email to hear when you win, sell or are outbid while the app is closed. Nobody else sees it.
      </Text>
      <Button
        compact
        needsNetwork
        variant="secondary"
        icon="email-plus-outline"
        label="Add an email"
        onPress={() => navigate('ChangeLogin', { channel: 'email' })}
      />
    </Column>
  );
}

export function MailSwitches(): ReactNode {
  const { data } = useMailSettings();
  if (!data?.available || !data.address) return <EmailOffer />;
  return (
    <Column gap="xs">
      <SectionTitle>By email</SectionTitle>
      <Text size="small" color="muted">
        Sent to {data.address}. What you turn off below is not mailed either.
      </Text>
      <Column gap="none">
        <ListToggle list="alerts" settings={data} />
        <ListToggle list="digest" settings={data} />
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  offer: { padding: space.md, borderWidth: BORDER, borderColor: colors.line, backgroundColor: colors.field },
}));
