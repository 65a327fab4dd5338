import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';
import { choiceLabel } from '@/hooks/scans/identify';
import { usePhotoSuggestions } from '@/hooks/scans/use_photo_suggestions';
import type { Draft } from '@/types/draft';

interface Props {
  draft: Draft;
  form: ItemForm;
  titleHasFocus?: boolean;
}

/** Says which fields came from a new first photo, and offers what else it may be. */
export function PhotoSuggestions({
  draft: { photos, original, write },
  form,
  titleHasFocus,
}: Props): ReactNode {
  const [photo] = photos;
  const isNew = photo && !write && !original?.photoIds.includes(photo.id);
  const { suggestions, filled, take, clear } = usePhotoSuggestions(
    form,
    isNew ? photo.url : undefined,
    titleHasFocus,
  );
  if (suggestions.length === 0) return null;
  return (
    <Column gap="none">
      <Row gap="xs">
        <Icon name="auto-fix" size={16} color="accent" />
        <Column grow>
          <Text role="status" size="small" color="accent">
            {filled.length > 0
              ? `Suggested from the photo: ${filled.map(({ label }) => label.toLowerCase()).join(', ')}`
              : 'The photo suggests'}
          </Text>
        </Column>
        {filled.length > 0 && (
          <Button compact variant="quiet" label="Clear" aria-label="Clear suggestions" onPress={clear} />
        )}
      </Row>
      <ChipRow>
        {suggestions.map((suggestion, at) => (
          <Chip
            key={at}
            label={choiceLabel(suggestion, suggestions[at - 1])}
            onPress={() => take(suggestion)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
