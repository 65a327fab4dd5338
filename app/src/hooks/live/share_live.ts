import type { LiveSession } from '@vitrine/domain/social/live';
import { announceError, announceSaved } from '@/hooks/feedback';
import { copyText, hasShareMenu, openShareMenu } from '@/services/device/share_outlets';

export function shareLive({ host, title, shareUrl }: LiveSession): void {
  const sharing = hasShareMenu
    ? openShareMenu(title || `${host.handle} is live`, shareUrl)
    : copyText(shareUrl).then(() => announceSaved('Link copied.'));
  sharing.catch(announceError);
}
