import { boxQuad, gridQuads, turnQuad, WHOLE_PHOTO, type Quad } from '@vitrine/domain/collections/quads';
import { canBeCut, SCAN_LIMITS, type Cut } from '@vitrine/domain/collections/scans';

export interface DraftCut {
  corners: Quad;
  /** Set while the server's cut still matches the corners. */
  url?: string;
}

export interface CutsState {
  cuts: DraftCut[];
  selected: number | null;
  /** While set, the handles move the whole grid. */
  grid: { corners: Quad; side: number } | null;
  /** The state before the last change, for Undo. */
  previous: CutsState | null;
}

export type CutsAction =
  | { type: 'select'; index: number }
  | { type: 'grid'; side: number }
  | { type: 'drag'; corners: Quad }
  | { type: 'grab' | 'add' | 'remove' | 'rotate' | 'whole' | 'undo' };

export function initialCuts(cuts: Cut[]): CutsState {
  return { cuts, selected: null, grid: null, previous: null };
}

/** The outline that the handles hold. */
export function heldOutline({ cuts, selected, grid }: CutsState): Quad | undefined {
  return grid?.corners ?? (selected === null ? undefined : cuts[selected]?.corners);
}

function boundsOf(cuts: readonly DraftCut[]): Quad {
  const along = (axis: 0 | 1): number[] =>
    cuts.flatMap(({ corners }) => corners.map((corner) => corner[axis]));
  return boxQuad(Math.min(...along(0)), Math.min(...along(1)), Math.max(...along(0)), Math.max(...along(1)));
}

function withGrid(corners: Quad, side: number): Partial<CutsState> | undefined {
  const pockets = gridQuads(corners, side);
  if (!canBeCut(corners) || !pockets.every(canBeCut)) return undefined;
  return { grid: { corners, side }, cuts: pockets.map((pocket) => ({ corners: pocket })), selected: null };
}

function edit(state: CutsState, action: CutsAction): Partial<CutsState> | undefined {
  const { cuts, selected, grid } = state;
  const changing = (change: (corners: Quad) => Quad): DraftCut[] =>
    cuts.map((cut, index) =>
      selected === null || index === selected ? { corners: change(cut.corners) } : cut,
    );
  switch (action.type) {
    case 'drag':
      if (grid) return withGrid(action.corners, grid.side);
      return canBeCut(action.corners) && selected !== null
        ? { cuts: changing(() => action.corners) }
        : undefined;
    case 'grid':
      return withGrid(
        grid?.corners ?? (cuts.length >= 4 ? boundsOf(cuts) : boxQuad(0.06, 0.06, 0.94, 0.94)),
        action.side,
      );
    case 'add': {
      if (cuts.length >= SCAN_LIMITS.cuts) return undefined;
      return {
        cuts: [...cuts, { corners: boxQuad(0.36, 0.35, 0.64, 0.65) }],
        selected: cuts.length,
        grid: null,
      };
    }
    case 'remove':
      return { cuts: cuts.filter((_, index) => index !== selected), selected: null };
    case 'rotate':
      return { cuts: changing(turnQuad), grid: null };
    case 'whole':
      return { cuts: [{ corners: WHOLE_PHOTO }], selected: 0, grid: null };
    default:
      return {};
  }
}

export function cutsReducer(state: CutsState, action: CutsAction): CutsState {
  if (action.type === 'undo') return state.previous ?? state;
  if (action.type === 'select') {
    return { ...state, grid: null, selected: state.selected === action.index ? null : action.index };
  }
  const changes = edit(state, action);
  if (!changes) return state;
  // A drag is one step, from the moment its handle was grabbed.
  return { ...state, ...changes, previous: action.type === 'drag' ? state.previous : state };
}
