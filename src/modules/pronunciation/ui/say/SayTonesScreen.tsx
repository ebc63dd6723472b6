import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ExerciseHeader,
  NotFoundView,
  Screen,
  ScreenHeader,
  StateView,
} from '@/components';
import { useUserId } from '@/data/account';
import { useDictionary } from '@/data/dictionary';
import { closeScreen, openSignIn } from '@/lib/navigation';

import { useToneRound } from '../../data/use-tone-round';
import { canPracticeTones } from '../../logic/spoken-syllables';
import { RoundSummary } from '../RoundSummary';
import { SayWord } from './SayWord';

function SayHeader() {
  const { t } = useTranslation();
  return <ScreenHeader exit="close" title={t('pronunciation.say.title')} />;
}

function MessageScreen({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  return (
    <Screen header={<SayHeader />} footer={footer}>
      {children}
    </Screen>
  );
}

function SignInGate() {
  const { t } = useTranslation();
  return (
    <MessageScreen
      footer={
        <>
          <Button label={t('common.signIn')} onPress={() => openSignIn()} testID="open-sign-in" />
          <Button
            variant="plain"
            label={t('pronunciation.say.listenInstead')}
            onPress={() => router.replace('/tones/listen')}
            testID="listen-instead"
          />
        </>
      }
    >
      <StateView
        icon="activity"
        title={t('pronunciation.say.signInTitle')}
        message={t('pronunciation.say.signInMessage')}
        testID="tones-sign-in-gate"
      />
    </MessageScreen>
  );
}

function UnsupportedWord() {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <StateView
        icon="activity"
        accent="neutral"
        title={t('pronunciation.say.unsupportedTitle')}
        message={t('pronunciation.say.unsupportedMessage')}
        action={{
          label: t('pronunciation.say.startRound'),
          onPress: () => router.replace('/tones'),
          testID: 'start-round',
        }}
        testID="tones-unsupported-word"
      />
    </MessageScreen>
  );
}

function SayRound() {
  const round = useToneRound();
  const { currentWord, results, wordCount, finishWord } = round;
  if (!currentWord) return <RoundSummary round={round} exercise="say" />;
  return (
    <SayWord
      key={currentWord.id}
      word={currentWord}
      header={
        <ExerciseHeader position={results.length + 1} total={wordCount} onClose={closeScreen} />
      }
      isOnlyWord={false}
      onFinish={finishWord}
    />
  );
}

/** Practices the word `wordId`, or without that parameter a round of words. */
export function SayTonesScreen() {
  const { wordId } = useLocalSearchParams<{ wordId?: string }>();
  const isSignedIn = useUserId() !== null;
  const word = useDictionary().wordsById.get(wordId ?? '');

  if (wordId && !word) {
    return (
      <MessageScreen>
        <NotFoundView />
      </MessageScreen>
    );
  }
  if (word && !canPracticeTones(word)) return <UnsupportedWord />;
  if (!isSignedIn) return <SignInGate />;
  if (!word) return <SayRound />;
  return (
    <SayWord key={word.id} word={word} header={<SayHeader />} isOnlyWord onFinish={closeScreen} />
  );
}
