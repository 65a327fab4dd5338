import { hash } from 'node:crypto';
import { sharePictureUrl } from '@vitrine/domain/social/sharing';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { html, Markup, type Content } from './markup.ts';
import { appLink, pageLink } from './parts.ts';
import { SHARE_PICTURE } from './share/size.ts';
import { STYLES } from './styles.ts';
import type { Subject } from './subjects.ts';
import { SCHEMES } from '@vitrine/domain/core/palette';

/** No script at all, and no style but the one sheet. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLES, 'base64')}'`,
  "img-src 'self'",
  "font-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STYLE_SHEET = new Markup(`<style>${STYLES}</style>`);
const PREVIEW_LENGTH = 200;

export interface PublicPage {
  subject: Subject;
  /** The tag and sort that the page shows, which its link into the app keeps. */
  view?: PublicPageQuery;
  content: Content;
}

function frame(title: string, head: Content, inApp: string, content: Content): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Vitrine</title>
        ${head}${STYLE_SHEET}
      </head>
      <body>
        <header>
          <a class="brand" href="/app/">Vitrine</a><a class="button" href="${inApp}">Open in the app</a>
        </header>
        <main>${content}</main>
        <footer>Vitrine is where collectors keep, show and sell what they love.</footer>
      </body>
    </html>`.source;
}

const NO_INDEX = html`<meta name="robots" content="noindex" />`;

export function renderPage(
  origin: string,
  { subject, view, content }: PublicPage,
  indexable: boolean,
): string {
  const { kind, title, facts, badge, owner, description } = subject;
  const byline = [facts, badge, `@${owner.handle}`].filter(Boolean).join(' · ');
  const summary = [...`${byline}. ${description}`.trim()].slice(0, PREVIEW_LENGTH).join('');
  const openGraph = {
    site_name: 'Vitrine',
    type: kind === 'user' ? 'profile' : 'website',
    title,
    description: summary,
    url: origin + pageLink(subject, view),
    image: sharePictureUrl(origin + pageLink(subject, view)),
    'image:width': SHARE_PICTURE.width,
    'image:height': SHARE_PICTURE.height,
    'image:alt': `${title}: ${byline}`,
  };
  const head = [
    indexable ? html`<link rel="canonical" href="${origin + pageLink(subject)}" />` : NO_INDEX,
    html`<meta name="description" content="${summary}" /><meta
        name="twitter:card"
        content="summary_large_image"
      />`,
    Object.entries(openGraph).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`),
  ];
  return frame(title, head, appLink(subject, view), content);
}

/** The same for what is hidden and what never was. */
export const MISSING_PAGE = frame(
  'Not available',
  NO_INDEX,
  '/app/',
  html`<div class="stack notice">
    <h1>This page is not available</h1>
    <p class="muted">
      It may be private now, or the link may be cut short or replaced. Ask its owner for a new one.
    </p>
  </div>`,
);

/** A browser in which the app has been given a theme says so in a cookie. Any other follows its system. */
export function inChosenTheme(page: string, appearance: string | undefined): string {
  const scheme = SCHEMES.find((name) => name === appearance);
  return scheme ? page.replace('<html ', `<html class="${scheme}" `) : page;
}
