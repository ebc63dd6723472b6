import type { CardStore } from '@/data/cards/card-store';
import type { ApiClient, Schemas } from '@/lib/api/client';
import type { Database, SqlExecutor } from '@/lib/database';

/** For each table, the revision up to which the device holds every row. */
export type Cursors = Partial<Record<string, number>>;

/** What a step gets for one sync of one account. */
export interface SyncContext {
  userId: string;
  /** Send this with every request. */
  resetEpoch: number;
  /** The account's revision as known when this sync began. */
  revision: number;
  /** The device's cursors when this sync began. */
  cursors: Cursors;
  api: ApiClient;
  /** Like the database's, but it ends the sync instead once that is paused or signed out. */
  runTransaction: Database['runTransaction'];
  /** Like the card store's, with the same check. */
  writeCards(work: Parameters<CardStore['writeCards']>[1]): Promise<void>;
  /** Takes each upload's receipt. It reports refused rows, which leave the queue all the same. */
  recordReceipt(batchName: string, receipt: Schemas['BatchReceipt']): void;
}

export interface GuestCopy {
  sourceOwnerId: string;
  targetOwnerId: string;
  /** Identifies this sign-in merge to the server. */
  mergeId: number;
}

/** One kind of progress that is kept on the device and synced. */
export interface SyncStep {
  /** The tables that it syncs, and that a progress reset empties. */
  tables: readonly string[];
  /** Copies a guest's rows to the target as unsent rows. The target may already have some. */
  copyGuestRows(transaction: SqlExecutor, copy: GuestCopy): Promise<void>;
  /** Returns how many of the owner's changes the server has not acknowledged. */
  countPending(executor: SqlExecutor, ownerId: string): Promise<number>;
  /** Uploads, then pulls. It may stop at any point and run again. */
  run(context: SyncContext): Promise<void>;
}
