import { HSK3_LEVELS, type Hsk3Level, type WordList } from '@/data/dictionary/types';

import type { ListProgress } from './study-status';

export interface ListWithProgress {
  list: WordList;
  progress: ListProgress;
}

function selectMostStudied(candidates: ListWithProgress[]): ListWithProgress | undefined {
  const getStudyShare = ({ progress }: ListWithProgress): number =>
    progress.inStudyCount / progress.wordCount;
  const unfinished = candidates.filter(({ progress }) => progress.learnedShare < 1);
  // The sort is stable, so the earlier list wins a tie.
  return unfinished.sort((a, b) => getStudyShare(b) - getStudyShare(a))[0] ?? candidates.at(-1);
}

/** Returns the level and the topic that the learner is working on, or else the first of each. */
export function selectShortcuts(lists: ListWithProgress[]): ListWithProgress[] {
  const filterByKind = (kind: WordList['kind']): ListWithProgress[] =>
    lists.filter(({ list }) => list.kind === kind);
  // The standards overlap, so an HSK 2.0 level counts only when all of it is in study.
  const studiedHsk2Lists = filterByKind('hsk2').filter(
    ({ progress }) => progress.inStudyCount === progress.wordCount,
  );
  return [
    selectMostStudied([...filterByKind('hsk3'), ...studiedHsk2Lists]),
    selectMostStudied(filterByKind('topic')),
  ].filter((shortcut) => shortcut !== undefined);
}

/** Returns the level of the first shortcut, whichever standard its list belongs to. */
export function selectStudiedLevel(lists: ListWithProgress[]): Hsk3Level {
  const listId = selectShortcuts(lists)[0]?.list.id;
  return (
    HSK3_LEVELS.find((level) => listId === `hsk2-${level}` || listId === `hsk3-${level}`) ?? '1'
  );
}
