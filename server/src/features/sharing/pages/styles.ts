import { KIND_COLORS, PALETTES } from '@vitrine/domain/core/palette';
import { FONT_WEIGHTS, typefaceRoutes } from '@vitrine/domain/social/public_pages';
import { fillPath } from '@vitrine/domain/core/route';
import { BASIC_CHARACTERS } from './font_files.ts';

const {
  background: paper,
  text: ink,
  trim,
  gold: goldOnInk,
  accent: goldOnPaper,
  field,
  rule,
  muted,
  mount,
} = PALETTES.light;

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
const kinds = Object.entries(KIND_COLORS.light).map(
  ([kind, { fill, edge }]) => `.${kind}{--fill:${fill};--edge:${edge}}`,
);

/** Sent inside each page, so that the first paint waits for one request. */
export const STYLES = `${faces.join('')}${kinds.join('')}
*{box-sizing:border-box;margin:0}
body{background:${paper};color:${ink};font:1rem/1.4 Vend,system-ui,sans-serif;overflow-wrap:anywhere}
a{color:inherit}
ul{list-style:none;padding:0}
h1,.prose,.tile b{unicode-bidi:plaintext}
h1{font-size:1.5rem;line-height:1.25}
:focus-visible{outline:3px solid ${goldOnPaper};outline-offset:2px}
header{border-bottom:2px solid ${ink}}
header>div,main,footer{max-width:1080px;margin:auto;padding:16px}
header>div{display:flex;justify-content:space-between;align-items:center;gap:12px;padding-block:8px}
main,.stack{display:grid;gap:16px;grid-template-columns:minmax(0,1fr);align-content:start}
.stack.tight{gap:4px}
footer,.muted,dt{color:${muted}}
footer,.small{font-size:.875rem}
.brand{font-size:1.25rem;font-weight:700;text-decoration:none;border-bottom:4px solid ${trim}}
.button,input{min-height:44px;font:inherit;border:2px solid ${ink};border-radius:0;box-shadow:2px 2px 0 ${ink};color:${ink};padding:8px 16px}
.button{display:inline-block;background:${paper};font-weight:700;text-align:center;text-decoration:none;white-space:nowrap;cursor:pointer}
.button.primary{background:${ink};color:${goldOnInk};border-color:${trim};box-shadow:2px 2px 0 ${trim}}
input{flex:1;min-width:0;background:${field}}
::placeholder{color:${muted}}
form,.row{display:flex;gap:8px;align-items:center}
.row{flex-wrap:wrap}
.card{display:flex;gap:12px;align-items:start;padding:12px;border:2px solid ${ink};border-radius:20px 20px 0 0;box-shadow:2px 2px 0 ${ink}}
.card h1{font-size:clamp(1.125rem,5.5vw,1.5rem)}
.card>.picture{flex:none;width:clamp(96px,28vw,180px);border:0}
.avatar{flex:none;display:grid;place-items:center;width:68px;height:68px;border-radius:50%;background:${trim};font-size:1.5rem;font-weight:700;object-fit:cover}
.prose{white-space:pre-line}
.bar{background:${ink};color:${goldOnInk};border-radius:20px;padding:4px 16px}
.badge{padding:1px 6px;border:2px solid ${ink};background:${paper};font-size:.75rem;font-weight:700}
.badge.strong{background:${ink};color:${goldOnInk};border-color:${trim}}
.chip{padding:9px 14px;border:2px solid ${ink};border-radius:22px;background:var(--fill);font-weight:700;text-decoration:none}
.tiles{display:grid;gap:12px;grid-template-columns:repeat(auto-fill,minmax(clamp(130px,20vw,190px),1fr))}
.tile{position:relative;display:block;height:100%;padding:6px;border:2px solid var(--edge);background:var(--fill);text-decoration:none;font-size:.875rem}
.tile b{display:block;margin-top:4px}
.tile small{font-size:.75rem}
.tile .badge{position:absolute;top:12px;left:12px}
.picture{display:grid;aspect-ratio:1;background:${mount};border:2px solid var(--edge)}
.picture img{display:block;width:100%;aspect-ratio:1;object-fit:contain}
.picture.mosaic{grid-template:1fr 1fr/1fr 1fr}
.picture span{place-self:center;max-height:7em;overflow:hidden;padding:8px;color:${field};text-align:center;font-size:.875rem}
.more-photos{display:grid;gap:8px;grid-template-columns:repeat(5,1fr)}
.stage{padding:12px;background:var(--fill);border:2px solid var(--edge)}
.price{font-size:1.5rem;font-weight:700}
dl div{display:flex;justify-content:space-between;gap:16px;padding:8px 0;border-bottom:1px solid ${rule}}
dt{flex:none}
dd{text-align:right}
.notice{padding:48px 0;text-align:center;justify-items:center}
@media(min-width:720px){.split{grid-template-columns:1fr 1fr;gap:32px}}
`.replaceAll('\n', '');
