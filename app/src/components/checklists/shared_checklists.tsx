import { checklistRoutes } from '@vitrine/domain/checklists/routes';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { ChecklistRow } from './set_row';

/** The most tracked, for Discover. */
export function SharedChecklists({ q, otherwise }: { q?: string; otherwise?: ReactNode }): ReactNode {
  const navigation = useNavigate();
  const page = useApiQuery(checklistRoutes.list, { query: { q, shared: true, limit: 4 } }).data;
  if (!page?.items.length) return otherwise;
  return (
    <Column gap="none">
      <SectionTitle>{q ? 'Checklists' : 'Most tracked checklists'}</SectionTitle>
      {page.items.map((list) => (
        <ChecklistRow key={list.id} list={list} />
      ))}
      {page.nextCursor && (
        <Button
          variant="quiet"
          label="More checklists"
          onPress={() => navigation.navigate('Checklists', q ? { q } : {})}
        />
      )}
    </Column>
  );
}
