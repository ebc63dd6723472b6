/** Keeps the stamp clock on the server's time, across launches. */
import { shiftDirtyStamps } from '@/data/cards/card-table';
import type { StampClock } from '@/data/cards/stamp-clock';
import { readOwnerValue, writeOwnerValue, type SqlExecutor } from '@/lib/database';

const DEVICE_OWNER_ID = 'device';
const OFFSET_NAME = 'server-clock-offset';
const OFFSET_TOLERANCE_MS = 250;
/** The server accepts stamps up to this far ahead of its clock. */
const MAX_STAMP_LEAD_MS = 60_000;

/** `sentAt` and `receivedAt` are the device's times around the request that read `serverTime`. */
export interface ClockSample {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

function readOffset(executor: SqlExecutor): Promise<number | null> {
  return readOwnerValue<number>(executor, DEVICE_OWNER_ID, OFFSET_NAME);
}

/** Returns the device's time at zero of the monotonic clock. Setting the device's clock moves it. */
export function getClockOrigin(clock: StampClock): number {
  return clock.getDeviceTime() - performance.now();
}

export function hasClockChanged(clock: StampClock, previousOrigin: number): boolean {
  return Math.abs(getClockOrigin(clock) - previousOrigin) > OFFSET_TOLERANCE_MS;
}

export async function restoreClockOffset(executor: SqlExecutor, clock: StampClock): Promise<void> {
  clock.setServerOffset((await readOffset(executor)) ?? 0);
}

/** Adopts the offset that `sample` shows. Returns true if unsent cards may have been restamped. */
export async function calibrateClock(
  transaction: SqlExecutor,
  clock: StampClock,
  { serverTime, sentAt, receivedAt }: ClockSample,
): Promise<boolean> {
  const storedOffsetMs = await readOffset(transaction);
  const offsetMs = Math.round(serverTime - (sentAt + receivedAt) / 2);
  const shiftMs = offsetMs - (storedOffsetMs ?? 0);
  const isDifferent = Math.abs(shiftMs) > (receivedAt - sentAt) / 2 + OFFSET_TOLERANCE_MS;
  if (!isDifferent) {
    if (storedOffsetMs === null)
      await writeOwnerValue(transaction, DEVICE_OWNER_ID, OFFSET_NAME, 0);
    return false;
  }
  // Before the first measurement every stamp is off. Later, only a future one is known to be.
  const laterThan = storedOffsetMs === null ? 0 : serverTime + MAX_STAMP_LEAD_MS;
  await shiftDirtyStamps(transaction, { shiftMs, laterThan });
  await writeOwnerValue(transaction, DEVICE_OWNER_ID, OFFSET_NAME, offsetMs);
  clock.setServerOffset(offsetMs);
  return true;
}
