import type { Checklist } from '@vitrine/domain/checklists/checklists';
import { listFileRoutes } from '@vitrine/domain/checklists/files';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { wantRoutes } from '@vitrine/domain/market/wants';
import { announceError, announceSaved } from '@/hooks/feedback';
import { withReadingNote } from './reading_note';
import { useFileUpload, type FileUpload } from './use_file_upload';
import { useRefresh } from '@/hooks/use_api';
import { call } from '@/services/api/http';

export function useChecklistFile(): FileUpload<Checklist[]> {
  const refresh = useRefresh();
  return useFileUpload(async (chosen) => {
    const { checklists } = await withReadingNote(call(listFileRoutes.checklists, {}, chosen));
    const entries = checklists.reduce((sum, { withVariants }) => sum + withVariants.total, 0);
    void refresh('checklists');
    announceSaved(`Read ${countOf(checklists.length, 'set')} with ${countOf(entries, 'entry', 'entries')}`);
    return checklists;
  });
}

export function useWantsFile(): FileUpload<string[]> {
  const refresh = useRefresh();
  return useFileUpload(async (chosen) => {
    const { read, ids } = await withReadingNote(call(listFileRoutes.wants, {}, chosen));
    const show = (): unknown => refresh('wants', 'checklists');
    const undo = (): void => void call(wantRoutes.removeMany, { body: { ids } }).then(show, announceError);
    const known = read > ids.length ? `. You had ${formatCount(read - ids.length)} already.` : '';
    show();
    announceSaved(
      `Added ${countOf(ids.length, 'want')}${known}`,
      ids.length > 0 ? { label: 'Undo', onPress: undo } : undefined,
    );
    return ids;
  });
}
