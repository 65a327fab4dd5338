import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { AvatarUpload } from '@/hooks/people/use_avatar_upload';
import { messageOf } from '@/utils/request_error';

interface Props {
  handle: string;
  avatarUrl: string | null;
  upload: AvatarUpload;
  onRemove(): void;
}

export function AvatarField({ handle, avatarUrl, upload, onRemove }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Row wrap gap="md">
        <Avatar user={{ handle, avatarUrl }} size={80} />
        <Button
          compact
          needsNetwork
          variant="secondary"
          icon="image"
          label={avatarUrl ? 'Change photo' : 'Add a photo'}
          busy={upload.busy}
          onPress={upload.choose}
        />
        {avatarUrl && <Button compact variant="quiet" label="Remove" onPress={onRemove} />}
      </Row>
      {upload.error && (
        <Row wrap>
          <Text role="alert" size="small" color="danger">
            {messageOf(upload.error)}
          </Text>
          <Button compact needsNetwork variant="quiet" icon="refresh" label="Retry" onPress={upload.retry} />
        </Row>
      )}
    </Column>
  );
}
