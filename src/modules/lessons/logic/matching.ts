export type Column = 'hanzi' | 'meaning';

/** The selected word id of each column. */
export type Selection = Partial<Record<Column, string>>;

export interface MatchingState {
  /** With both columns set, it is a wrong pair that is still on display. */
  selection: Selection;
  matchedWordIds: string[];
  missedWordIds: string[];
}

export const INITIAL_MATCHING_STATE: MatchingState = {
  selection: {},
  matchedWordIds: [],
  missedWordIds: [],
};

export function isMismatch({ hanzi, meaning }: Selection): boolean {
  return hanzi !== undefined && meaning !== undefined;
}

/** Selects an item, and judges the pair once both columns have one. */
export function selectItem(state: MatchingState, column: Column, wordId: string): MatchingState {
  if (state.matchedWordIds.includes(wordId)) return state;
  const selection = { ...(isMismatch(state.selection) ? {} : state.selection), [column]: wordId };
  const { hanzi, meaning } = selection;
  if (hanzi === undefined || meaning === undefined) return { ...state, selection };
  if (hanzi === meaning) {
    return { ...state, selection: {}, matchedWordIds: [...state.matchedWordIds, wordId] };
  }
  return { ...state, selection, missedWordIds: [...state.missedWordIds, hanzi] };
}
