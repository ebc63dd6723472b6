import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  IconButton,
  LeaveGuard,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '@/components';
import { getWords, useDictionary } from '@/data/dictionary';
import { useSyncPause } from '@/data/sync';
import { triggerHaptic } from '@/lib/haptics';
import { closeScreen } from '@/lib/navigation';
import { spacing } from '@/lib/theme';
import { QuizOptions, QuizPrompt } from '@/modules/practice';

import { useUpdateTest } from '../../data/queries';
import { getSectionName, isListening } from '../../logic/scoring';
import type { TestQuestion, UnfinishedTest } from '../../logic/types';
import { countUnanswered, selectAnswer } from '../../logic/unfinished-test';
import { Countdown } from '../Countdown';
import { NavigatorSheet, type NavigatorMode } from './NavigatorSheet';

interface PlayerHeaderProps {
  test: UnfinishedTest;
  question: TestQuestion;
  onOpenNavigator: () => void;
}

function PlayerHeader({ test, question, onOpenNavigator }: PlayerHeaderProps) {
  const { t } = useTranslation();
  const total = test.questions.length;
  return (
    <View style={styles.header}>
      <Row justify="space-between">
        <IconButton
          icon="x"
          label={t('common.close')}
          onPress={closeScreen}
          testID="close-screen"
        />
        <Countdown test={test} />
        <IconButton
          icon="grid"
          label={t('practiceTests.navigator.browsing')}
          onPress={onOpenNavigator}
          testID="open-navigator"
        />
      </Row>
      <Row>
        <Badge
          accent={isListening(question) ? 'info' : 'primary'}
          icon={isListening(question) ? 'headphones' : 'book-open'}
          label={t(`practiceTests.sections.${getSectionName(question)}`)}
        />
        <View style={styles.fill}>
          <ProgressBar progress={1 - countUnanswered(test) / total} height={8} />
        </View>
        <Text variant="secondary" color="textSecondary" testID="exercise-counter">
          {`${test.currentIndex + 1}/${total}`}
        </Text>
      </Row>
    </View>
  );
}

function QuestionView({ question }: { question: TestQuestion }) {
  const dictionary = useDictionary();
  const updateTest = useUpdateTest();
  const word = dictionary.wordsById.get(question.wordId);
  // An app update during the test can remove a word.
  if (!word) return null;
  const options = getWords(dictionary, question.optionWordIds);
  const quizQuestion = { direction: question.direction, word, options };

  function selectOption(wordId: string): void {
    triggerHaptic('selection');
    updateTest((test) => selectAnswer(test, wordId, Date.now()));
  }

  return (
    <>
      <QuizPrompt question={quizQuestion} />
      <QuizOptions
        question={quizQuestion}
        selectedWordId={question.selectedWordId}
        isRevealed={false}
        onSelect={selectOption}
      />
    </>
  );
}

export function TestPlayer({ test }: { test: UnfinishedTest }) {
  const { t } = useTranslation();
  const updateTest = useUpdateTest();
  const [navigatorMode, setNavigatorMode] = useState<NavigatorMode>('closed');
  // A sync refetches the test, which could replace an answer that is still being written.
  useSyncPause();

  const { questions, currentIndex } = test;
  const question = questions[currentIndex];
  if (!question) return null;
  const isLast = currentIndex === questions.length - 1;

  function showQuestion(index: number): void {
    setNavigatorMode('closed');
    updateTest((currentTest) => ({ ...currentTest, currentIndex: index }));
  }

  const footer = (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="muted"
        size={52}
        label={t('practiceTests.previous')}
        onPress={() => showQuestion(currentIndex - 1)}
        isDisabled={currentIndex === 0}
        testID="previous-question"
      />
      <Button
        variant={question.selectedWordId === null ? 'subtle' : 'primary'}
        label={t(isLast ? 'practiceTests.finish' : 'practiceTests.next')}
        onPress={() => (isLast ? setNavigatorMode('confirming') : showQuestion(currentIndex + 1))}
        style={styles.fill}
        testID="next-question"
      />
    </Row>
  );

  return (
    <>
      <Screen
        key={currentIndex}
        testID="test-player"
        header={
          <PlayerHeader
            test={test}
            question={question}
            onOpenNavigator={() => setNavigatorMode('browsing')}
          />
        }
        footer={footer}
      >
        <QuestionView question={question} />
      </Screen>
      <NavigatorSheet
        test={test}
        mode={navigatorMode}
        onChangeMode={setNavigatorMode}
        onSelect={showQuestion}
      />
      <LeaveGuard
        isActive
        title={t('practiceTests.leave.title')}
        message={t('practiceTests.leave.message')}
        leaveLabel={t('practiceTests.leave.confirm')}
        stayLabel={t('practiceTests.keepGoing')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  fill: { flex: 1 },
});
