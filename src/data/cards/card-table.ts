import type { Schemas } from '@/lib/api/client';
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
const COLUMNS = Object.values(COLUMNS_BY_FIELD);
const SYNCED_FIELDS = FIELDS.filter(([field]) => field !== 'isDirty')
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');
const REPLACED_COLUMNS = COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ');

const SELECT_SQL = `SELECT ${SYNCED_FIELDS}, is_dirty AS isDirty FROM cards WHERE owner_id = ?`;
const DIRTY_CARDS_SQL = 'FROM cards INDEXED BY dirty_cards WHERE owner_id = ? AND is_dirty';

// One JSON parameter makes any number of cards a single call into the native module.
// SQLite needs the WHERE clause to tell ON CONFLICT from a join's ON.
const UPSERT_SQL = `
  INSERT INTO cards (owner_id, ${COLUMNS.join(', ')})
  SELECT ?, ${FIELDS.map(([field]) => `value ->> '${field}'`).join(', ')} FROM json_each(?)
  WHERE true ON CONFLICT DO UPDATE SET ${REPLACED_COLUMNS}`;

// The server can merge with any card that it has. An unsent one must be compared here.
const COPY_SQL = `
  INSERT INTO cards (owner_id, merge_id, ${COLUMNS.join(', ')})
  SELECT ?, ?, ${COLUMNS.join(', ')} FROM cards WHERE owner_id = ?
  ON CONFLICT DO UPDATE SET merge_id = excluded.merge_id, ${REPLACED_COLUMNS}
  WHERE NOT is_dirty OR (excluded.reps, excluded.updated_at) > (reps, updated_at)`;

type CardRow = Omit<StoredCard, 'userId' | 'isRemoved' | 'isDirty'> &
  Record<'isRemoved' | 'isDirty', number>;

function parseRow(row: CardRow, ownerId: string): StoredCard {
  const userId = getOwnerUserId(ownerId);
  return { ...row, userId, isRemoved: row.isRemoved === 1, isDirty: row.isDirty === 1 };
}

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
  return rows.map((row) => parseRow(row, ownerId));
}

export function upsertCards(
  executor: SqlExecutor,
  ownerId: string,
  cards: readonly StoredCard[],
): Promise<void> {
  return executor.run(UPSERT_SQL, [ownerId, JSON.stringify(cards)]);
}

/** Returns unsent cards as the server takes them. `mergeId` is set on those from the guest. */
export async function selectDirtyCards(
  executor: SqlExecutor,
  ownerId: string,
  limit: number,
): Promise<Schemas['UploadedCard'][]> {
  const rows = await executor.select<Omit<CardRow, 'isDirty'> & { mergeId: number | null }>(
    `SELECT ${SYNCED_FIELDS}, merge_id AS mergeId ${DIRTY_CARDS_SQL} LIMIT ?`,
    [ownerId, limit],
  );
  return rows.map((row) => ({ ...row, isRemoved: row.isRemoved === 1 }));
}

export async function selectDirtyWordIds(
  executor: SqlExecutor,
  ownerId: string,
): Promise<Set<string>> {
  const sql = `SELECT word_id AS wordId ${DIRTY_CARDS_SQL}`;
  const rows = await executor.select<{ wordId: string }>(sql, [ownerId]);
  return new Set(rows.map((row) => row.wordId));
}

export async function countDirtyCards(executor: SqlExecutor, ownerId: string): Promise<number> {
  const [row] = await executor.select<{ rowCount: number }>(
    `SELECT count(*) AS rowCount ${DIRTY_CARDS_SQL}`,
    [ownerId],
  );
  return row?.rowCount ?? 0;
}

/** Copies a guest's cards, which are all dirty, and marks them for the sign-in merge. */
export function copyGuestCards(
  executor: SqlExecutor,
  copy: { sourceOwnerId: string; targetOwnerId: string; mergeId: number },
): Promise<void> {
  return executor.run(COPY_SQL, [copy.targetOwnerId, copy.mergeId, copy.sourceOwnerId]);
}

/** Ends the merge of each uploaded card, and marks it clean unless it has been edited since. */
export function markCardsSent(
  executor: SqlExecutor,
  ownerId: string,
  sentCards: readonly Pick<StoredCard, 'wordId' | 'updatedAt'>[],
): Promise<void> {
  const stampsByWordId = Object.fromEntries(sentCards.map((card) => [card.wordId, card.updatedAt]));
  return executor.run(
    `UPDATE cards
     SET merge_id = NULL, is_dirty = (word_id, updated_at) NOT IN (SELECT key, value FROM json_each(?1))
     WHERE owner_id = ?2 AND word_id IN (SELECT key FROM json_each(?1))`,
    [JSON.stringify(stampsByWordId), ownerId],
  );
}

/** Adds `shiftMs` to each stamp after `laterThan` on an unsent card of any owner. */
export function shiftDirtyStamps(
  executor: SqlExecutor,
  { shiftMs, laterThan }: { shiftMs: number; laterThan: number },
): Promise<void> {
  return executor.run(
    'UPDATE cards SET updated_at = updated_at + ? WHERE is_dirty AND updated_at > ?',
    [shiftMs, laterThan],
  );
}
