import { useMutation } from '@tanstack/react-query';
import { MIN_INTERESTS } from '@vitrine/domain/core/accounts';
import type { Category } from '@vitrine/domain/core/categories';
import { useState, type ReactNode } from 'react';
import { InterestPicker } from '@/components/accounts/interest_picker';
import { Welcome } from '@/components/accounts/welcome';
import { Button } from '@/components/ui/controls/button';
import { announceError } from '@/hooks/feedback';
import { useSaveProfile } from '@/hooks/people/use_people';

export default function InterestsScreen(): ReactNode {
  const [interests, setInterests] = useState<Category[]>([]);
  const save = useMutation({ mutationFn: useSaveProfile(), onError: announceError });
  const missing = MIN_INTERESTS - interests.length;
  return (
    <Welcome
      title="What do you collect?"
      message={`Pick at least ${MIN_INTERESTS}, and we will suggest people to follow.`}
      footer={
        <Button
          grow
          label={missing > 0 ? `Pick ${missing} more` : 'Continue'}
          disabled={missing > 0}
          busy={save.isPending}
          onPress={() => save.mutate({ interests })}
        />
      }
    >
      <InterestPicker value={interests} onChange={setInterests} />
    </Welcome>
  );
}
