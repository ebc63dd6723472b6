import type { Schemas } from '@/lib/api/client';
import type { TextToken } from '@/lib/text-token';

export type Talk = Schemas['Talk'];
export type TalkDetail = Schemas['TalkDetail'];
export type Turn = Schemas['Turn'];
export type Answer = Schemas['Answer'];
export type AnswerLevel = Schemas['AnswerLevel'];
export type Suggestion = Schemas['Suggestion'];

/** An answer that the server has not finished. The socket fills in its parts as they are ready. */
export interface PendingTurn {
  id: string;
  transcript: TextToken[] | null;
  reply: Schemas['SpokenReply'] | null;
  /** Set when the upload failed. The learner can send the same clip again. */
  error: Error | null;
}

export interface TalkState {
  turns: Turn[];
  /** There are two when the learner interrupts a reply whose assessment is still running. */
  pendingTurns: PendingTurn[];
  /** Why the last clip became no turn. */
  rejectedOutcome: Exclude<Schemas['TurnOutcome'], 'answered'> | null;
  failedTurnCount: number;
  level: number | null;
  secondsLeft: number;
  isReconnecting: boolean;
  isEnding: boolean;
}
