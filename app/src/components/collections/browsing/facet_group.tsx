import { CONDITIONS, type Condition } from '@vitrine/domain/collections/conditions';
import { chosenValues, type ChoiceFilter, type Facets } from '@vitrine/domain/collections/item_search';
import { playedCondition } from '@vitrine/domain/collections/played_conditions';
import { formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/forms/field';
import type { Browse } from '@/hooks/collections/browsing/use_browse';
import { CHOICE_LABELS, valueLabel } from './filter_labels';

const SHOWN_AT_FIRST = 8;

interface Props {
  browse: Browse;
  filter: ChoiceFilter;
  /** The commonest first. */
  counts: Facets['choices'][ChoiceFilter];
}

function compareValues(filter: ChoiceFilter, a: string, b: string): number {
  if (filter === 'condition') return CONDITIONS.indexOf(a as Condition) - CONDITIONS.indexOf(b as Condition);
  return a.localeCompare(b, undefined, { numeric: true });
}

export function FacetGroup({ browse, filter, counts }: Props): ReactNode {
  const [showAll, setShowAll] = useState(false);
  const chosen = chosenValues(browse.filters, filter);
  const countByValue = new Map(counts.map(({ value, count }) => [value, count]));
  const offered = [...countByValue.keys()].slice(0, showAll ? undefined : SHOWN_AT_FIRST);
  const values = [...new Set([...offered, ...chosen])].sort((a, b) => compareValues(filter, a, b));
  if (values.length === 0) return null;
  return (
    <Field label={CHOICE_LABELS[filter]}>
      <ChipRow>
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={`${valueLabel(filter, value)} (${formatCount(countByValue.get(value) ?? 0)})`}
            aside={
              filter === 'condition'
                ? playedCondition(value as Condition, browse.query.data?.[0] ?? {})
                : undefined
            }
            selected={chosen.includes(value)}
            onPress={() => browse.toggleChoice(filter, value)}
          />
        ))}
        {offered.length < counts.length && (
          <Button
            compact
            variant="quiet"
            label={`Show all ${counts.length}`}
            onPress={() => setShowAll(true)}
          />
        )}
      </ChipRow>
    </Field>
  );
}
