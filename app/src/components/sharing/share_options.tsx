import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Text } from '@/components/ui/text';
import { hasShareMenu, shareActions } from '@/hooks/sharing/share_actions';
import { pictureUrlOf, shareSubject, type ShareTarget } from '@/hooks/sharing/share_subject';
import { useRenewLink } from '@/hooks/sharing/use_renew_link';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { QrSign } from './qr_sign';

interface Props {
  target: ShareTarget;
  showsCode: boolean;
  onShowCode(): void;
  onDone(): void;
}

export default function ShareOptions({ target, showsCode, onShowCode, onDone }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const online = useOnline();
  const subject = shareSubject(target);
  const collection = 'collection' in target ? target.collection : undefined;
  const renewLink = useRenewLink(collection);
  const closing = (action: () => void) => () => {
    action();
    onDone();
  };

  if (!subject) {
    return (
      <EmptyState
        icon="lock"
        title="Only you can see this"
        message="To share it, make the collection Public, or open it to anyone with the link."
      >
        <Button
          needsNetwork
          label="Change who can see it"
          onPress={closing(() => navigation.navigate('CollectionEditor', { id: collection?.id }))}
        />
      </EmptyState>
    );
  }
  if (showsCode) return <QrSign subject={subject} />;

  const { card, key } = subject;
  const actions = shareActions(subject);
  return (
    <Column gap="sm">
      <Image
        source={pictureUrlOf(subject)}
        cachePolicy="none"
        accessibilityLabel={`Share picture of ${subject.title}`}
        style={styles.picture}
      />
      <Text size="small" color="muted">
        {key
          ? 'Whoever has this link can see the whole collection, without its private details.'
          : 'The link opens in any browser, with no account. Private details stay private.'}
      </Text>
      <Column gap="none">
        {hasShareMenu && <ListRow icon="share-variant" label="Share with…" onPress={actions.openMenu} />}
        <ListRow icon="link-variant" label="Copy link" onPress={closing(actions.copyLink)} />
        <ListRow icon="download" label="Save the picture" disabled={!online} onPress={actions.savePicture} />
        <ListRow icon="qrcode" label="QR code" hint="To show or print at a fair" onPress={onShowCode} />
        {card && !key && (
          <ListRow
            icon="image-plus"
            label="Post to the feed"
            disabled={!online}
            onPress={closing(() => navigation.navigate('PostComposer', card))}
          />
        )}
        {card && (
          <ListRow
            icon="message-outline"
            label="Send in chat"
            onPress={closing(() => navigation.navigate('NewMessage', { ...card, key }))}
          />
        )}
        {renewLink && (
          <ListRow
            icon="link-variant-off"
            label="Renew the link"
            hint="Shuts out whoever has this one"
            disabled={!online}
            onPress={renewLink}
          />
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  picture: {
    width: '100%',
    aspectRatio: 1200 / 630,
    backgroundColor: colors.field,
    borderWidth: BORDER,
    borderColor: colors.line,
  },
}));
