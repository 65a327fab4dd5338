import type { ItemSelection, Matching } from '@vitrine/domain/collections/bulk';
import { useState } from 'react';

export interface Picked {
  size: number;
  has(id: string): boolean;
  /** As a bulk action takes it. */
  request: ItemSelection;
}

export interface Picks {
  /** Null while not selecting. */
  ids: Picked | null;
  toggle(id: string): void;
  /** Starts selecting, with nothing selected. */
  selectNone(): void;
  end(): void;
}

interface State {
  /** The items that are picked or, with `all`, those that are left out. */
  marked: ReadonlySet<string>;
  all?: { search: string; count: number };
}

const NOTHING: State = { marked: new Set() };

function pickedOf({ marked, all }: State, matching: Matching): Picked {
  if (!all) return { size: marked.size, has: (id) => marked.has(id), request: { ids: [...marked] } };
  return {
    size: all.count - marked.size,
    has: (id) => !marked.has(id),
    request: { matching: { ...matching, except: [...marked] } },
  };
}

/** Picks in a list of what `matching` finds. Single picks outlast a change of search; "all that match" ends with it. */
export function usePicks(
  matching: Matching,
): Picks & { add(ids: string[]): void; addAll(count: number): void } {
  const [state, setState] = useState<State | null>(null);
  const search = JSON.stringify(matching);
  if (state?.all && state.all.search !== search) setState(NOTHING);
  return {
    ids: state && pickedOf(state, matching),
    toggle: (id) =>
      setState((before) => {
        const marked = new Set(before?.marked);
        if (!marked.delete(id)) marked.add(id);
        return { ...before, marked };
      }),
    add: (ids) =>
      setState((before) => before && { marked: new Set([...(before.all ? [] : before.marked), ...ids]) }),
    addAll: (count) => setState((before) => before && { ...NOTHING, all: { search, count } }),
    selectNone: () => setState(NOTHING),
    end: () => setState(null),
  };
}
