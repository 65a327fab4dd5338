import type { Contact } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { ContactProof } from '@/components/accounts/contact_proof';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useChangeLogin, useLogins } from '@/hooks/accounts/use_logins';
import { announceSaved } from '@/hooks/feedback';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

export default function ChangeLoginScreen({ params }: ScreenProps<'ChangeLogin'>): ReactNode {
  const navigation = useNavigate();
  const logins = useLogins();
  const change = useChangeLogin();
  const channel = params.channel === 'phone' ? 'phone' : 'email';

  async function save(contact: Contact, code: string): Promise<void> {
    await change.mutateAsync({ body: { ...contact, code } });
    announceSaved(`You can now sign in with ${contact[channel]}.`);
    navigation.goBack();
  }

  return (
    <Screen editor title={channel === 'phone' ? 'Your phone' : 'Your email'}>
      <Loaded query={logins}>
        {({ [channel]: present }) => (
          <Scroll>
            <Text>
              {present
                ? `Once you confirm a new one, ${present} no longer signs in.`
                : 'Add a second way to sign in, so that losing one does not lock you out.'}
            </Text>
            <ContactProof only={channel} onCode={save} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
