export type CardState = 'new' | 'learning' | 'review' | 'relearning';

/** A word's schedule. Times are epoch milliseconds. */
export interface ReviewCard {
  wordId: string;
  /** Null for a guest. */
  userId: string | null;
  state: CardState;
  easeFactor: number;
  intervalDays: number;
  reps: number;
  lapses: number;
  dueAt: number;
  updatedAt: number;
}

export interface StoredCard extends ReviewCard {
  addedAt: number;
  firstReviewedAt: number | null;
  /** A tombstone: the word is out of study, and adding it again restores this schedule. */
  isRemoved: boolean;
  /** True until the server has acknowledged this version. Only the database's value is current. */
  isDirty: boolean;
}

export const GUEST_OWNER_ID = 'guest';
export const INITIAL_EASE_FACTOR = 2.5;

export function createCard(wordId: string, ownerId: string, now: number): StoredCard {
  return {
    wordId,
    userId: getOwnerUserId(ownerId),
    state: 'new',
    easeFactor: INITIAL_EASE_FACTOR,
    intervalDays: 0,
    reps: 0,
    lapses: 0,
    dueAt: now,
    updatedAt: now,
    addedAt: now,
    firstReviewedAt: null,
    isRemoved: false,
    isDirty: true,
  };
}

export function getOwnerUserId(ownerId: string): string | null {
  return ownerId === GUEST_OWNER_ID ? null : ownerId;
}
