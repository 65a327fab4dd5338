import { PAGE_COLUMNS } from '@vitrine/domain/collections/pocket_rules';
import { KIND_SHAPES, MIXED_SHAPE } from '@vitrine/domain/core/shapes';
import { KIND_COLORS, PALETTES, type Scheme } from '@vitrine/domain/core/palette';
import { FONT_WEIGHTS, typefaceRoutes } from '@vitrine/domain/social/public_pages';
import { fillPath } from '@vitrine/domain/core/route';
import { BASIC_CHARACTERS } from './font_files.ts';

/** A browser fetches only the subsets that a page's text needs. Where ranges overlap, the last one wins. */
const SUBSET_RANGES = {
  'latin-ext': 'U+100-2FF,U+1E00-1EFF',
  latin: 'U+A0-FF,U+131,U+152-153,U+2000-206F,U+2122',
  basic: [...BASIC_CHARACTERS]
    .filter((character) => character > '~')
    .map((character) => `U+${character.charCodeAt(0).toString(16)}`)
    .concat('U+20-7E')
    .join(),
};

const faces = FONT_WEIGHTS.flatMap((weight) =>
  Object.entries(SUBSET_RANGES).map(
    ([subset, range]) =>
      `@font-face{font-family:Vend;font-weight:${weight};font-display:swap;unicode-range:${range};src:url(${fillPath(typefaceRoutes.font.path, { subset, weight })})}`,
  ),
);

const ROLES = [
  'background',
  'field',
  'text',
  'muted',
  'accent',
  'line',
  'rule',
  'primary',
  'onPrimary',
  'card',
  'onCard',
  'mount',
  'binder',
] as const;
const { trim, gold, onGold, seam } = PALETTES.light;

/** A scheme's colours, as variables on the root and on each kind's class. */
function colours(scheme: Scheme, root: string): string {
  const roles = ROLES.map((role) => `--${role}:${PALETTES[scheme][role]}`);
  const kinds = Object.entries(KIND_COLORS[scheme]).map(
    ([kind, { fill, edge }]) => `${root} .${kind}{--fill:${fill};--edge:${edge}}`,
  );
  return `${root}{color-scheme:${scheme};${roles.join(';')}}${kinds.join('')}`;
}

const shapes = Object.entries(KIND_SHAPES).map(([kind, shape]) => `.of-${kind}{--shape:${shape.toFixed(3)}}`);
const pageSizes = Object.entries(PAGE_COLUMNS).map(
  ([pockets, columns]) => `.by-${pockets}{--columns:${columns};--rows:${Number(pockets) / columns}}`,
);

