import {
  copyGuestCards,
  countDirtyCards,
  markCardsSent,
  selectCards,
  selectDirtyCards,
  selectDirtyWordIds,
} from '@/data/cards/card-table';
import type { StoredCard } from '@/data/cards/types';
import { getResponseData, type Schemas } from '@/lib/api/client';

import { BATCH_SIZE, pullPages, uploadBatches } from '../paging';
import type { SyncContext, SyncStep } from '../types';
import { logStep } from './log-step';

/** Logs go with the cards, so a practice session is one request. The log step sends any more. */
const MAX_ATTACHED_LOG_COUNT = 500;

type ServerCard = Schemas['Card'];

function indexByWordId<Card extends { wordId: string }>(cards: Card[]): Map<string, Card> {
  return new Map(cards.map((card) => [card.wordId, card]));
}

/** Returns what the device keeps once the server has answered `sent` with `stored`. */
function applyCorrection(local: StoredCard, sent: ServerCard, stored: ServerCard): StoredCard {
  if (!local.isDirty) return { ...local, ...stored, isDirty: false };
  // Edited during the upload. A merge restamps its winner, and the edit must stay the later one.
  const isRestamped = stored.reps === sent.reps && stored.dueAt === sent.dueAt;
  const updatedAt = isRestamped ? Math.max(local.updatedAt, stored.updatedAt + 1) : local.updatedAt;
  return { ...local, updatedAt };
}

function uploadCards(context: SyncContext): Promise<void> {
  const { api, userId, resetEpoch } = context;
  return uploadBatches(
    context,
    (transaction) => selectDirtyCards(transaction, userId, BATCH_SIZE),
    async (sentCards) => {
      const logs = await context.runTransaction((transaction) =>
        logStep.selectPendingRows(transaction, userId, MAX_ATTACHED_LOG_COUNT),
      );
      const receipt = await getResponseData(
        api.PUT('/sync/cards', { body: { resetEpoch, cards: sentCards, logs } }),
      );
      context.recordReceipt('cards or review_logs', receipt);
      const storedCards = indexByWordId(receipt.cards);
      await context.writeCards(async (transaction) => {
        await markCardsSent(transaction, userId, sentCards);
        await logStep.markRowsSent(transaction, userId, logs);
        if (storedCards.size === 0) return [];
        const localCards = indexByWordId(
          await selectCards(transaction, userId, [...storedCards.keys()]),
        );
        return sentCards.flatMap((sent) => {
          const [local, stored] = [localCards.get(sent.wordId), storedCards.get(sent.wordId)];
          return local && stored ? applyCorrection(local, sent, stored) : [];
        });
      });
    },
  );
}

function pullCards(context: SyncContext): Promise<void> {
  const { api, userId } = context;
  return pullPages(
    context,
    'cards',
    (query) => getResponseData(api.GET('/sync/cards', { params: { query } })),
    (page) =>
      context.writeCards(async (transaction) => {
        const dirtyWordIds = await selectDirtyWordIds(transaction, userId);
        // A dirty card gets the server's copy in the answer to its upload, if that copy wins.
        return page.cards
          .filter((card) => !dirtyWordIds.has(card.wordId))
          .map((card) => ({ ...card, userId, isDirty: false }));
      }),
  );
}

export const cardStep: SyncStep = {
  tables: ['cards'],
  copyGuestRows: copyGuestCards,
  countPending: countDirtyCards,
  async run(context) {
    await uploadCards(context);
    await pullCards(context);
  },
};
