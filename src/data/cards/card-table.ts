import type { SqlExecutor } from '@/lib/database/database';

import { getOwnerUserId, type StoredCard } from './types';

const COLUMNS_BY_FIELD = {
  wordId: 'word_id',
  state: 'state',
  easeFactor: 'ease_factor',
  intervalDays: 'interval_days',
  reps: 'reps',
  lapses: 'lapses',
  dueAt: 'due_at',
  updatedAt: 'updated_at',
  addedAt: 'added_at',
  firstReviewedAt: 'first_reviewed_at',
  isRemoved: 'is_removed',
  isDirty: 'is_dirty',
} satisfies Record<Exclude<keyof StoredCard, 'userId'>, string>;

const FIELDS = Object.entries(COLUMNS_BY_FIELD);

const SELECT_SQL = `
  SELECT ${FIELDS.map(([field, column]) => `${column} AS ${field}`).join(', ')}
  FROM cards WHERE owner_id = ?`;

// One JSON parameter makes any number of cards a single call into the native module.
const UPSERT_SQL = `
  INSERT OR REPLACE INTO cards (owner_id, ${FIELDS.map(([, column]) => column).join(', ')})
  SELECT ?, ${FIELDS.map(([field]) => `value ->> '${field}'`).join(', ')} FROM json_each(?)`;

type CardRow = Omit<StoredCard, 'userId' | 'isRemoved' | 'isDirty'> &
  Record<'isRemoved' | 'isDirty', number>;

/** Returns the owner's cards of `wordIds`, or all of them. Tombstones are included. */
export async function selectCards(
  executor: SqlExecutor,
  ownerId: string,
  wordIds?: readonly string[],
): Promise<StoredCard[]> {
  const rows = await (wordIds
    ? executor.select<CardRow>(`${SELECT_SQL} AND word_id IN (SELECT value FROM json_each(?))`, [
        ownerId,
        JSON.stringify(wordIds),
      ])
    : executor.select<CardRow>(SELECT_SQL, [ownerId]));
  const userId = getOwnerUserId(ownerId);
  return rows.map((row) => ({
    ...row,
    userId,
    isRemoved: row.isRemoved === 1,
    isDirty: row.isDirty === 1,
  }));
}

export function upsertCards(
  executor: SqlExecutor,
  ownerId: string,
  cards: readonly StoredCard[],
): Promise<void> {
  return executor.run(UPSERT_SQL, [ownerId, JSON.stringify(cards)]);
}
