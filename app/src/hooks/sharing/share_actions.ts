import escapeHtml from 'escape-html';
import { toString as drawQrCode } from 'qrcode';
import { announceError, announceSaved } from '@/hooks/feedback';
import { printPage } from '@/services/device/printing';
import { copyText, hasShareMenu, openShareMenu, savePicture } from '@/services/device/share_outlets';
import { pictureUrlOf, type ShareSubject } from './share_subject';

export { hasShareMenu };

/** Drawn on the device, since a fair may have no signal. */
export async function qrCodeUri({ url }: Pick<ShareSubject, 'url'>): Promise<string> {
  return `data:image/svg+xml;base64,${btoa(await drawQrCode(url, { type: 'svg', width: 800 }))}`;
}

async function tableSign(subject: ShareSubject): Promise<string> {
  return `<!doctype html><meta charset="utf-8"><title>${escapeHtml(subject.title)}</title>
    <body style="font: 20pt sans-serif; text-align: center; overflow-wrap: anywhere">
    <h1>${escapeHtml(subject.title)}</h1><p>Scan to see it on Vitrine</p>
    <img alt="QR code" style="width: 13cm; max-width: 100%" src="${await qrCodeUri(subject)}">
    <p>@${escapeHtml(subject.handle)}</p>`;
}

export function shareActions(
  subject: ShareSubject,
): Record<'openMenu' | 'copyLink' | 'savePicture' | 'printSign', () => void> {
  const { title, handle, url } = subject;
  return {
    openMenu: () => void openShareMenu(title, url).catch(announceError),
    copyLink: () => void copyText(url).then(() => announceSaved('Link copied.'), announceError),
    savePicture: () => void savePicture(pictureUrlOf(subject), `vitrine-${handle}.jpg`).catch(announceError),
    printSign: () => void tableSign(subject).then(printPage).catch(announceError),
  };
}
