import { useTranslation } from 'react-i18next';

import { ExerciseHeader, Screen, ScreenHeader, StateView } from '@/components';
import { closeScreen } from '@/lib/navigation';
import { useIsAudioAvailable } from '@/modules/practice';

import { useToneRound } from '../../data/use-tone-round';
import { RoundSummary } from '../RoundSummary';
import { ListenQuestion } from './ListenQuestion';

export function ListenTonesScreen() {
  const { t } = useTranslation();
  const isAudioAvailable = useIsAudioAvailable();
  const round = useToneRound(isAudioAvailable);
  const { currentWord, results, wordCount, finishWord } = round;

  if (wordCount === 0) {
    return (
      <Screen header={<ScreenHeader exit="close" />}>
        <StateView
          icon="wifi-off"
          accent="neutral"
          title={t('common.offlineTitle')}
          message={t('pronunciation.listen.offline')}
          action={{ label: t('common.goBack'), onPress: closeScreen }}
          testID="tones-no-audio"
        />
      </Screen>
    );
  }
  if (!currentWord) return <RoundSummary round={round} exercise="listen" />;
  return (
    <ListenQuestion
      key={currentWord.id}
      word={currentWord}
      header={
        <ExerciseHeader position={results.length + 1} total={wordCount} onClose={closeScreen} />
      }
      isAudioAvailable={isAudioAvailable(currentWord.id)}
      onFinish={finishWord}
    />
  );
}
