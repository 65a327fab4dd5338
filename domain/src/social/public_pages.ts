import { z } from 'zod';
import { Id } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { KeyQuery } from './sharing.ts';

/** A link that was cut short or mangled gets a page that says so, not a validation error. */
const typed = (max: number): z.ZodType<string | undefined> => z.string().max(max).optional().catch(undefined);
const PageParams = z.object({ id: z.string() });

export const PublicPageQuery = z.object({
  key: typed(64),
  q: typed(200),
  tag: typed(40),
  sort: typed(20),
  order: typed(4),
  view: typed(10),
  /** Of the binder. */
  page: typed(10),
  /** On a collector's page: a checklist, to show their progress in it. */
  set: typed(40),
  cursor: typed(2000),
});
export type PublicPageQuery = Partial<z.output<typeof PublicPageQuery>>;

const open = { method: 'GET', access: 'anyone' } as const;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The routes' types are inferred from their schemas.
function routesUnder(prefix: string, thing: string) {
  return defineRoutes('sharing', {
    page: {
      ...open,
      path: `${prefix}/:id`,
      summary: `The public page of ${thing}`,
      params: PageParams,
      query: PublicPageQuery,
      produces: 'text/html; charset=utf-8',
    },
    sharePicture: {
      ...open,
      path: `${prefix}/:id/share.jpg`,
      summary: `The share picture of ${thing}`,
      params: z.object({ id: Id }),
      query: PublicPageQuery.omit({ q: true, cursor: true }).extend(KeyQuery.shape),
      produces: 'image/jpeg',
    },
    photo: {
      ...open,
      path: `${prefix}/:id/photos/:photoId/:size`,
      summary: `A photo of ${thing}, for as long as that is shared`,
      params: z.object({ id: Id, photoId: Id, size: z.enum(['thumb', 'medium', 'large']) }),
      query: KeyQuery,
      produces: 'image/webp',
    },
  });
}

export const publicPageRoutes = {
  collection: routesUnder('/c', 'a collection'),
  item: routesUnder('/i', 'an item'),
  user: routesUnder('/u', 'a collector'),
};
export type PageKind = keyof typeof publicPageRoutes;

export const FONT_WEIGHTS = ['400', '700'] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

export const typefaceRoutes = defineRoutes('sharing', {
  font: {
    ...open,
    path: '/fonts/vend-sans/:subset/:weight',
    summary: "The public pages' typeface",
    params: z.object({ subset: z.enum(['basic', 'latin', 'latin-ext']), weight: z.enum(FONT_WEIGHTS) }),
    produces: 'font/woff2',
  },
});
