import type { Collection } from '@vitrine/domain/collections/collections';
import { firstPocketOf, openPagesLabel, pageCountOf } from '@vitrine/domain/collections/pocket_rules';
import { getBinderPages } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { html, type Markup } from './markup.ts';
import { sleeve, type Showing } from './pieces.ts';
import { outsider } from './subjects.ts';

const GAP = html`<li><span class="art gap" role="img" aria-label="Empty pocket"></span></li>`;

/** The spread that holds a page. A phone's styles hide the other half, and it has a page turner of its own. */
export async function binderSpread(
  ctx: Context,
  collection: Collection,
  page: number,
  showing: Showing,
  linkTo: (page: number) => string,
): Promise<Markup> {
  const { id, category, pocketsPerPage } = collection;
  const pageCount = pageCountOf(collection);
  const left = page - ((page - 1) % 2);
  const { items } = await getBinderPages(ctx, outsider(showing.key), id, left, 2);

  function sheet(number: number): Markup {
    const pockets = Array.from({ length: pocketsPerPage }, (_, at) => {
      const item = items.find(({ pocket }) => pocket === firstPocketOf(number, pocketsPerPage) + at);
      return item ? sleeve(item, showing, number === page ? at : Infinity) : GAP;
    });
    return html`<ol class="sheet ${number !== page && 'wide'}" aria-label="Page ${number}">
      ${pockets}
    </ol>`;
  }

  function turner(look: string, first: number, pages: number): Markup {
    const turn = (to: number, label: string, sign: string): Markup =>
      to < 1 || to > pageCount
        ? html`<a></a>`
        : html`<a href="${linkTo(to)}" aria-label="${label}">${sign}</a>`;
    return html`<nav class="turner ${look}" aria-label="Pages">
      ${turn(first - pages, 'Previous page', '‹')}${openPagesLabel(first, pages, pageCount)}${turn(first + pages, 'Next page', '›')}
    </nav>`;
  }

  return html`<div class="binder of-${category} by-${pocketsPerPage}">${sheet(left)}${sheet(left + 1)}</div>
    ${turner('narrow', page, 1)}${turner('wide', left, 2)}`;
}
