import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { qrCodeUri, shareActions } from '@/hooks/sharing/share_actions';
import type { ShareSubject } from '@/hooks/sharing/share_subject';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

export function QrSign({ subject }: { subject: ShareSubject }): ReactNode {
  const styles = useStyles();
  const { url, title } = subject;
  const maxWidth = Math.min(320, useWindowDimensions().height * 0.45);
  const [uri, setUri] = useState<string>();
  useEffect(() => void qrCodeUri({ url }).then(setUri, announceError), [url]);
  return (
    <Column>
      <Image source={uri} accessibilityLabel={`QR code for ${title}`} style={[styles.code, { maxWidth }]} />
      <Text size="title" weight="bold" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        Anyone can scan it with a phone's camera. They need no account.
      </Text>
      <Button icon="printer" label="Print a table sign" onPress={shareActions(subject).printSign} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  code: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: 1,
    borderWidth: BORDER,
    borderColor: colors.line,
  },
}));
