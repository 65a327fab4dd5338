import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Shelf } from '@/components/ui/layout/shelf';

interface Props<Entry> {
  title: string;
  entries: readonly Entry[];
  render(entry: Entry): ReactNode;
  onEndReached?(): void;
}

/** Left out while it has nothing on it. */
export function TitledShelf<Entry extends { id: string }>({ title, ...shelf }: Props<Entry>): ReactNode {
  if (shelf.entries.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      <Shelf {...shelf} />
    </Column>
  );
}
