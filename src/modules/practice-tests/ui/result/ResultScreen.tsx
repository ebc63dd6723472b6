import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Celebration,
  Notice,
  NotFoundView,
  Screen,
  ScreenHeader,
  SectionTitle,
  Text,
} from '@/components';
import { useAddWords } from '@/data/cards';
import { getWords, useDictionary } from '@/data/dictionary';
import { closeScreen } from '@/lib/navigation';

import { useAttempts } from '../../data/queries';
import { findLevel } from '../../logic/levels';
import { isCorrect, isListening } from '../../logic/scoring';
import type { TestAttempt } from '../../logic/types';
import { AttemptList } from '../AttemptList';
import { getTestPath } from '../paths';
import { PendingScreen } from '../PendingScreen';
import { MistakeCard } from './MistakeCard';
import { ResultHero } from './ResultHero';

/** Adds `wordIds` to study and opens them as extra flashcards, which reschedule nothing. */
function StudyButton({ wordIds }: { wordIds: string[] }) {
  const { t } = useTranslation();
  const addWords = useAddWords();
  const openFlashcards = () =>
    router.push({ pathname: '/practice/session', params: { wordIds: wordIds.join() } });
  return (
    <Button
      icon="layers"
      label={t('practiceTests.result.study', { count: wordIds.length })}
      onPress={() => addWords.mutate(wordIds, { onSuccess: openFlashcards })}
      isLoading={addWords.isPending}
      testID="study-missed-words"
    />
  );
}

function Result({ attempt, attempts }: { attempt: TestAttempt; attempts: TestAttempt[] }) {
  const { t } = useTranslation();
  const { answers, level, durationSeconds } = attempt;
  const mistakeWordIds = answers.filter((answer) => !isCorrect(answer)).map(({ wordId }) => wordId);
  const missedWordIds = getWords(useDictionary(), mistakeWordIds).map(({ id }) => id);
  const hasMistakes = missedWordIds.length > 0;

  return (
    <Screen
      testID="test-result"
      hero={<ResultHero attempt={attempt} />}
      footer={
        hasMistakes ? (
          <StudyButton wordIds={missedWordIds} />
        ) : (
          <Button label={t('common.done')} onPress={closeScreen} testID="close-result" />
        )
      }
    >
      {durationSeconds === findLevel(level)?.timeLimitSeconds && (
        <Notice icon="clock" message={t('practiceTests.result.timedOut')} testID="timed-out" />
      )}
      {!answers.some(isListening) && (
        <Notice accent="info" icon="volume-x" message={t('practiceTests.result.readingOnly')} />
      )}
      {hasMistakes ? (
        <SectionTitle title={t('practiceTests.result.mistakes')} />
      ) : (
        <Celebration icon="award" />
      )}
      {answers.map(
        (answer, index) =>
          !isCorrect(answer) && <MistakeCard key={index} answer={answer} index={index} />,
      )}
      <Button
        variant="outline"
        icon="refresh-cw"
        label={t('practiceTests.result.retake')}
        onPress={() => router.replace(getTestPath(level))}
        testID="retake-test"
      />
      <AttemptList
        attempts={attempts.filter((other) => other.level === level && other !== attempt)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('practiceTests.disclaimer')}
      </Text>
    </Screen>
  );
}

export function ResultScreen() {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempts();
  if (!query.data) return <PendingScreen queries={[query]} />;
  const attempt = query.data.find(({ id }) => id === attemptId);
  if (attempt) return <Result attempt={attempt} attempts={query.data} />;
  return (
    <Screen header={<ScreenHeader />}>
      <NotFoundView />
    </Screen>
  );
}
