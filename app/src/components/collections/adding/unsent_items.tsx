import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { awaitsReview, holdsWork, useDrafts } from '@/hooks/collections/adding/drafts';
import { useNavigate } from '@/hooks/use_navigate';
import { space } from '@/theme/theme';
import type { Draft } from '@/types/draft';
import { useReminderStyles } from '../reminder_styles';
import { UnsentRow } from './unsent_row';
import { UploadProgress } from './upload_progress';

interface Props {
  /** Without it, the drafts of every collection. */
  collectionId?: string;
  /** Only the edits of this item. */
  itemId?: string;
  /** Those that the screen already shows in its own way. */
  except?(draft: Draft): boolean;
}

/** What is on this device and not yet on the server, with its uploads. Nothing, when all is sent. */
export function UnsentItems({ collectionId, itemId, except }: Props): ReactNode {
  const reminderStyles = useReminderStyles();
  const { navigate } = useNavigate();
  const [listed, setListed] = useState(false);
  const drafts = useDrafts(
    useShallow((state) =>
      state.drafts.filter(
        (draft) =>
          holdsWork(draft) &&
          (!itemId || draft.original?.itemId === itemId) &&
          !except?.(draft) &&
          (!collectionId || draft.values.collectionId === collectionId),
      ),
    ),
  );
  const toReview = drafts.filter(awaitsReview);
  const unsent = drafts.filter((draft) => !awaitsReview(draft));
  if (listed && unsent.length === 0) setListed(false);
  if (drafts.length === 0) return null;

  const refused = unsent.filter((draft) => draft.problem).length;
  const chevron = <Icon name="chevron-right" />;
  return (
    <Column gap="none" style={reminderStyles.card}>
      {toReview.length > 0 && (
        <ListRow
          icon="image-multiple"
          label={`${countOf(toReview.length, 'item')} to review`}
          trailing={chevron}
          onPress={() => navigate('AddMany', { collectionId })}
          style={styles.row}
        />
      )}
      {unsent.length > 0 && (
        <ListRow
          icon={refused ? 'alert-circle-outline' : 'cloud-upload-outline'}
          label={countOf(unsent.length, itemId ? 'unsent change' : 'unsent item')}
          hint={refused ? `${countOf(refused, 'needs', 'need')} fixing` : undefined}
          danger={refused > 0}
          trailing={chevron}
          onPress={() => setListed(true)}
          style={styles.row}
        />
      )}
      <UploadProgress drafts={drafts} style={styles.progress} />
      <Sheet open={listed} title="Unsent items" onClose={() => setListed(false)}>
        <View>
          {listed &&
            unsent.map((draft) => <UnsentRow key={draft.id} draft={draft} onOpen={() => setListed(false)} />)}
        </View>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 0 },
  progress: { paddingBottom: space.md },
});
