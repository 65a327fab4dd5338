import { mediaRoutes, PHOTO_SIZES, type PhotoSize } from '@vitrine/domain/core/media';
import { found, notFound } from '#platform/http/errors.ts';
import { handle } from '#platform/http/handler.ts';
import { readStoredPhoto } from './photo_service.ts';
import { findSignedMedia } from './service.ts';
import { storeUpload } from './upload_service.ts';
import { streamVideo } from './video_download.ts';
import { VIDEO_FILES } from './video_service.ts';
import { attachmentView } from './views.ts';

export const routes = [
  handle(mediaRoutes.upload, async ({ ctx, viewer, file }) =>
    attachmentView(ctx, await storeUpload(ctx, viewer.id, file)),
  ),
  handle(mediaRoutes.download, async ({ ctx, params, query, reply }) => {
    const media = await findSignedMedia(ctx, params.id, query.s);
    if (Object.values<string>(VIDEO_FILES).includes(params.size))
      return streamVideo(ctx, media, params.size, reply);
    if (!Object.hasOwn(PHOTO_SIZES, params.size)) throw notFound('file');
    const photo = found(await readStoredPhoto(ctx, media.id, params.size as PhotoSize), 'file');
    // Private, because a shared cache would outlast a withdrawal.
    reply.header('cache-control', 'private, max-age=86400, immutable');
    return photo;
  }),
];
