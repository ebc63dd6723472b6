/** Issues the `updatedAt` stamps that decide sync conflicts. */
export interface StampClock {
  getDeviceTime(): number;
  /** Returns the server's time as last measured, and never the same or an earlier value twice. */
  createStamp(): number;
  /** Sets the server's time minus this device's, in milliseconds. Stamps restart from there. */
  setServerOffset(offsetMs: number): void;
}

export function createStampClock(getDeviceTime: () => number = Date.now): StampClock {
  let serverOffsetMs = 0;
  let lastStamp = 0;
  return {
    getDeviceTime,
    createStamp() {
      lastStamp = Math.max(getDeviceTime() + serverOffsetMs, lastStamp + 1);
      return lastStamp;
    },
    setServerOffset(offsetMs) {
      lastStamp = Math.min(lastStamp, getDeviceTime() + offsetMs);
      serverOffsetMs = offsetMs;
    },
  };
}
