import type { Dictionary, Word } from '@/data/dictionary/types';
import { createQuestion, type QuizDirection } from '@/data/quiz/questions';
import type { Random } from '@/lib/random';

import { getLevelWords, type TestLevel } from './levels';
import type { TestQuestion } from './types';

interface TestRequest {
  dictionary: Dictionary;
  level: TestLevel;
  /** False replaces the listening questions with reading questions. */
  includesListening: boolean;
  random: Random;
}

/** Draws words with distinct headwords whose meanings do not quote the answer. */
function drawWords({ dictionary, level, random }: TestRequest): Word[] {
  const wordsByHeadword = new Map<string, Word>();
  const candidates = getLevelWords(dictionary, level);
  while (wordsByHeadword.size < level.questionCount) {
    const [word] = candidates.splice(Math.floor(random() * candidates.length), 1);
    if (!word) break;
    if (!word.meaning.includes(word.simplified)) wordsByHeadword.set(word.simplified, word);
  }
  return [...wordsByHeadword.values()];
}

/** Returns the listening questions, then the reading questions in two equal parts. */
export function generateQuestions(request: TestRequest): TestQuestion[] {
  const { dictionary, level, includesListening, random } = request;
  const listeningCount = includesListening ? level.listeningCount : 0;
  const readingMiddleIndex = (listeningCount + level.questionCount) / 2;

  function getDirection(index: number): QuizDirection {
    if (index < listeningCount) return 'audio-to-hanzi';
    return index < readingMiddleIndex ? 'hanzi-to-meaning' : 'meaning-to-hanzi';
  }

  return drawWords(request).map((word, index) => {
    const direction = getDirection(index);
    const { standard } = level;
    const { options } = createQuestion({ dictionary, word, direction, random, standard });
    const optionWordIds = options.map(({ id }) => id);
    return { wordId: word.id, direction, optionWordIds, selectedWordId: null };
  });
}
