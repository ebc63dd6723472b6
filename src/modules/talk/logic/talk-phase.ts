import type { TalkState } from './types';

/** Whose turn it is. */
export type TalkPhase = 'idle' | 'recording' | 'transcribing' | 'thinking' | 'speaking' | 'ending';

export function getTalkPhase(
  { pendingTurns, isEnding }: Pick<TalkState, 'pendingTurns' | 'isEnding'>,
  { isRecording, isTutorSpeaking }: { isRecording: boolean; isTutorSpeaking: boolean },
): TalkPhase {
  if (isEnding) return 'ending';
  if (isRecording) return 'recording';
  const unansweredTurn = pendingTurns.find((turn) => !turn.reply && !turn.error);
  if (unansweredTurn) return unansweredTurn.transcript ? 'thinking' : 'transcribing';
  return isTutorSpeaking ? 'speaking' : 'idle';
}

export function canRecord(phase: TalkPhase): boolean {
  return phase === 'idle' || phase === 'recording' || phase === 'speaking';
}
