import { loadExamples } from '@/data/dictionary/loaders';
import { getMovableTokens } from '@/modules/lessons/logic/sentences';

import { readContent } from './read-content';

const examplesPromise = loadExamples(readContent, 'en');

/** Returns the test ids to press, in order, to pass the lesson step that shows `testIds`. */
export async function getCorrectPresses(testIds: string[]): Promise<string[]> {
  const getSuffixes = (prefix: string) =>
    testIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
  const [wordId] = getSuffixes('prompt-');

  if (testIds.includes('step-teach')) return [];
  if (testIds.includes('step-matching')) {
    return getSuffixes('match-hanzi-').flatMap((id) => [
      `match-hanzi-${id}`,
      `match-meaning-${id}`,
    ]);
  }
  if (testIds.includes('step-order')) {
    const [example] = (await examplesPromise).get(wordId);
    return [...getMovableTokens(example).map(({ text }) => `tile-${text}`), 'check-order'];
  }
  return [`option-${wordId}`];
}