/** Sent inside each page, so that the first paint waits for one request. */
export const STYLES = `${faces.join('')}
${colours('light', 'html')}${colours('dark', 'html.dark')}@media(prefers-color-scheme:dark){${colours('dark', 'html:not(.light)')}}
html{--shape:${MIXED_SHAPE.toFixed(3)}}${shapes.join('')}${pageSizes.join('')}
*{box-sizing:border-box;margin:0}
body{background:var(--background);color:var(--text);font:1rem/1.4 Vend,system-ui,sans-serif;overflow-wrap:anywhere}
a{color:inherit}
ul,ol{list-style:none;padding:0}
h1,.prose,b{unicode-bidi:plaintext}
h1{font-size:1.5rem;line-height:1.2}
h2{font-size:1rem}
small{display:block;font-size:.75rem}
:focus-visible{outline:3px solid #2b7de0;outline-offset:2px}
header,main,footer{max-width:1400px;margin:auto;padding:8px clamp(16px,3vw,48px)}
header,.spread{display:flex;justify-content:space-between;align-items:center;gap:12px}
header a,.plain,.piece,.tile,.turner a{text-decoration:none}
main,.stack{display:grid;gap:16px;grid-template-columns:minmax(0,1fr);align-content:start}
.stack.tight{gap:6px}
footer{padding-block:32px}
footer,.muted,dt,.piece small{color:var(--muted)}
footer,.small,.piece,.tile{font-size:.875rem}
.brand{padding-block:8px;color:var(--accent);font-size:1.25rem;font-weight:700}
.button,input{min-height:44px;font:inherit;border:2px solid var(--line);border-radius:0;box-shadow:2px 2px 0 var(--line);color:inherit;padding:9px 16px}
.button{display:inline-block;background:none;font-weight:700;text-align:center;text-decoration:none;white-space:nowrap;cursor:pointer}
.button.primary{--line:${trim};background:var(--primary);color:var(--onPrimary)}
input{flex:1;min-width:0;background:var(--field)}
::placeholder{color:var(--muted)}
form,.row,.byline{display:flex;gap:8px;align-items:center}
.row{flex-wrap:wrap}
.byline{gap:12px}
.avatar{flex:none;display:grid;place-items:center;width:2.75em;height:2.75em;border-radius:50%;background:${trim};color:${onGold};font-weight:700;object-fit:cover}
.large>.avatar{font-size:1.5rem}
.prose{display:block;white-space:pre-line}
summary{display:block;cursor:pointer}
summary:after{content:'Read more';color:var(--accent);font-weight:700}
[open] summary:after{content:'Less'}
details:not([open]) .prose{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden}
progress{appearance:none;width:100%;height:12px;border:2px solid var(--line);background:none}
::-webkit-progress-bar{background:none}
::-webkit-progress-value{background:${trim}}
::-moz-progress-bar{background:${trim}}
.badge{display:inline-block;margin-top:2px;padding:0 6px;border:2px solid var(--line);background:var(--background);font-size:.75rem;font-weight:700;white-space:nowrap}
.badge.strong{background:var(--card);color:${gold};border-color:${trim}}
.chip{padding:9px 14px;border:2px solid var(--line);border-radius:22px;background:var(--fill);font-weight:700;text-decoration:none}
.art{display:block;width:100%;aspect-ratio:var(--shape);border-radius:4px;object-fit:contain;overflow:hidden}
span.art{display:grid;place-content:center;padding:4px;background:var(--edge);color:var(--onCard);text-align:center;font-size:.75rem}
span.art.missing{border:2px dashed var(--muted);background:none;color:var(--muted)}
.art strong{font-size:1.25rem}
.pieces{display:grid;gap:16px 12px;grid-template-columns:repeat(auto-fill,minmax(min(28%,140px),1fr))}
.piece,.piece b,.tile b{display:block}
.pieces .art{margin-bottom:4px;object-position:bottom}
.pieces b{overflow:hidden;text-overflow:ellipsis;white-space:nowrap}
.rows .piece{display:grid;grid-template-columns:48px 1fr auto;gap:12px;align-items:center;padding:8px 0;border-bottom:1px solid var(--rule)}
.rows span.art{padding:0;font-size:0}
.rows strong{font-size:.75rem}
.binder{--open:1;display:flex;gap:2px;width:100%;max-width:max(288px,(100vh - 190px)*var(--shape)*var(--open)*var(--columns)/var(--rows));margin:auto}
.sheet{flex:1;display:grid;gap:6px;grid-template-columns:repeat(var(--columns,3),minmax(0,1fr));padding:8px;border:2px solid ${trim};border-radius:4px 16px 16px 4px;background:var(--binder);color:${gold};text-align:center;font-weight:700}
.sheet a{display:block;text-decoration:none}
.sheet span.art{font-weight:400}
.sheet span.gap{border:1px solid ${seam};background:none}
.favourites{display:flex;flex-wrap:wrap;justify-content:center;border-radius:12px}
.favourites li{width:calc(100%/var(--columns,3) - 6px)}
.turner{display:flex;justify-content:center;align-items:center;margin-block:-8px;font-weight:700}
.turner a{width:44px;text-align:center;font:2rem/44px system-ui}
.turner a:not([href]){visibility:hidden}
.tiles{display:grid;gap:12px;grid-template-columns:repeat(auto-fill,minmax(clamp(130px,20vw,190px),1fr))}
.tile{display:block;height:100%;padding:6px;border:2px solid var(--edge);background:var(--fill)}
.cover{--shape:1;display:grid;aspect-ratio:1;margin-bottom:4px;background:var(--mount)}
.cover .art{border-radius:0;object-fit:cover;object-position:top}
.mosaic{grid-template:1fr 1fr/1fr 1fr}
.stage{padding:16px;background:var(--fill);border:2px solid var(--edge)}
.stage>a img{display:block;width:100%;height:56vh;object-fit:contain}
.stage>.art{max-width:200px;margin:auto}
.more-photos{--shape:1;display:flex;flex-wrap:wrap;justify-content:center;gap:8px}
.more-photos a{width:64px}
.price{font-size:1.5rem;font-weight:700}
dl div{display:flex;justify-content:space-between;gap:16px;padding:8px 0;border-bottom:1px solid var(--rule)}
dt{flex:none}
dd{text-align:right}
.notice{padding:48px 0;text-align:center;justify-items:center}
@media(max-width:719.9px){.wide{display:none}}
@media(min-width:720px){.narrow{display:none}.split{grid-template-columns:1fr 1fr;gap:32px}.binder{--open:2}.binder .sheet:first-child{border-radius:16px 4px 4px 16px}.favourites{--columns:6}}
@media(min-width:1024px){h1{font-size:2.25rem}.show{grid-template:auto 1fr/300px minmax(0,1fr);gap:20px 48px}.show>:nth-child(2){grid-area:1/2/3}}
`.replaceAll('\n', '');
