import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, ConfirmSheet, Notice } from '@/components';
import { createStyles, spacing } from '@/lib/theme';

import { LevelButton } from './LevelButton';
import { SpeakingPanel } from './SpeakingPanel';
import { SuggestionBubble } from './SuggestionBubble';
import { SuggestionChips } from './SuggestionChips';
import { TalkHeader } from './TalkHeader';
import { useActiveTalk } from '../../data/use-active-talk';
import { useScenario } from '../../data/use-scenario';
import type { Suggestion, TalkDetail } from '../../logic/types';
import { PendingTurnView } from '../transcript/PendingTurnView';
import { TurnView } from '../transcript/TurnView';

const FAILED_TURN_COUNT_TO_OFFER_END = 3;

interface ActiveTalkProps {
  talk: TalkDetail;
  onFinished: (talk: TalkDetail | null) => void;
}

export function ActiveTalk({ talk, onFinished }: ActiveTalkProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scenario = useScenario(talk.scenarioId);
  const { session, state, phase, recording } = useActiveTalk(talk, onFinished);
  const [isEndSheetVisible, setIsEndSheetVisible] = useState(false);
  const [chosenSuggestion, setChosenSuggestion] = useState<Suggestion | null>(null);
  const transcriptRef = useRef<ScrollView>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(!state.isEnding, () => setIsEndSheetVisible(true));

  const isAnswerOpen = !state.isEnding && state.pendingTurns.every((turn) => turn.error);
  const suggestions = (isAnswerOpen && state.turns.at(-1)?.reply.suggestions) || [];
  const selectedSuggestion = suggestions.find((item) => item === chosenSuggestion) ?? null;
  const assessedAnswer = state.turns.findLast((turn) => turn.answer?.level)?.answer ?? undefined;
  const turnProps = { talkId: talk.id, targetWordIds: talk.targetWordIds };
  const scrollToLatest = (): void => transcriptRef.current?.scrollToEnd();

  return (
    <View testID="talk-screen" style={styles.screen}>
      <TalkHeader
        title={scenario.title}
        store={session.store}
        levelButton={<LevelButton level={state.level} answer={assessedAnswer} />}
        onEnd={() => setIsEndSheetVisible(true)}
      />
      <ScrollView
        ref={transcriptRef}
        onContentSizeChange={scrollToLatest}
        onLayout={scrollToLatest}
        contentContainerStyle={styles.transcript}
      >
        <Notice icon="target" accent="primary" message={scenario.goal} />
        <View style={styles.spacer} />
        {state.turns.map((turn) => (
          <TurnView key={turn.id} turn={turn} {...turnProps} />
        ))}
        {state.pendingTurns.map((turn) => (
          <PendingTurnView
            key={turn.id}
            turn={turn}
            onResend={() => session.resendTurn(turn.id)}
            {...turnProps}
          />
        ))}
        {selectedSuggestion && <SuggestionBubble suggestion={selectedSuggestion} />}
        {state.rejectedOutcome && (
          <Notice
            icon={state.rejectedOutcome === 'silent' ? 'volume-x' : 'help-circle'}
            message={t(`talk.outcome.${state.rejectedOutcome}`)}
            testID="rejected-clip"
          />
        )}
        {isAnswerOpen && state.failedTurnCount >= FAILED_TURN_COUNT_TO_OFFER_END && (
          <Notice
            message={t('talk.repeatedFailure')}
            testID="repeated-failure"
            action={
              <Button isCompact variant="outline" label={t('talk.end')} onPress={session.endTalk} />
            }
          />
        )}
      </ScrollView>
      <SpeakingPanel phase={phase} recording={recording}>
        <SuggestionChips
          suggestions={suggestions}
          selectedSuggestion={selectedSuggestion}
          onSelect={setChosenSuggestion}
        />
      </SpeakingPanel>
      <ConfirmSheet
        isVisible={isEndSheetVisible && !state.isEnding}
        title={t('talk.endSheet.title')}
        message={t(talk.isTrial ? 'talk.endSheet.trialMessage' : 'talk.endSheet.message')}
        confirmButton={{ label: t('talk.endSheet.confirm'), onPress: session.endTalk }}
        cancelLabel={t('talk.endSheet.cancel')}
        onCancel={() => setIsEndSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  transcript: { flexGrow: 1, gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  spacer: { flexGrow: 1 },
}));
