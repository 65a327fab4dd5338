import { MODE_LABELS, type Mode } from '@vitrine/domain/collections/collections';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';

export function ModeBadge({ mode }: { mode: Mode }): ReactNode {
  return <Badge label={MODE_LABELS[mode]} strong={mode === 'for_sale'} />;
}
