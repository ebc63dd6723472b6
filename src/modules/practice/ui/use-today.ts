import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components';

import { useScheduleText } from './use-schedule-text';
import { openSession, useQueue, useStartFirstList, type LiveQueue } from '../data/use-queue';
import { estimateMinutes } from '../logic/queue';

interface Today {
  queue: LiveQueue;
  /** One line on the work that is done or left. */
  detail: string;
  action: ButtonProps;
}

/** Returns today's queue with its description and main action, for Home and the Practice tab. */
export function useToday(): Today {
  const { t } = useTranslation();
  const { describeNextCard } = useScheduleText();
  const queue = useQueue();
  const firstListStart = useStartFirstList();
  const onPress = (): void => openSession('flashcard');

  if (!queue.hasCards) {
    const action = {
      label: t('practice.startFirstList'),
      isLoading: firstListStart.isPending,
      onPress: () => firstListStart.mutate(),
      testID: 'start-first-list',
    };
    return { queue, detail: t('practice.noCards'), action };
  }
  if (queue.wordIds.length === 0 && queue.nextDueAt !== null) {
    const action = { label: t('practice.learnMore'), onPress, testID: 'learn-more' };
    return { queue, detail: describeNextCard(queue.nextDueAt, queue.now), action };
  }
  const minutes = estimateMinutes(queue.wordIds.length);
  const detail =
    queue.doneCount > 0
      ? t('practice.doneAndEstimate', { count: queue.doneCount, minutes })
      : t('practice.estimate', { minutes });
  return {
    queue,
    detail,
    action: { label: t('practice.review'), onPress, testID: 'start-review' },
  };
}
