import type { ReactNode } from 'react';
import { useDrafts } from '@/hooks/collections/adding/drafts';
import type { Review } from '@/hooks/collections/adding/use_review';
import { UploadProgress } from './upload_progress';

/** The uploads behind a review, counting the photos of the items that are through. */
export function RunProgress({ review }: { review: Review }): ReactNode {
  const unsent = useDrafts((state) => state.drafts).filter(
    ({ values }) => values.collectionId === review.carried.collectionId,
  );
  const through = review.added.filter(({ id }) => !unsent.some((draft) => draft.id === id));
  return (
    <UploadProgress
      drafts={unsent}
      alreadySent={through.flatMap((draft) => draft.photos).length}
      note="You can keep going"
    />
  );
}
