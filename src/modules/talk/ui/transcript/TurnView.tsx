import { memo } from 'react';

import { CorrectionBubble, LearnerBubble } from './LearnerBubble';
import { TutorBubble } from './TutorBubble';
import type { Turn } from '../../logic/types';

interface TurnViewProps {
  talkId: string;
  turn: Turn;
  targetWordIds: string[];
}

/** Memoized, so that a long talk does not render every earlier turn for each new one. */
export const TurnView = memo(function TurnView({ talkId, turn, targetWordIds }: TurnViewProps) {
  const { answer, reply } = turn;
  return (
    <>
      {answer && (
        <LearnerBubble
          tokens={answer.tokens}
          mistakeRanges={answer.isMandarin ? answer.correction?.mistakeRanges : undefined}
          targetWordIds={targetWordIds}
        />
      )}
      {answer && <CorrectionBubble answer={answer} />}
      <TutorBubble talkId={talkId} turnId={turn.id} reply={reply} targetWordIds={targetWordIds} />
    </>
  );
});
