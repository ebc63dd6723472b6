import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Screen, SectionTitle, Skeleton, StateView } from '@/components';

import { AddWordsButton } from './AddWordsButton';
import { DeleteTalkButton } from './DeleteTalkButton';
import { PhraseCard } from './PhraseCard';
import { RecapHero } from './RecapHero';
import type { TalkDetail } from '../../logic/types';
import { TurnView } from '../transcript/TurnView';

function Phrases({ talk }: { talk: TalkDetail }) {
  const { t } = useTranslation();
  if (talk.recap.phrases.length === 0) {
    return (
      <StateView
        icon="message-circle"
        title={t('recap.emptyTitle')}
        message={t('recap.emptyMessage')}
      />
    );
  }
  return talk.recap.phrases.map((phrase) => (
    <PhraseCard key={phrase.turnId} phrase={phrase} targetWordIds={talk.targetWordIds} />
  ));
}

export function Recap({ talk }: { talk: TalkDetail }) {
  const { t } = useTranslation();
  const [isWholeTalkShown, setIsWholeTalkShown] = useState(false);

  return (
    <Screen
      testID="recap-screen"
      hero={<RecapHero talk={talk} />}
      footer={
        <Suspense fallback={<Skeleton heights={[52]} />}>
          <AddWordsButton wordIds={talk.recap.wordIds} />
        </Suspense>
      }
    >
      {talk.status === 'failed' && (
        <Notice icon="wifi-off" message={t('recap.connectionLost')} testID="talk-failed" />
      )}
      <SectionTitle
        title={t(isWholeTalkShown ? 'recap.wholeTalk' : 'recap.whatYouSaid')}
        action={{
          label: t(isWholeTalkShown ? 'recap.whatYouSaid' : 'recap.wholeTalk'),
          onPress: () => setIsWholeTalkShown(!isWholeTalkShown),
        }}
      />
      {isWholeTalkShown ? (
        talk.turns.map((turn) => (
          <TurnView key={turn.id} talkId={talk.id} turn={turn} targetWordIds={talk.targetWordIds} />
        ))
      ) : (
        <Phrases talk={talk} />
      )}
      <DeleteTalkButton talkId={talk.id} />
    </Screen>
  );
}
