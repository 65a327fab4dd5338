import { progressText, type Checklist } from '@vitrine/domain/checklists/checklists';
import type { Collection } from '@vitrine/domain/collections/collections';
import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import type { PublicWant } from '@vitrine/domain/market/wants';
import { setsShownBy } from '#features/checklists/public.ts';
import { publicWantsOf } from '#features/wants/public.ts';
import type { Context } from '#platform/context.ts';
import { html, type Content, type Markup } from './markup.ts';
import { pageLink } from './parts.ts';
import { outsider } from './subjects.ts';

const MOST_SETS = 4;
const MOST_WANTS = 6;

export function progressBar(set: Checklist, label: Content = set.name): Markup {
  return html`<div class="stack tight small">
    <p class="spread"><strong>${label}</strong><span>${progressText(set)}</span></p>
    <progress aria-label="${set.name}" max="${set.total}" value="${set.owned}"></progress>
  </div>`;
}

function wantText({ title, details }: PublicWant): string {
  const number = numberLabel(details);
  return number && !title.includes(number) ? `${number} ${title}` : title;
}

/** A collection's page names the wants of its sets or, with none, those of its kind. */
function wantsFor(wants: PublicWant[], sets: Checklist[], { category }: Collection): PublicWant[] {
  const inSets = wants.filter(({ details }) => sets.some(({ name }) => name === groupOf(details)));
  return inSets.length > 0 ? inSets : wants.filter((want) => want.category === category);
}

/** How far a collector is with their sets, and what they publicly look for. */
export async function setsAndWants(
  ctx: Context,
  ownerId: string,
  collection?: Collection,
  key?: string,
): Promise<Content> {
  const [sets, shown] = await Promise.all([
    setsShownBy(ctx, outsider(key), ownerId, collection?.id),
    publicWantsOf(ctx, null, ownerId, { limit: MAX_PAGE_SIZE }),
  ]);
  const all = shown?.items ?? [];
  const wants = collection ? wantsFor(all, sets, collection) : all;
  const named =
    wants.slice(0, MOST_WANTS).map(wantText).join(', ') + (wants.length > MOST_WANTS ? ' and more' : '');
  // A set's own page counts Public collections only, so a link-only one does not lead there.
  const label = ({ id, name }: Checklist): Content =>
    key ? name : html`<a href="${pageLink({ kind: 'user', id: ownerId }, { set: id })}">${name}</a>`;
  return [
    sets.slice(0, MOST_SETS).map((set) => progressBar(set, label(set))),
    named && html`<p class="muted small">Still looking for: ${named}</p>`,
  ];
}
