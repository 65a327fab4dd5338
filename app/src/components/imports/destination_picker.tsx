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
import { Remarks } from './remarks';

export type Landing = 'new' | 'same_named' | 'mostly_in' | 'picked' | 'values';

const SHOWN = 12;

export function changeSummary({ changed, added, same, choices }: Import): string {
  const additions = choices.valuesOnly ? '' : ` ${formatCount(added)} new,`;
  return `${formatCount(changed)} changed,${additions} ${formatCount(same)} the same`;
}

interface Props {
  file: Import;
  landing: Landing | undefined;
  collectionId: ImportChoices['collectionId'];
  onChange(landing: Landing, collectionId?: string): void;
}

function landingsFor(file: Import, landing: Landing | undefined): Choice<Landing>[] {
  const { destinations, sameNamed, mostlyIn, columns } = file;
  const several = landing === 'new' && destinations.length > 1;
  const landings: Choice<Landing>[] = [
    { value: 'new', label: several ? 'New collections' : 'New collection' },
  ];
  if (sameNamed.length > 0)
    landings.push({
      value: 'same_named',
      label: sameNamed.length === 1 ? `Update “${sameNamed[0]}”` : `Update ${sameNamed.length} of mine`,
    });
  if (mostlyIn && !sameNamed.includes(mostlyIn.name))
    landings.push({ value: 'mostly_in', label: `Update “${mostlyIn.name}”` });
  landings.push({ value: 'picked', label: 'One of mine' });
  if (landing === 'values' || columns.some(({ target }) => target === 'value'))
    landings.push({ value: 'values', label: 'Values only' });
  return landings;
}

export function DestinationPicker({ file, landing, collectionId, onChange }: Props): ReactNode {
  const { mostlyIn } = file;
  const destinations = landing ? file.destinations : [];
  return (
    <Column gap="sm">
      <SectionTitle>Where it goes</SectionTitle>
      {mostlyIn && (
        <Remarks
          remarks={[
            `Most of these are in “${mostlyIn.name}” already. A new collection would count them twice.`,
          ]}
        />
      )}
      <ChipChoice
        label="Where it goes"
        labelHidden
        choices={landingsFor(file, landing)}
        value={landing}
        onChange={(chosen) => onChange(chosen, chosen === 'mostly_in' ? mostlyIn?.id : undefined)}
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
