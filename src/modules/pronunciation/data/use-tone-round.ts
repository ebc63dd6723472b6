import { useState } from 'react';

import { useCards } from '@/data/cards';
import { useDictionary, type Word } from '@/data/dictionary';

import { selectRoundWords, type WordResult } from '../logic/round';

export interface ToneRound {
  wordCount: number;
  /** Undefined once every word has a result. */
  currentWord: Word | undefined;
  results: WordResult[];
  finishWord: (verdict: WordResult['verdict']) => void;
  restartRound: () => void;
}

/** Runs a round over the words whose id passes `isEligible`. */
export function useToneRound(isEligible: (wordId: string) => boolean = () => true): ToneRound {
  const { words, wordsById } = useDictionary();
  const cards = useCards();

  function selectWordIds(): string[] {
    const eligibleWords = words.filter(({ id }) => isEligible(id));
    return selectRoundWords(eligibleWords, (id) => cards.has(id), Math.random).map(({ id }) => id);
  }

  const [wordIds, setWordIds] = useState(selectWordIds);
  const [verdicts, setVerdicts] = useState<WordResult['verdict'][]>([]);
  // An empty round starts as soon as a word is eligible, such as when the connection returns.
  if (wordIds.length === 0) {
    const newWordIds = selectWordIds();
    if (newWordIds.length > 0) setWordIds(newWordIds);
  }
  const roundWords = wordIds.flatMap((id) => wordsById.get(id) ?? []);

  return {
    wordCount: roundWords.length,
    currentWord: roundWords[verdicts.length],
    results: roundWords.flatMap((word, index) => {
      const verdict = verdicts[index];
      return verdict ? [{ word, verdict }] : [];
    }),
    finishWord: (verdict) => setVerdicts([...verdicts, verdict]),
    restartRound() {
      setWordIds(selectWordIds());
      setVerdicts([]);
    },
  };
}
