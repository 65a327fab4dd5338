import { VISIBILITY_LABELS } from '@vitrine/domain/collections/collections';
import type { Import, ImportChoices } from '@vitrine/domain/collections/imports';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { CollectionSelect } from '@/components/collections/collection_select';
import { ChipChoice, type Choice } from '@/components/ui/controls/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';

export type Landing = 'new' | 'same_named' | 'picked' | 'values';

const SHOWN = 12;

export function changeSummary({ changed, added, same }: Import): string {
  return `${formatCount(changed)} changed, ${formatCount(added)} new, ${formatCount(same)} the same`;
}

interface Props {
  file: Import;
  landing: Landing;
  collectionId: ImportChoices['collectionId'];
  onChange(landing: Landing, collectionId?: string): void;
}

export function DestinationPicker({ file, landing, collectionId, onChange }: Props): ReactNode {
  const { destinations, sameNamed } = file;
  const choices: Choice<Landing>[] = [
    {
      value: 'new',
      label: landing === 'new' && destinations.length > 1 ? 'New collections' : 'New collection',
    },
    ...(sameNamed.length > 0
      ? [
          {
            value: 'same_named' as const,
            label: sameNamed.length === 1 ? `Update “${sameNamed[0]}”` : `Update ${sameNamed.length} of mine`,
          },
        ]
      : []),
    { value: 'picked', label: 'One of mine' },
    ...(landing === 'values' || file.columns.some(({ target }) => target === 'value')
      ? [{ value: 'values' as const, label: 'Values only' }]
      : []),
  ];
  return (
    <Column gap="sm">
      <SectionTitle>Where it goes</SectionTitle>
      <ChipChoice
        label="Where it goes"
        labelHidden
        choices={choices}
        value={landing}
        onChange={(chosen) => onChange(chosen)}
      />
      {landing === 'picked' ? (
        <CollectionSelect value={collectionId} onChange={(id) => onChange('picked', id)} />
      ) : landing === 'values' ? (
        <Text size="small" color="muted">
          Items that you have, in any collection, get this file’s value. Nothing is added, and nothing else
          changes.
        </Text>
      ) : (
        destinations.slice(0, SHOWN).map(({ id, name, visibility, isNew, added }) => (
          <Row key={id} gap="md">
            <Icon name={VISIBILITY_ICONS[visibility]} />
            <Column gap="none" grow>
              <Text weight="semibold">{name}</Text>
              <Text size="small" color="muted">
                {isNew ? 'Display Only · ' : ''}
                {VISIBILITY_LABELS[visibility]} · {countOf(added, 'new item')}
              </Text>
            </Column>
          </Row>
        ))
      )}
      {landing !== 'values' && destinations.length > SHOWN && (
        <Text color="muted">and {countOf(destinations.length - SHOWN, 'more collection')}</Text>
      )}
      {(landing === 'values' || file.changed + file.same > 0 || destinations.some(({ isNew }) => !isNew)) && (
        <Text weight="bold">{changeSummary(file)}</Text>
      )}
    </Column>
  );
}
