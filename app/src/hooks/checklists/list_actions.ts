import { EXPORT_TYPES, exportFileName } from '@vitrine/domain/collections/imports';
import escapeHtml from 'escape-html';
import type { MenuAction } from '@/components/ui/overlays/menu';
import { announceError, announceSaved } from '@/hooks/feedback';
import { saveDownload } from '@/services/device/downloads';
import { printPage } from '@/services/device/printing';
import { copyText } from '@/services/device/share_outlets';

interface PocketList {
  /** As in "Copy missing list". */
  noun: string;
  title: string;
  lines(): string[];
  exportPath: string;
}

function tickSheet({ title, lines }: PocketList): string {
  const rows = lines().map((line) => `<li style="break-inside: avoid">☐ ${escapeHtml(line)}</li>`);
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(title)}</title>
    <body style="font: 10pt/1.6 sans-serif"><h1>${escapeHtml(title)}</h1>
    <ul style="columns: 6cm; padding: 0; list-style: none">${rows.join('')}</ul>`;
}

export function copyLines(lines: string[]): void {
  copyText(lines.join('\n')).then(() => announceSaved('Copied.'), announceError);
}

export function exportAction({ noun, title, exportPath }: Omit<PocketList, 'lines'>): MenuAction {
  return {
    label: `Export ${noun}`,
    icon: 'file-download-outline',
    needsNetwork: true,
    onPress: () =>
      void saveDownload(exportPath, exportFileName(title, 'csv'), EXPORT_TYPES.csv).catch(announceError),
  };
}

/** Ways to take a list to a fair. Copying and printing need no signal. */
export function listActions(list: PocketList): MenuAction[] {
  return [
    {
      label: `Copy ${list.noun}`,
      icon: 'content-copy',
      onPress: () => copyLines([list.title, ...list.lines()]),
    },
    {
      label: `Print ${list.noun}`,
      icon: 'printer-outline',
      onPress: () => void printPage(tickSheet(list)).catch(announceError),
    },
    exportAction(list),
  ];
}
