import type { Dictionary, Word } from '@/data/dictionary/types';
import { shuffleItems, type Random } from '@/lib/random';

import { getAmbiguityKeys } from './ambiguity';

export const QUIZ_DIRECTIONS = ['hanzi-to-meaning', 'meaning-to-hanzi', 'audio-to-hanzi'] as const;
export type QuizDirection = (typeof QUIZ_DIRECTIONS)[number];

export interface QuizQuestion {
  direction: QuizDirection;
  /** The right answer. */
  word: Word;
  /** Four words in display order, of which only `word` is right. */
  options: Word[];
}

interface QuestionRequest {
  dictionary: Dictionary;
  word: Word;
  direction: QuizDirection;
  random: Random;
  /** The standard whose levels decide which words are of the same level. */
  standard?: 'hsk2' | 'hsk3';
}

interface WordIndex {
  wordsByHeadword: Map<string, Word[]>;
  wordsByLevel: Map<string, Word[]>;
}

const OPTION_COUNT = 4;
const indexesByDictionary = new WeakMap<Dictionary, WordIndex>();

function appendWord(groups: Map<string, Word[]>, key: string, word: Word): void {
  const group = groups.get(key);
  if (group) group.push(word);
  else groups.set(key, [word]);
}

function getWordIndex(dictionary: Dictionary): WordIndex {
  const cachedIndex = indexesByDictionary.get(dictionary);
  if (cachedIndex) return cachedIndex;
  const index: WordIndex = { wordsByHeadword: new Map(), wordsByLevel: new Map() };
  for (const word of dictionary.words) {
    appendWord(index.wordsByHeadword, word.simplified, word);
    if (word.hsk2Level) appendWord(index.wordsByLevel, `hsk2-${word.hsk2Level}`, word);
    if (word.hsk3Level) appendWord(index.wordsByLevel, `hsk3-${word.hsk3Level}`, word);
  }
  indexesByDictionary.set(dictionary, index);
  return index;
}

function getLevelKey({ hsk2Level, hsk3Level }: Word, standard: 'hsk2' | 'hsk3'): string {
  const usesHsk2 = hsk2Level !== null && (standard === 'hsk2' || hsk3Level === null);
  return usesHsk2 ? `hsk2-${hsk2Level}` : `hsk3-${hsk3Level}`;
}

/** Returns the first match in a cyclic scan of `words` from a random index. */
function findRandomWord(
  words: readonly Word[],
  random: Random,
  isMatch: (word: Word) => boolean,
): Word | undefined {
  const startIndex = Math.floor(random() * words.length);
  for (let offset = 0; offset < words.length; offset += 1) {
    const word = words[(startIndex + offset) % words.length];
    if (word && isMatch(word)) return word;
  }
  return undefined;
}

/** Creates a four-option question about `word`. The same `random` sequence repeats it. */
export function createQuestion({
  dictionary,
  word,
  direction,
  random,
  standard = 'hsk3',
}: QuestionRequest): QuizQuestion {
  const { wordsByHeadword, wordsByLevel } = getWordIndex(dictionary);
  const levelWords = wordsByLevel.get(getLevelKey(word, standard)) ?? [];
  const isAudio = direction === 'audio-to-hanzi';

  const getKeys = (option: Word): string[] =>
    getAmbiguityKeys(wordsByHeadword.get(option.simplified) ?? [option], isAudio);
  const hasSameLength = (option: Word): boolean =>
    option.simplified.length === word.simplified.length;
  const hasSameForm = (option: Word): boolean =>
    hasSameLength(option) && option.partsOfSpeech[0] === word.partsOfSpeech[0];

  const options = [word];
  const usedKeys = new Set(getKeys(word));
  const isUnambiguous = (option: Word): boolean =>
    getKeys(option).every((key) => !usedKeys.has(key));

  // From the most to the least similar. With audio, another length would reveal the answer.
  const pools: [readonly Word[], (option: Word) => boolean][] = [
    [levelWords, hasSameForm],
    [levelWords, hasSameLength],
    isAudio ? [dictionary.words, hasSameLength] : [levelWords, () => true],
    [dictionary.words, () => true],
  ];
  for (const [words, isSimilar] of pools) {
    const isMatch = (option: Word): boolean => isSimilar(option) && isUnambiguous(option);
    while (options.length < OPTION_COUNT) {
      const distractor = findRandomWord(words, random, isMatch);
      if (!distractor) break;
      options.push(distractor);
      getKeys(distractor).forEach((key) => usedKeys.add(key));
    }
  }
  return { direction, word, options: shuffleItems(options, random) };
}
