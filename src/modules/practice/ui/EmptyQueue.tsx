import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, StateView, Text, type ButtonProps } from '@/components';
import { useCards } from '@/data/cards';
import { findList, useListWordIds, type WordList } from '@/data/dictionary';
import { useRuntime } from '@/data/runtime-context';
import { useInterfaceLanguage } from '@/lib/i18n';

import { useQueue } from '../data/use-queue';
import { findNewWordOffer, rankWeakestWords } from '../logic/suggestions';
import { DailyCapSheet } from './settings/DailyCapRow';
import { useScheduleText } from './use-schedule-text';

interface EmptyQueueProps {
  list: WordList | undefined;
  includesWord: (wordId: string) => boolean;
  onStartDueRound: () => void;
  onStartExtraRound: (wordIds: string[]) => void;
}

export function EmptyQueue({
  list,
  includesWord,
  onStartDueRound,
  onStartExtraRound,
}: EmptyQueueProps) {
  const { t } = useTranslation();
  const { describeNextCard } = useScheduleText();
  const language = useInterfaceLanguage();
  const runtime = useRuntime();
  const cards = useCards();
  const queue = useQueue(includesWord);
  const [isCapSheetVisible, setIsCapSheetVisible] = useState(false);
  const addition = useMutation({
    mutationFn: (wordIds: string[]) => runtime.cards.addWords(wordIds),
    onSuccess: onStartDueRound,
  });

  const dueCount = queue.wordIds.length;
  const weakestWordIds = rankWeakestWords(cards, includesWord);
  const offer = findNewWordOffer(cards, {
    wordIdsByListId: useListWordIds(),
    listId: list?.id,
    maximumCount: queue.remainingCap,
  });

  function getNextStep(): { message: string } & ButtonProps {
    // Cards can come due, and the cap can be raised, while this screen is open.
    if (dueCount > 0) {
      return {
        message: t('practice.empty.ready'),
        label: t('practice.review'),
        onPress: onStartDueRound,
        testID: 'start-round',
      };
    }
    if (offer) {
      return {
        message: t('practice.empty.offer', { list: findList(offer.listId)?.title[language] }),
        label: t('practice.empty.learnWords', { count: offer.wordIds.length }),
        icon: 'plus',
        isLoading: addition.isPending,
        onPress: () => addition.mutate(offer.wordIds),
        testID: 'learn-new-words',
      };
    }
    if (queue.remainingCap === 0) {
      return {
        message: t('practice.empty.capReached'),
        label: t('practice.empty.changeCap'),
        onPress: () => setIsCapSheetVisible(true),
        testID: 'change-cap',
      };
    }
    return {
      message: t('practice.empty.listStarted'),
      label: t('practice.empty.browseLists'),
      onPress: () => router.dismissTo('/lists'),
      testID: 'browse-lists',
    };
  }
  const { message, ...primaryButton } = getNextStep();

  return (
    <Screen
      testID="empty-queue"
      header={<ScreenHeader exit="close" title={list?.title[language]} />}
      footer={
        <>
          <Button {...primaryButton} />
          {weakestWordIds.length > 0 && (
            <Button
              variant="outline"
              icon="repeat"
              label={t('practice.empty.extraPractice')}
              onPress={() => onStartExtraRound(weakestWordIds)}
              testID="extra-practice"
            />
          )}
        </>
      }
    >
      <StateView
        icon={dueCount > 0 ? 'zap' : 'check-circle'}
        title={
          dueCount > 0 ? t('practice.dueCount', { count: dueCount }) : t('practice.nothingDue')
        }
        message={message}
      >
        {dueCount === 0 && queue.nextDueAt !== null && (
          <Text variant="cardTitle" color="primary" align="center" testID="next-due">
            {describeNextCard(queue.nextDueAt, queue.now)}
          </Text>
        )}
      </StateView>
      <DailyCapSheet isVisible={isCapSheetVisible} onClose={() => setIsCapSheetVisible(false)} />
    </Screen>
  );
}
