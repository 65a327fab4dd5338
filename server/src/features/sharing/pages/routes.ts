import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Id } from '@vitrine/domain/core/common';
import { publicPageRoutes, typefaceRoutes, type PageKind } from '@vitrine/domain/social/public_pages';
import { parseCookie } from 'cookie';
import type { FastifyReply } from 'fastify';
import { getAccount } from '#features/accounts/public.ts';
import { readStoredPhoto } from '#features/media/public.ts';
import { ApiError, found, notFound } from '#platform/http/errors.ts';
import { handle, type Call, type RouteHandler } from '#platform/http/handler.ts';
import { collectionPage } from './collection_page.ts';
import { CONTENT_SECURITY_POLICY, inChosenTheme, MISSING_PAGE, renderPage } from './document.ts';
import { basicFonts, readFontFile } from './font_files.ts';
import { itemPage } from './item_page.ts';
import { refuseIfBlocked } from './page_viewer.ts';
import { sharePicture, sharePictureVersion } from './share/picture.ts';
import { POSTERS } from './share/posters.ts';
import { loadShownPhotos } from './subjects.ts';
import { userPage } from './user_page.ts';

type PageCall = Call<(typeof publicPageRoutes)[PageKind]['page']>;

const PAGES = { collection: collectionPage, item: itemPage, user: userPage };

async function renderOrRefuse(kind: PageKind, call: PageCall): Promise<string> {
  const { ctx, params, query, reply } = call;
  try {
    const page = await PAGES[kind](ctx, found(Id.safeParse(params.id).data, 'page'), query);
    const { owner, key } = page.subject;
    await refuseIfBlocked(call, owner.id);
    const indexable = !key && (await getAccount(ctx, owner.id)).indexable;
    if (!indexable) reply.header('x-robots-tag', 'noindex');
    return renderPage(ctx.origin(), page, indexable);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    reply.code(404).header('x-robots-tag', 'noindex');
    return MISSING_PAGE;
  }
}

async function sendPage(kind: PageKind, call: PageCall): Promise<string | Buffer> {
  const { appearance } = parseCookie(call.request.headers.cookie ?? '');
  const page = inChosenTheme(await renderOrRefuse(kind, call), appearance);
  call.reply.headers({
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
  });
  if (!call.request.headers['accept-encoding']?.includes('gzip')) return page;
  call.reply.header('content-encoding', 'gzip');
  return promisify(gzip)(page);
}

/** A browser may keep the picture, but has to ask each time, which is when access is checked. */
async function sendPicture(
  reply: FastifyReply,
  version: string,
  read: () => Promise<Buffer | undefined>,
): Promise<Buffer | string> {
  const etag = `"${version}"`;
  reply.headers({ etag, 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex' });
  if (reply.request.headers['if-none-match'] !== etag) return found(await read(), 'file');
  reply.code(304);
  return '';
}

function routesOf(kind: PageKind): RouteHandler[] {
  const routes = publicPageRoutes[kind];
  return [
    handle(routes.page, (call) => sendPage(kind, call)),
    handle(routes.sharePicture, async (call) => {
      const poster = await POSTERS[kind](call.ctx, call.params.id, call.query);
      await refuseIfBlocked(call, poster.owner.id);
      return sendPicture(call.reply, sharePictureVersion(poster), () => sharePicture(call.ctx, poster));
    }),
    handle(routes.photo, async (call) => {
      const { id, photoId, size } = call.params;
      const { ownerId, photoIds } = await loadShownPhotos(call.ctx, kind, id, call.query.key);
      await refuseIfBlocked(call, ownerId);
      if (!photoIds.includes(photoId)) throw notFound('file');
      return sendPicture(call.reply, `${photoId}-${size}`, () => readStoredPhoto(call.ctx, photoId, size));
    }),
  ];
}

export const pageRoutes = [
  ...(['collection', 'item', 'user'] as const).flatMap(routesOf),
  handle(typefaceRoutes.font, async ({ ctx, params: { subset, weight }, reply }) => {
    reply.header('cache-control', 'public, max-age=2592000');
    return subset === 'basic' ? (await basicFonts(ctx))[weight] : readFontFile(weight, subset);
  }),
];
