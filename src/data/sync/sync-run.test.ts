import { createErrorResponse, createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { SimulatedDevice } from '@tests/support/simulated-device';

const STATE_ROUTE = 'GET /sync/state';
const UPLOAD_ROUTE = 'PUT /sync/cards';

let api;
let device: SimulatedDevice;
let revision: number;

function createReceipt() {
  revision += 1;
  return { cards: [], rejections: [], previousRevision: revision - 1, revision };
}

/** Syncs, and returns the routes of its requests. */
async function recordSyncRoutes() {
  const previousCount = api.requests.length;
  await device.synchronize();
  return api.requests.slice(previousCount).map(({ route }) => route);
}

beforeEach(async () => {
  revision = 0;
  api = createInMemoryApi();
  api.setHandlers({
    [STATE_ROUTE]: () => ({ resetEpoch: 0, revision, serverTime: Date.now() }),
    [UPLOAD_ROUTE]: createReceipt,
    'POST /sync/logs': createReceipt,
  });
  device = await SimulatedDevice.create({ transport: api });
  await device.signIn(SAMPLE_TOKENS);
  await device.synchronize();
  await device.reviewWord('ni3');
});

test('a sync after a complete sync only uploads', async () => {
  expect(await recordSyncRoutes()).toEqual([UPLOAD_ROUTE]);
});

test('the first 500 logs go with the cards, and the rest follow', async () => {
  for (let index = 0; index < 500; index += 1) await device.reviewWord('ni3', 1);

  await device.synchronize();

  const logBatches = api.requests.slice(-2).map(({ body }) => body.logs);
  expect(logBatches.map((logs) => logs.length)).toEqual([500, 1]);
  expect(
    logBatches
      .flat()
      .map((log) => log.id)
      .sort(),
  ).toEqual(await device.readLogIds());
});

test('a sync with nothing to upload reads the state', async () => {
  await device.synchronize();

  expect(await recordSyncRoutes()).toEqual([STATE_ROUTE]);
});

test('a receipt that shows another device’s write starts a pull', async () => {
  revision += 1;

  const routes = await recordSyncRoutes();

  expect(routes.slice(0, 3)).toEqual([UPLOAD_ROUTE, STATE_ROUTE, 'GET /sync/cards']);
});

async function signInAgain() {
  await device.signOut();
  await device.signIn(SAMPLE_TOKENS);
}

async function failSync() {
  api.setHandlers({ [UPLOAD_ROUTE]: () => createErrorResponse(500, { code: 'server_error' }) });
  await expect(device.synchronize()).rejects.toThrow('server_error');
  api.setHandlers({ [UPLOAD_ROUTE]: createReceipt });
}

test.each([
  ['a clock change', () => (device.clockSkewMs = 3_600_000)],
  ['a launch', () => device.launch()],
  ['a sign-in', signInAgain],
  ['a failed sync', failSync],
])('after %s, the state is read before any upload', async (_name, triggerEvent) => {
  await triggerEvent();

  expect(await recordSyncRoutes()).toEqual([STATE_ROUTE, UPLOAD_ROUTE]);
});
