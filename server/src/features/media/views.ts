import type { Attachment } from '@vitrine/domain/core/media';
import type { Context } from '#platform/context.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import type { AttachmentRow } from './attachment_sql.ts';
import { VIDEO_FILES } from './video_service.ts';

export function attachmentView(ctx: Context, row: AttachmentRow): Attachment {
  const { kind, durationS, placeholder, width, height } = row;
  const facts = { kind, durationS, placeholder, width, height };
  if (kind === 'photo') return { ...facts, url: mediaUrl(ctx, row), posterUrl: null };
  return {
    ...facts,
    url: mediaUrl(ctx, row, row.compressed ? VIDEO_FILES.compressed : VIDEO_FILES.original),
    posterUrl: placeholder ? mediaUrl(ctx, row) : null,
  };
}
