import { countOf } from '@vitrine/domain/core/wording';
import { RATINGS, type NewReview } from '@vitrine/domain/market/reviews';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Field } from '@/components/ui/forms/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';

export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <Row gap="none" role="img" aria-label={countOf(rating, 'star')}>
      {RATINGS.map((star) => (
        <Icon
          key={star}
          name={star <= Math.round(rating) ? 'star' : 'star-outline'}
          size={18}
          color="accent"
        />
      ))}
    </Row>
  );
}

interface PickerProps {
  value: number | undefined;
  onChange(rating: NewReview['rating']): void;
  error?: string;
}

export function StarPicker({ value = 0, onChange, error }: PickerProps): ReactNode {
  return (
    <Field label="Your rating" error={error}>
      <Row gap="none" role="radiogroup" aria-label="Your rating">
        {RATINGS.map((star) => (
          <IconButton
            key={star}
            role="radio"
            aria-checked={star === value}
            label={countOf(star, 'star')}
            icon={star <= value ? 'star' : 'star-outline'}
            color="accent"
            onPress={() => onChange(star)}
          />
        ))}
      </Row>
    </Field>
  );
}
