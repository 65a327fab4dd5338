import type { ReactNode } from 'react';
import { PersonRow } from '@/components/people/person_row';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { useAudience } from '@/hooks/sharing/use_audience';
import type { ScreenProps } from '@/types/screen_params';

export default function LikesScreen({ params }: ScreenProps<'Likes'>): ReactNode {
  return (
    <Screen title="Likes">
      <PagedList
        query={useAudience('likers', params.id)}
        render={(person) => <PersonRow person={person} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No likes yet"
            message="Share this piece. Only you see who likes it."
          />
        }
      />
    </Screen>
  );
}
