/** A word or punctuation mark of a Chinese sentence. Punctuation has empty `pinyin`. */
export interface TextToken {
  text: string;
  pinyin: string;
  /** Null when the dictionary has no entry for `text`. */
  wordId: string | null;
}

/** `startIndex` counts the sentence's code points before the token. */
export type IndexedToken = TextToken & { startIndex: number };

const CLOSING_PUNCTUATION = /^[，。！？、；：…”’）》,.!?;:)\s]/;
const OPENING_PUNCTUATION = /[“‘（《(]$/;

export function joinTokens(tokens: readonly TextToken[]): string {
  return tokens.map((token) => token.text).join('');
}

export function indexTokens(tokens: readonly TextToken[]): IndexedToken[] {
  let nextIndex = 0;
  return tokens.map((token) => {
    const startIndex = nextIndex;
    nextIndex += [...token.text].length;
    return { ...token, startIndex };
  });
}

/** Returns the character ranges of the tokens whose word is one of `wordIds`. */
export function findWordRanges(
  tokens: readonly TextToken[],
  wordIds: readonly string[],
): { start: number; end: number }[] {
  return indexTokens(tokens)
    .filter(({ wordId }) => wordId !== null && wordIds.includes(wordId))
    .map(({ startIndex, text }) => ({ start: startIndex, end: startIndex + [...text].length }));
}

/** Groups the tokens that must share a line, so that punctuation stays with its word. */
export function groupForLineBreaks(tokens: readonly TextToken[]): IndexedToken[][] {
  const groups: IndexedToken[][] = [];
  for (const token of indexTokens(tokens)) {
    const currentGroup = groups.at(-1);
    const followsOpening = OPENING_PUNCTUATION.test(currentGroup?.at(-1)?.text ?? '');
    if (currentGroup && (followsOpening || CLOSING_PUNCTUATION.test(token.text))) {
      currentGroup.push(token);
    } else {
      groups.push([token]);
    }
  }
  return groups;
}
