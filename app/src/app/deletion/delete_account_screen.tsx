import { PURGE_DAYS } from '@vitrine/domain/safety/deletion';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ErrorText } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useRequestDeletion } from '@/hooks/deletion/use_deletion';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { isRefusal, messageOf } from '@/utils/request_error';

const WHAT_HAPPENS = {
  'At once':
    'Your profile and all your content are hidden. Your listings, bids and unpaid orders are cancelled. You can still finish open orders.',
  [`After ${PURGE_DAYS} days`]: 'Your account, collections, photos, posts and messages are deleted for good.',
  'What we keep': 'Records of orders, payments and payouts, as the law requires.',
};

export default function DeleteAccountScreen(): ReactNode {
  const { navigate } = useNavigate();
  const { mutate, isPending, error } = useRequestDeletion();

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'You cannot take this back.',
      action: 'Delete my account',
      danger: true,
    });
    if (agreed) mutate();
  }

  const footer = (
    <Column grow gap="sm">
      {error && <ErrorText message={messageOf(error)} />}
      {isRefusal(error) && error.body.code === 'unshipped_sales' && (
        <Button
          variant="secondary"
          label="See my sales"
          onPress={() => navigate('Activity', { segment: 'sold' })}
        />
      )}
      <Button needsNetwork variant="danger" label="Request deletion" busy={isPending} onPress={ask} />
    </Column>
  );
  return (
    <Screen title="Delete your data" footer={footer}>
      <Scroll>
        <Column gap="sm">
          <SectionTitle>Take a copy first</SectionTitle>
          <Text>
            An export holds your collections, Trash, posts, chats and orders, with their photos and private
            details.
          </Text>
          <Button icon="download" label="Export everything" onPress={() => navigate('Export', {})} />
        </Column>
        {Object.entries(WHAT_HAPPENS).map(([when, what]) => (
          <Column key={when} gap="sm">
            <SectionTitle>{when}</SectionTitle>
            <Text>{what}</Text>
          </Column>
        ))}
      </Scroll>
    </Screen>
  );
}
