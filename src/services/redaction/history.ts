const MAX_UNDO_COUNT = 100;

export interface History<State> {
  past: readonly State[];
  present: State;
  future: readonly State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>(history: History<State>, state: State): History<State> {
  if (state === history.present) return history;
  const past = [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present: state, future: [] };
}

export function undoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}

/** Changes every state, for a change that undo must not take back. */
export function mapHistory<State>(
  { past, present, future }: History<State>,
  mapState: (state: State) => State,
): History<State> {
  return { past: past.map(mapState), present: mapState(present), future: future.map(mapState) };
}
