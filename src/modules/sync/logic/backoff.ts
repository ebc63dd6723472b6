const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Doubles with each failure. `random`, from 0 to 1, spreads out the devices after an outage. */
export function calculateRetryDelay(failureCount: number, random: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + random / 2);
}
