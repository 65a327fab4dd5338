import { anotherCopyOf } from '@vitrine/domain/collections/adding/item_form';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { OwnedMatch } from '@/components/scans/owned_match';
import { enqueue } from '@/hooks/collections/adding/queue';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { announceSaved } from '@/hooks/feedback';
import type { Draft } from '@/types/draft';

interface Props {
  draft: Draft;
  form: ItemForm;
  /** The draft went into the queue as one more of an item in this collection. */
  onCounted(collectionId: string): void;
}

export function DraftMatch({ draft, form, onCounted }: Props): ReactNode {
  const [title, details] = useWatch({ control: form.control, name: ['title', 'details'] });
  return (
    <OwnedMatch
      photoUrl={draft.photos[0]?.url}
      title={title}
      details={details}
      busy={Boolean(draft.write)}
      onIdentical={(item) => {
        void enqueue(draft.id, { kind: 'copy', itemId: item.id, title: item.title });
        announceSaved(`Adding one more “${item.title}”.`);
        onCounted(item.collectionId);
      }}
      onDifferentCopy={(item) => form.reset(anotherCopyOf(item, form.getValues()))}
    />
  );
}
