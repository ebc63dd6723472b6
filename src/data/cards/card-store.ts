import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlExecutor } from '@/lib/database/database';

import { selectCards, upsertCards } from './card-table';
import type { StampClock } from './stamp-clock';
import { createCard, type StoredCard } from './types';

export interface CardsState {
  ownerId: string;
  /** The words in study. Tombstones are only in the database. */
  cardsByWordId: ReadonlyMap<string, StoredCard>;
}

/** The cards in the database, with the current owner's mirrored in memory for screens. */
export interface CardStore {
  store: StoreApi<CardsState>;
  clock: StampClock;
  /** Makes `ownerId` the current owner and reads that owner's cards. */
  loadOwner(ownerId: string): Promise<void>;
  /** Reads the current owner's cards again, after a write that bypassed `writeCards`. */
  reloadCards(): Promise<void>;
  /** Stores the cards that `work` returns, in one transaction with whatever else it writes. */
  writeCards(
    ownerId: string,
    work: (transaction: SqlExecutor) => Promise<StoredCard[]>,
  ): Promise<StoredCard[]>;
  /** Puts words into study and returns how many were not in it. */
  addWords(wordIds: readonly string[]): Promise<number>;
  removeWord(wordId: string): Promise<void>;
}

function applyChanges(
  cardsByWordId: CardsState['cardsByWordId'],
  changedCards: StoredCard[],
): CardsState['cardsByWordId'] {
  const updatedCards = new Map(cardsByWordId);
  for (const card of changedCards) {
    if (card.isRemoved) updatedCards.delete(card.wordId);
    else updatedCards.set(card.wordId, card);
  }
  return updatedCards;
}

export function createCardStore(database: Database, clock: StampClock, ownerId: string): CardStore {
  const store = createStore<CardsState>(() => ({ ownerId, cardsByWordId: new Map() }));

  const writeCards: CardStore['writeCards'] = async (cardOwnerId, work) => {
    const changedCards = await database.runTransaction(async (transaction) => {
      const cards = await work(transaction);
      if (cards.length > 0) await upsertCards(transaction, cardOwnerId, cards);
      return cards;
    });
    const state = store.getState();
    if (state.ownerId === cardOwnerId && changedCards.length > 0) {
      store.setState({ cardsByWordId: applyChanges(state.cardsByWordId, changedCards) });
    }
    return changedCards;
  };

  async function reloadCards(): Promise<void> {
    const currentOwnerId = store.getState().ownerId;
    const cards = await selectCards(database, currentOwnerId);
    if (store.getState().ownerId !== currentOwnerId) return;
    store.setState({ cardsByWordId: applyChanges(new Map(), cards) });
  }

  function markEdited(card: StoredCard): StoredCard {
    const updatedAt = Math.max(clock.createStamp(), card.updatedAt + 1);
    return { ...card, updatedAt, isDirty: true };
  }

  return {
    store,
    clock,
    writeCards,
    reloadCards,
    loadOwner(newOwnerId) {
      if (newOwnerId !== store.getState().ownerId) {
        store.setState({ ownerId: newOwnerId, cardsByWordId: new Map() });
      }
      return reloadCards();
    },
    async addWords(wordIds) {
      const currentOwnerId = store.getState().ownerId;
      const addedCards = await writeCards(currentOwnerId, async (transaction) => {
        const storedCards = await selectCards(transaction, currentOwnerId, wordIds);
        const storedWordIds = new Set(storedCards.map((card) => card.wordId));
        const addedAt = clock.createStamp();
        const restoredCards = storedCards
          .filter((card) => card.isRemoved)
          .map((card) => markEdited({ ...card, addedAt, isRemoved: false }));
        const newCards = [...new Set(wordIds)]
          .filter((wordId) => !storedWordIds.has(wordId))
          .map((wordId) => createCard(wordId, currentOwnerId, clock.createStamp()));
        return [...restoredCards, ...newCards];
      });
      return addedCards.length;
    },
    async removeWord(wordId) {
      const currentOwnerId = store.getState().ownerId;
      await writeCards(currentOwnerId, async (transaction) => {
        const cards = await selectCards(transaction, currentOwnerId, [wordId]);
        return cards.map((card) => markEdited({ ...card, isRemoved: true }));
      });
    },
  };
}
