import { randomUUID } from 'node:crypto';

import { selectCards } from '@/data/cards/card-table';
import type { Grade } from '@/data/cards/review-types';
import { saveReview } from '@/data/cards/reviews';
import { createRuntime, type Runtime } from '@/data/runtime';
import type { Schemas } from '@/lib/api/client';
import type { ApiTransport } from '@/lib/services/types';
import { scheduleCard } from '@/modules/practice/logic/scheduler';

import { openSqlConnection } from './sql-connection';

interface DeviceOptions {
  transport: Pick<ApiTransport, 'baseUrl' | 'fetch'>;
  clockSkewMs?: number;
}

/** The app without its screens: the real session, card store and sync, on in-memory SQLite. */
export class SimulatedDevice {
  runtime!: Runtime;
  reportedErrors: unknown[] = [];
  storedTokens: string | null = null;
  clockSkewMs: number;
  private readonly connection = openSqlConnection();

  private constructor(private readonly options: DeviceOptions) {
    this.clockSkewMs = options.clockSkewMs ?? 0;
  }

  static async create(options: DeviceOptions): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(options);
    await device.launch();
    return device;
  }

  /** Starts the app again. Only the database and the token store survive. */
  async launch(): Promise<void> {
    this.runtime = await createRuntime({
      services: {
        transport: this.options.transport as ApiTransport,
        openDatabase: () => this.connection,
        tokenStore: {
          read: async () => this.storedTokens,
          write: async (value) => void (this.storedTokens = value),
          clear: async () => void (this.storedTokens = null),
        },
      },
      appVersion: '1.0.0',
      reportError: (error) => this.reportedErrors.push(error),
      getDeviceTime: () => Date.now() + this.clockSkewMs,
    });
  }

  get ownerId(): string {
    return this.runtime.cards.store.getState().ownerId;
  }

  /** The cards that screens show. */
  get visibleCards() {
    return this.runtime.cards.store.getState().cardsByWordId;
  }

  async signIn(tokens: Schemas['SessionTokens']): Promise<void> {
    await this.runtime.session.start(tokens);
    await this.runtime.cards.reloadCards();
  }

  async signOut(): Promise<void> {
    await this.runtime.session.signOut();
    await this.runtime.cards.reloadCards();
  }

  synchronize(): Promise<void> {
    return this.runtime.sync.synchronize();
  }

  reviewWord(wordId: string, grade: Grade = 3) {
    const reviewedAt = this.runtime.cards.clock.getDeviceTime();
    const review = { logId: randomUUID(), ownerId: this.ownerId, wordId, grade, reviewedAt };
    return saveReview(this.runtime.cards, { ...review, mode: 'flashcard' }, scheduleCard);
  }

  readCards(ownerId = this.ownerId) {
    return selectCards(this.runtime.database, ownerId);
  }

  async readLogIds(ownerId = this.ownerId): Promise<string[]> {
    const logs = await this.runtime.database.select<{ id: string }>(
      'SELECT id FROM review_logs WHERE owner_id = ? ORDER BY id',
      [ownerId],
    );
    return logs.map((log) => log.id);
  }
}
