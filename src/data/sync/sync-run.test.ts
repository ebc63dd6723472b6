import { createErrorResponse, createInMemoryApi } from '@dev/api/in-memory-api';
import { SAMPLE_TOKENS } from '@dev/api/routes/account';
import { SimulatedDevice } from '@tests/support/simulated-device';

const STATE_ROUTE = 'GET /sync/state';
const UPLOAD_ROUTES = ['PUT /sync/cards', 'POST /sync/logs'];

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
    'PUT /sync/cards': createReceipt,
    'POST /sync/logs': createReceipt,
  });
  device = await SimulatedDevice.create({ transport: api });
  await device.signIn(SAMPLE_TOKENS);
  await device.synchronize();
  await device.reviewWord('ni3');
});

test('a sync after a complete sync only uploads', async () => {
  expect(await recordSyncRoutes()).toEqual(UPLOAD_ROUTES);
});

test('a sync with nothing to upload reads the state', async () => {
  await device.synchronize();

  expect(await recordSyncRoutes()).toEqual([STATE_ROUTE]);
});

test('a receipt that shows another device’s write starts a pull', async () => {
  revision += 1;

  const routes = await recordSyncRoutes();

  expect(routes.slice(0, 4)).toEqual([...UPLOAD_ROUTES, STATE_ROUTE, 'GET /sync/cards']);
});

async function signInAgain() {
  await device.signOut();
  await device.signIn(SAMPLE_TOKENS);
}

async function failSync() {
  api.setHandlers({ 'PUT /sync/cards': () => createErrorResponse(500, { code: 'server_error' }) });
  await expect(device.synchronize()).rejects.toThrow('server_error');
  api.setHandlers({ 'PUT /sync/cards': createReceipt });
}

test.each([
  ['a clock change', () => (device.clockSkewMs = 3_600_000)],
  ['a launch', () => device.launch()],
  ['a sign-in', signInAgain],
  ['a failed sync', failSync],
])('after %s, the state is read before any upload', async (_name, triggerEvent) => {
  await triggerEvent();

  expect(await recordSyncRoutes()).toEqual([STATE_ROUTE, ...UPLOAD_ROUTES]);
});
