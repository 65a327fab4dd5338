import { progressText, type Checklist, type Entry } from '@vitrine/domain/checklists/checklists';
import { numberLabel } from '@vitrine/domain/collections/item_fields';
import { Id, type Page, type PageQuery } from '@vitrine/domain/core/common';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { getChecklist, listEntries } from '#features/checklists/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { progressBar } from './collecting.ts';
import type { PublicPage } from './document.ts';
import { html, type Markup } from './markup.ts';
import { followButton, ownerLink, pageLink, pageTurner, showcase } from './parts.ts';
import { itemAddress, placard, thumbnail } from './pieces.ts';
import { photoIdsIn, userSubject, type Subject } from './subjects.ts';

const ENTRIES_PER_PAGE = 60;

/** A set, as filled by what a collector keeps in Public collections. */
export async function loadSet(
  ctx: Context,
  userId: string,
  askedId: string | undefined,
  page: PageQuery,
): Promise<{ subject: Subject; set: Checklist; entries: Page<Entry> }> {
  const set = await getChecklist(ctx, null, found(Id.safeParse(askedId).data, 'checklist'), userId);
  const subject = {
    ...userSubject(await getPerson(ctx, null, userId), []),
    title: set.name,
    facts: progressText(set),
    description: '',
    category: set.category,
  };
  return {
    subject,
    set,
    entries: await listEntries(ctx, null, set.id, { ...page, userId, variants: false }),
  };
}

function slot({ category }: Checklist, { number, name, item }: Entry, place: number): Markup {
  const label = number && numberLabel({ number });
  if (!item) return html`<li>${placard('missing', label, name || 'Missing')}</li>`;
  const [photoId] = photoIdsIn([item.photoUrl]);
  const art = photoId
    ? thumbnail(itemAddress(item), photoId, place, item.title)
    : placard(category, label, item.title);
  return html`<li><a class="piece" href="${pageLink(itemAddress(item))}">${art}</a></li>`;
}

export async function setPage(
  ctx: Context,
  userId: string,
  { set: id, cursor }: PublicPageQuery,
): Promise<PublicPage> {
  const { subject, set, entries } = await loadSet(ctx, userId, id, { cursor, limit: ENTRIES_PER_PAGE });
  const content = showcase({
    heading: html`<h1>${set.name}</h1>
      ${progressBar(set, ownerLink(subject.owner))}`,
    pieces: html`<ul class="pieces of-${set.category}">
        ${entries.items.map((entry, place) => slot(set, entry, place))}
      </ul>
      ${pageTurner(subject, { set: id, cursor }, entries.nextCursor)}`,
    about: followButton(subject),
  });
  return { subject, view: { set: id }, content };
}
