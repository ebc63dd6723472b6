import { useQuery } from '@tanstack/react-query';

import { createListWordIdsQuery, type Hsk3Level } from '@/data/dictionary';
import { useServices } from '@/lib/services';

import { useListsWithProgress } from './use-lists-with-progress';
import { selectStudiedLevel } from '../logic/list-shortcuts';

/** Returns the level that the learner studies, or undefined while the lists are read. */
export function useStudiedLevel(): Hsk3Level | undefined {
  const { isPending } = useQuery(createListWordIdsQuery(useServices().readContent));
  const lists = useListsWithProgress();
  return isPending ? undefined : selectStudiedLevel(lists);
}
