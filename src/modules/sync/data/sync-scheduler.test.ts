import { createErrorResponse } from '@dev/api/in-memory-api';
import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { syncHandlers } from '@dev/api/routes/sync';
import { SimulatedDevice } from '@tests/support/simulated-device';
import { createTestServices } from '@tests/support/test-services';

import { startSyncScheduler } from './sync-scheduler';
import { calculateRetryDelay } from '../logic/backoff';

let services;
let device: SimulatedDevice;
let stopScheduler: () => void;

async function countSyncsAfter(milliseconds: number) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  const requests = services.transport.requests.splice(0);
  return requests.filter(({ route }) => route === 'GET /sync/state').length;
}

function failRequests() {
  services.transport.setHandlers({
    'GET /sync/state': () => createErrorResponse(503, { code: 'service_unavailable' }),
  });
}

beforeEach(async () => {
  services = createTestServices();
  device = await SimulatedDevice.create({ transport: services.transport });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  stopScheduler = startSyncScheduler({
    ...services,
    runtime: device.runtime,
    reportError: jest.fn(),
  });
  await device.signIn(SAMPLE_TOKENS);
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('signing in syncs once', async () => {
  expect(await countSyncsAfter(60_000)).toBe(1);
});

describe('after the first sync', () => {
  beforeEach(() => countSyncsAfter(60_000));

  test('a burst of edits syncs once', async () => {
    await device.runtime.cards.addWords(['ni3']);
    await device.runtime.cards.addWords(['hao3']);

    expect(await countSyncsAfter(60_000)).toBe(1);
  });

  test('a paused sync runs when the pause ends', async () => {
    const resume = device.runtime.sync.pause();
    await device.reviewWord('ni3');
    expect(await countSyncsAfter(60_000)).toBe(0);

    resume();

    expect(await countSyncsAfter(100)).toBe(1);
  });

  test('reconnecting syncs', async () => {
    services.connectivity.setIsOnline(false);

    services.connectivity.setIsOnline(true);

    expect(await countSyncsAfter(100)).toBe(1);
  });

  test('requests during a sync become one more sync', async () => {
    for (let count = 0; count < 5; count += 1) device.runtime.sync.requestSync();

    expect(await countSyncsAfter(100)).toBe(2);
  });

  test('failures are retried after 2, 4 and 8 seconds, until one succeeds', async () => {
    failRequests();
    device.runtime.sync.requestSync();
    expect(await countSyncsAfter(13_000)).toBe(3);

    services.transport.setHandlers(syncHandlers);

    expect(await countSyncsAfter(600_000)).toBe(1);
  });
});

test('the retry delay stops growing at five minutes', () => {
  expect([calculateRetryDelay(5000, 0), calculateRetryDelay(5000, 1)]).toEqual([150_000, 300_000]);
});
