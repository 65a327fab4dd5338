import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemPicture } from '@/components/collections/item_picture';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { usePhotoUrls } from '@/hooks/collections/adding/draft_photos';
import { findDraft, removeDraft } from '@/hooks/collections/adding/drafts';
import { confirm, type Question } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { TOUCH_TARGET } from '@/theme/theme';
import type { Draft } from '@/types/draft';

export function discardQuestion(what: string): Question {
  return {
    title: `Discard ${what}?`,
    message: 'What is only on this device will be lost.',
    action: 'Discard',
    danger: true,
  };
}

export async function discardDrafts(drafts: readonly Draft[], what: string): Promise<void> {
  if (await confirm(discardQuestion(what))) for (const { id } of drafts) void removeDraft(id);
}

function stateOf({ problem, write, frozen }: Draft): string {
  if (problem) return `Not saved. ${problem}`;
  if (!write) return 'Unfinished. Tap to continue.';
  return frozen ? 'Being sent' : 'Waiting to be sent';
}

/** A draft that the server may already have cannot be opened. */
export function UnsentRow({ draft, onOpen }: { draft: Draft; onOpen(): void }): ReactNode {
  const { push } = useNavigate();
  const photoUrls = usePhotoUrls(draft.photos);
  const title =
    draft.write?.kind === 'copy' ? `One more ${draft.write.title}` : draft.values.title || 'Untitled';

  function open(): void {
    if (findDraft(draft.id)?.frozen) return;
    onOpen();
    push('ItemEditor', { draft: draft.id });
  }

  return (
    <Row gap="none">
      <ListRow
        label={title}
        hint={stateOf(draft)}
        danger={Boolean(draft.problem)}
        disabled={draft.frozen}
        leading={
          <ItemPicture item={{ category: draft.values.category ?? 'other', photoUrls }} edge={TOUCH_TARGET} />
        }
        onPress={open}
        style={styles.row}
      />
      <IconButton
        icon="delete-outline"
        label={`Discard ${title}`}
        disabled={draft.frozen}
        onPress={() => discardDrafts([draft], `“${title}”`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 } });
