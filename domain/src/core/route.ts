import type { z } from 'zod';

/** Lowest first: an area may call only those before it. */
export const AREAS = [
  'accounts',
  'media',
  'people',
  'notifications',
  'collections',
  'checklists',
  'payouts',
  'listings',
  'wants',
  'orders',
  'offers',
  'reviews',
  'posts',
  'comments',
  'stories',
  'live',
  'chat',
  'sharing',
  'imports',
  'scans',
  'discover',
  'activity',
  'moderation',
  'deletion',
] as const;
export type AreaName = (typeof AREAS)[number];

/**
 * - `anyone`: no session needed; one that is sent identifies the viewer.
 * - `session`: a verified address, with or without a handle.
 * - `account`: has a handle, even if suspended or being deleted.
 * - `member`: an account in good standing.
 */
export type Access = 'anyone' | 'session' | 'account' | 'member' | 'moderator';

export interface RouteShape {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without it, and without `produces`, the route answers 204. */
  response?: z.ZodType;
  status?: 200 | 201 | 202;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  /** Takes a multipart file in the field `file`. With `body` too, takes either. */
  upload?: { maxBytes: number };
  /** Waits on something outside the database, so it is never wrapped in one transaction. */
  slow?: true;
  /** Its work grows with a collection, so clients wait longer for the reply. */
  lengthy?: true;
}

export interface Route extends RouteShape {
  area: AreaName | 'server';
}

/** One definition validates the request, shapes the reply, types the client and feeds OpenAPI. */
export function defineRoutes<const Shapes extends Record<string, RouteShape>>(
  area: Route['area'],
  shapes: Shapes,
): { [Name in keyof Shapes]: Shapes[Name] & Pick<Route, 'area'> } {
  const entries = Object.entries(shapes).map(([name, shape]) => [name, { ...shape, area }]);
  return Object.fromEntries(entries);
}

type Sent<R, Part extends string> =
  R extends Record<Part, z.ZodType> ? Record<Part, z.input<R[Part]>> : unknown;

export type RouteInput<R extends Route> = Sent<R, 'params'> & Partial<Sent<R, 'query'>> & Sent<R, 'body'>;
export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined;

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
