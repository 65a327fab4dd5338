import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Photo } from '@/components/ui/photo';
import { announceError } from '@/hooks/feedback';
import { askForPhotos, uploadPhoto } from '@/hooks/media/photos';

interface Props {
  value: string | null | undefined;
  onChange(url: string | null): void;
  onBusy(busy: boolean): void;
}

export function CoverField({ value, onChange, onBusy }: Props): ReactNode {
  const [busy, setBusy] = useState(false);
  const upload = async (): Promise<void> => {
    const [photo] = await askForPhotos('library', 1);
    if (!photo) return;
    setBusy(true);
    onBusy(true);
    await uploadPhoto(photo).then(onChange, announceError);
    setBusy(false);
    onBusy(false);
  };
  return (
    <Field label="Cover">
      {value ? <Photo url={value} style={styles.cover} /> : null}
      <Row wrap>
        <Button needsNetwork variant="secondary" label="Choose a cover" busy={busy} onPress={upload} />
        {value ? <Button variant="quiet" label="Use item photos" onPress={() => onChange(null)} /> : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', height: 140 } });
