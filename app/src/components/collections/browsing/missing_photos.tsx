import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import { PAGE_SIZE } from '@/hooks/collections/browsing/use_windowed_pages';
import { useMissingPhotoCount } from '@/hooks/imports/use_missing_photo_count';
import { useNavigate } from '@/hooks/use_navigate';
import { useReminderStyles } from '../reminder_styles';

function Reminder({ collectionId }: { collectionId: string }): ReactNode {
  const reminderStyles = useReminderStyles();
  const { navigate } = useNavigate();
  const count = useMissingPhotoCount(collectionId);
  if (!count) return null;
  return (
    <ListRow
      icon="camera-plus-outline"
      label={`${countOf(count, 'item needs', 'items need')} a photo`}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigate('NeedsPhoto', { collectionId })}
      style={reminderStyles.card}
    />
  );
}

/** Counts only once the first page has shown a gap, so that a photographed collection costs no request. */
export function MissingPhotos({ collectionId, browse }: { collectionId: string; browse: Browse }): ReactNode {
  const [seen, setSeen] = useState(false);
  const firstPage = browse.narrowed ? undefined : browse.query.data?.slice(0, PAGE_SIZE);
  if (!seen && firstPage?.some((item) => item.photoUrls.length === 0)) setSeen(true);
  return seen && <Reminder collectionId={collectionId} />;
}
