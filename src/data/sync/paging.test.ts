import { createErrorResponse, createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { SimulatedDevice } from '@tests/support/simulated-device';

import { createCard } from '@/data/cards/types';

const REVISION = 9;

let api;
let device: SimulatedDevice;

beforeEach(async () => {
  api = createInMemoryApi();
  api.setHandlers({
    'GET /sync/state': () => ({ resetEpoch: 0, revision: REVISION, serverTime: Date.now() }),
  });
  device = await SimulatedDevice.create({ transport: api });
  await device.signIn(SAMPLE_TOKENS);
});

function buildPage(cursor: number, wordId: string) {
  const cards = [createCard(wordId, SAMPLE_TOKENS.userId, 0)];
  return { cards, cursor, hasMore: cursor < REVISION };
}

test('a pull resumes after the stored page when the next page fails', async () => {
  const respond = jest
    .fn()
    .mockReturnValueOnce(buildPage(4, 'ni3'))
    .mockReturnValueOnce(createErrorResponse(500, { code: 'server_error' }))
    .mockReturnValueOnce(buildPage(REVISION, 'hao3'));
  api.setHandlers({ 'GET /sync/cards': respond });
  await expect(device.synchronize()).rejects.toThrow('server_error');

  await device.synchronize();

  const pulls = api.requests.filter(({ route }) => route === 'GET /sync/cards');
  expect(pulls.map(({ url }) => url.searchParams.get('cursor'))).toEqual(['0', '4', '4']);
  expect([...device.visibleCards.keys()]).toEqual(['ni3', 'hao3']);
});

test('a pull keeps a card that was edited while its page loaded', async () => {
  api.setHandlers({
    'GET /sync/cards': async () => {
      await device.reviewWord('ni3');
      return buildPage(REVISION, 'ni3');
    },
  });

  await device.synchronize();

  expect(await device.readCards()).toMatchObject([{ reps: 1, isDirty: true }]);
});
