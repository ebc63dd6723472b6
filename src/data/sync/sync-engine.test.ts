import { createErrorResponse, createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { SimulatedDevice } from '@tests/support/simulated-device';

import { GUEST_OWNER_ID } from '@/data/cards/types';
import { readOwnerValue, writeOwnerValue } from '@/lib/database';

import { readSyncSummary } from './sync-run';

const USER_ID = SAMPLE_TOKENS.userId;
const OTHER_TOKENS = { ...SAMPLE_TOKENS, userId: '00000000-0000-4000-8000-000000000002' };
const DAY_MS = 86_400_000;

let api;
let device: SimulatedDevice;

beforeEach(async () => {
  api = createInMemoryApi();
  device = await SimulatedDevice.create({ transport: api });
});

function getUploadedCards() {
  const uploads = api.requests.filter(({ route }) => route === 'PUT /sync/cards');
  return uploads.flatMap(({ body }) => body.cards);
}

async function countPending() {
  return (await readSyncSummary(device.runtime.database, USER_ID)).pendingCount;
}

function setResetEpoch(resetEpoch: number) {
  api.setHandlers({
    'GET /sync/state': () => ({ resetEpoch, revision: 0, serverTime: Date.now() }),
  });
}

/** Runs `action` while the first upload is in flight, which then gets `cards` back. */
function interruptUpload(action, cards = []) {
  const respond = jest.fn(() => ({ cards: [], rejections: [] }));
  respond.mockImplementationOnce(async () => {
    await action();
    return { cards, rejections: [] };
  });
  api.setHandlers({ 'PUT /sync/cards': respond });
}

describe('a guest', () => {
  beforeEach(() => device.reviewWord('ni3'));

  test('sends nothing', async () => {
    await device.synchronize();

    expect(api.requests).toEqual([]);
  });

  test('keeps seeing cards and logs after signing in, before any sync', async () => {
    await device.signIn(SAMPLE_TOKENS);

    expect(device.visibleCards.get('ni3')).toMatchObject({ reps: 1, userId: USER_ID });
    expect(await device.readLogIds(USER_ID)).toHaveLength(1);
  });

  test('moves to the account at the next launch if the app was killed at sign-in', async () => {
    device.storedTokens = JSON.stringify({ ...SAMPLE_TOKENS, expiresAt: Date.now() + DAY_MS });

    await device.launch();

    expect(await device.readCards(USER_ID)).toHaveLength(1);
    expect(await device.readCards(GUEST_OWNER_ID)).toEqual([]);
  });

  test('reaches no second account, even if the first never synced', async () => {
    await device.signIn(SAMPLE_TOKENS);
    await device.signOut();

    await device.signIn(OTHER_TOKENS);
    await device.synchronize();

    expect(getUploadedCards()).toEqual([]);
    expect(await countPending()).toBe(2);
  });

  test('is merged once, also when reviewed again before the first sync', async () => {
    await device.signIn(SAMPLE_TOKENS);
    await device.reviewWord('ni3');
    await device.synchronize();
    await device.reviewWord('ni3');

    await device.synchronize();

    expect(getUploadedCards()).toMatchObject([
      { reps: 2, mergeId: expect.any(Number) },
      { reps: 3, mergeId: null },
    ]);
  });

  test('keeps a removal made while the merge restamps the card', async () => {
    await device.signIn(SAMPLE_TOKENS);
    const restamped = { ...device.visibleCards.get('ni3'), updatedAt: Date.now() + 5000 };
    interruptUpload(() => device.runtime.cards.removeWord('ni3'), [restamped]);

    await device.synchronize();

    expect(getUploadedCards()[1]).toMatchObject({
      isRemoved: true,
      updatedAt: restamped.updatedAt + 1,
    });
  });

  test('resets progress without the server', async () => {
    await device.runtime.sync.resetProgress();

    expect([device.visibleCards.size, await device.readLogIds(), api.requests]).toEqual([
      0,
      [],
      [],
    ]);
  });
});

describe('an account', () => {
  beforeEach(async () => {
    setResetEpoch(0);
    await device.signIn(SAMPLE_TOKENS);
    await device.synchronize();
    await device.reviewWord('ni3');
  });

  test('uploads again a card that was edited during its upload', async () => {
    interruptUpload(() => device.reviewWord('ni3'));

    await device.synchronize();

    expect(getUploadedCards().map((card) => card.reps)).toEqual([1, 2]);
  });

  test('adopts the card that the server stored instead', async () => {
    interruptUpload(() => undefined, [{ ...device.visibleCards.get('ni3'), reps: 9 }]);

    await device.synchronize();

    expect(device.visibleCards.get('ni3')).toMatchObject({ reps: 9, isDirty: false });
  });

  test('reports a rejected row, keeps it, and empties the queue', async () => {
    const rejections = [{ index: 0, fieldErrors: { reps: ['invalid'] } }];
    api.setHandlers({ 'PUT /sync/cards': () => ({ cards: [], rejections }) });

    await device.synchronize();

    expect(device.reportedErrors).toHaveLength(1);
    expect([device.visibleCards.size, await countPending()]).toEqual([1, 0]);
  });

  test.each([
    ['its own uploads', 0, []],
    ['a row that another device wrote between its uploads', 1, ['?cursor=1&resetEpoch=0']],
  ])('after %s, pulls only what it lacks', async (_name, otherRowCount, expectedQueries) => {
    const revision = 2 + otherRowCount;
    const respond = jest
      .fn(async () => ({ cards: [], rejections: [], previousRevision: revision - 1, revision }))
      .mockImplementationOnce(async () => {
        await device.reviewWord('hao3');
        return { cards: [], rejections: [], previousRevision: 0, revision: 1 };
      });
    api.setHandlers({ 'PUT /sync/cards': respond });
    await device.synchronize();
    api.setHandlers({
      'GET /sync/state': () => ({ resetEpoch: 0, revision, serverTime: Date.now() }),
    });

    await device.synchronize();

    const pulls = api.requests.filter(({ route }) => route === 'GET /sync/logs');
    expect(pulls.map(({ url }) => url.search)).toEqual(expectedQueries);
  });

  test('keeps its queue when the server fails', async () => {
    api.setHandlers({
      'PUT /sync/cards': () => createErrorResponse(500, { code: 'server_error' }),
    });

    await expect(device.synchronize()).rejects.toThrow('server_error');

    expect(await countPending()).toBe(2);
  });

  test('sends no review made after a pause begins mid-run', async () => {
    interruptUpload(() => {
      device.runtime.sync.pause();
      return device.reviewWord('hao3');
    });

    await device.synchronize();
    await device.synchronize();

    expect(api.requests.at(-1).route).toBe('PUT /sync/cards');
    expect(getUploadedCards().map((card) => card.wordId)).toEqual(['ni3']);
    expect(await countPending()).toBe(4);
  });

  test('keeps the clock offset across launches', async () => {
    device.clockSkewMs = DAY_MS;
    await device.synchronize();

    await device.launch();

    expect(Math.abs(device.runtime.cards.clock.createStamp() - Date.now())).toBeLessThan(60_000);
  });

  test('keeps an unsent card that has more reps than the guest’s', async () => {
    await device.reviewWord('ni3');
    await device.signOut();
    await device.reviewWord('ni3');

    await device.signIn(SAMPLE_TOKENS);

    expect(device.visibleCards.get('ni3')?.reps).toBe(2);
  });

  test('drops its rows after a reset on another device, but not the guest’s', async () => {
    await device.signOut();
    const { logId } = await device.reviewWord('hao3');
    await device.signIn(SAMPLE_TOKENS);
    setResetEpoch(1);

    await device.synchronize();

    expect([...device.visibleCards.keys()]).toEqual(['hao3']);
    expect(await device.readLogIds()).toEqual([logId]);
  });

  test('follows a reset that happens mid-run', async () => {
    api.setHandlers({
      'PUT /sync/cards': () => {
        setResetEpoch(1);
        return createErrorResponse(409, { code: 'progress_reset' });
      },
    });

    await device.synchronize();

    expect(device.visibleCards.size).toBe(0);
  });

  test('is cleared from every table when it is deleted', async () => {
    const { database, sync } = device.runtime;
    await writeOwnerValue(database, USER_ID, 'profile', { email: 'learner@example.com' });

    await sync.deleteAccount();

    expect(await readOwnerValue(database, USER_ID, 'profile')).toBeNull();
    expect([await device.readCards(USER_ID), await device.readLogIds(USER_ID)]).toEqual([[], []]);
    expect(device.storedTokens).toBeNull();
  });

  describe('whose deletion got no answer', () => {
    beforeEach(async () => {
      api.setHandlers({ 'DELETE /account': () => Promise.reject(new TypeError('lost')) });
      await expect(device.runtime.sync.deleteAccount()).rejects.toThrow('network_error');
    });

    test('is cleared once the server rejects its session', async () => {
      api.setHandlers({
        'GET /sync/state': () => createErrorResponse(401, { code: 'not_authenticated' }),
        'POST /auth/refresh': () => createErrorResponse(401, { code: 'session_expired' }),
      });

      await device.synchronize();

      expect(await device.readCards(USER_ID)).toEqual([]);
    });

    test('is kept if it turns out to exist', async () => {
      await device.synchronize();

      await device.signOut();

      expect(await device.readCards(USER_ID)).toHaveLength(1);
    });
  });
});
