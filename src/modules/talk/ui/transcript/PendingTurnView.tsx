import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Text } from '@/components';
import { getErrorMessage, hasErrorCode } from '@/lib/api';

import { Bubble } from './Bubble';
import { LearnerBubble } from './LearnerBubble';
import { TutorBubble } from './TutorBubble';
import { TypingDots } from './TypingDots';
import type { PendingTurn } from '../../logic/types';

function FailureBubble({ error, onResend }: { error: Error; onResend: () => void }) {
  const { t } = useTranslation();
  const isClipUnusable = hasErrorCode(error, 'clip_undecodable', 'clip_too_long', 'body_too_large');
  return (
    <Bubble variant="failure" testID="failed-turn">
      <Row gap="sm" role="alert">
        <Icon name="alert-circle" size={16} color="danger" />
        <Text variant="label" color="danger" style={{ flexShrink: 1 }}>
          {getErrorMessage(error)}
        </Text>
      </Row>
      {hasErrorCode(error, 'tutor_unavailable') && (
        <Text variant="caption" color="textSecondary">
          {t('talk.turnNotCharged')}
        </Text>
      )}
      {!isClipUnusable && (
        <Button
          isCompact
          variant="outline"
          icon="refresh-cw"
          label={t('talk.sendAgain')}
          onPress={onResend}
          testID="resend-turn"
        />
      )}
    </Bubble>
  );
}

interface PendingTurnViewProps {
  talkId: string;
  turn: PendingTurn;
  targetWordIds: string[];
  onResend: () => void;
}

export function PendingTurnView({ talkId, turn, targetWordIds, onResend }: PendingTurnViewProps) {
  const { transcript, reply, error } = turn;
  const isWaiting = !reply && !error;
  return (
    <>
      {transcript && <LearnerBubble tokens={transcript} targetWordIds={targetWordIds} />}
      {isWaiting && (
        <Bubble variant={transcript ? 'tutor' : 'learner'}>
          <TypingDots color={transcript ? 'textSecondary' : 'onFill'} />
        </Bubble>
      )}
      {reply && (
        <TutorBubble talkId={talkId} turnId={turn.id} reply={reply} targetWordIds={targetWordIds} />
      )}
      {error && <FailureBubble error={error} onResend={onResend} />}
    </>
  );
}
