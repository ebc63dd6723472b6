import { GUEST_OWNER_ID } from '@/data/cards/types';

interface Entry {
  logId: string;
  wordId: string;
  deviceIndex: number;
  ownerId: string;
  /** The epoch that the review belongs to. A guest's review gets one at its first sync. */
  resetEpoch?: number;
}

/** An independent record of every review, and of the account that must end up with it. */
export class ReviewLedger {
  private readonly entries: Entry[] = [];
  private readonly knownEpochs = new Map<string, number>();

  recordReview(deviceIndex: number, { logId, wordId, ownerId }) {
    const resetEpoch = this.knownEpochs.get(`${deviceIndex}:${ownerId}`);
    this.entries.push({ logId, wordId, deviceIndex, ownerId, resetEpoch });
  }

  recordSignIn(deviceIndex: number, userId: string) {
    for (const entry of this.findEntries(deviceIndex, GUEST_OWNER_ID)) entry.ownerId = userId;
  }

  recordEpoch(deviceIndex: number, userId: string, resetEpoch: number) {
    this.knownEpochs.set(`${deviceIndex}:${userId}`, resetEpoch);
    for (const entry of this.findEntries(deviceIndex, userId)) entry.resetEpoch ??= resetEpoch;
  }

  getExpectedReviews(userId: string, resetEpoch: number) {
    return this.entries.filter(
      (entry) => entry.ownerId === userId && entry.resetEpoch === resetEpoch,
    );
  }

  private findEntries(deviceIndex: number, ownerId: string) {
    return this.entries.filter(
      (entry) => entry.deviceIndex === deviceIndex && entry.ownerId === ownerId,
    );
  }
}
