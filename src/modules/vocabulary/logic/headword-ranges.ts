import type { Example } from '@/data/dictionary/types';
import { findWordRanges, joinTokens } from '@/lib/text-token';

/** Separates the halves of a paired conjunction, such as 虽然……但是……. */
const PAIR_SEPARATOR = '……';

/** Returns where the example's word is: as whole tokens, or else inside or across tokens. */
export function findHeadwordRanges(
  { tokens, wordId }: Example,
  headword: string,
): { start: number; end: number }[] {
  const tokenRanges = findWordRanges(tokens, [wordId]);
  if (tokenRanges.length > 0) return tokenRanges;

  const sentence = joinTokens(tokens);
  return headword.split(PAIR_SEPARATOR).flatMap((part) => {
    const start = sentence.indexOf(part);
    return part !== '' && start >= 0 ? [{ start, end: start + part.length }] : [];
  });
}
