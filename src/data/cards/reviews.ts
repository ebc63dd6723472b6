import type { CardStore } from './card-store';
import { selectCards } from './card-table';
import type { Grade, ReviewMode } from './review-types';
import { createCard, type ReviewCard, type StoredCard } from './types';

export interface Review {
  logId: string;
  ownerId: string;
  wordId: string;
  grade: Grade;
  mode: ReviewMode;
  reviewedAt: number;
}

export interface SavedReview extends Review {
  previousCard: StoredCard;
  card: StoredCard;
}

type Scheduler = (card: ReviewCard, grade: Grade, now: number) => ReviewCard;

/** Stores the rescheduled card and its log in one transaction. */
export async function saveReview(
  cards: CardStore,
  review: Review,
  scheduleCard: Scheduler,
): Promise<SavedReview> {
  const { logId, ownerId, wordId, grade, mode, reviewedAt } = review;
  let previousCard = createCard(wordId, ownerId, cards.clock.createStamp());
  let card = previousCard;

  await cards.writeCards(ownerId, async (transaction) => {
    const [storedCard] = await selectCards(transaction, ownerId, [wordId]);
    if (storedCard) previousCard = storedCard;
    card = {
      ...previousCard,
      ...scheduleCard(previousCard, grade, reviewedAt),
      firstReviewedAt: previousCard.firstReviewedAt ?? reviewedAt,
      updatedAt: Math.max(cards.clock.createStamp(), previousCard.updatedAt + 1),
      isDirty: true,
    };
    await transaction.run(
      `INSERT INTO review_logs (id, owner_id, word_id, grade, mode, reviewed_at, is_dirty)
       VALUES (?, ?, ?, ?, ?, ?, 1)`,
      [logId, ownerId, wordId, grade, mode, reviewedAt],
    );
    return [card];
  });
  return { ...review, previousCard, card };
}

/** Reverts a review. Returns false, and changes nothing, if it was sent or its card has changed. */
export async function undoReview(cards: CardStore, review: SavedReview): Promise<boolean> {
  const { logId, ownerId, wordId, card, previousCard } = review;
  const restoredCards = await cards.writeCards(ownerId, async (transaction) => {
    const [currentCard] = await selectCards(transaction, ownerId, [wordId]);
    if (!currentCard?.isDirty || currentCard.updatedAt !== card.updatedAt) return [];
    const deletedLogs = await transaction.select(
      'DELETE FROM review_logs WHERE id = ? AND owner_id = ? AND is_dirty RETURNING id',
      [logId, ownerId],
    );
    // The old stamp is kept, so that an undone review cannot win over another device's review.
    return deletedLogs.length > 0 ? [{ ...previousCard, isDirty: true }] : [];
  });
  return restoredCards.length > 0;
}
