/** The app's sync code against the real server, with no browser. */
import { expect, test } from '@playwright/test';
import { SimulatedDevice } from '@tests/support/simulated-device';

import { GUEST_OWNER_ID } from '@/data/cards/types';

import { FaultyNetwork } from './faulty-network';
import { Simulation } from './simulation';
import { SERVER_URL } from '../../browser/environment';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
/** Set `SYNC_SEEDS=4,5,6` to run others. */
const SEEDS = process.env.SYNC_SEEDS?.split(',').map(Number) ?? [1, 2];

async function createAccount() {
  const headers = { 'Content-Type': 'application/json' };
  return (await fetch(`${SERVER_URL}/dev/users`, { method: 'POST', headers, body: '{}' })).json();
}

async function createDevice({ account = null, clockSkewMs = 0 } = {}) {
  const network = new FaultyNetwork();
  const device = await SimulatedDevice.create({
    clockSkewMs,
    transport: { baseUrl: SERVER_URL, fetch: (request) => network.send(request) },
  });
  if (account) await device.signIn(account);
  return device;
}

async function synchronizeInOrder(...devices: SimulatedDevice[]) {
  for (const device of devices) await device.synchronize();
}

for (const seed of SEEDS) {
  test(`three devices converge over a faulty network, seed ${seed}`, async () => {
    const accounts = [await createAccount(), await createAccount()];
    const simulation = new Simulation(seed, accounts);
    await simulation.start();

    await simulation.runSteps(100);
    await simulation.switchAccount(0, accounts[0]);
    await simulation.devices[0].runtime.sync.resetProgress();
    await simulation.runSteps(140);
    await simulation.settle();

    for (const [account, resetEpoch] of [
      [accounts[0], 1],
      [accounts[1], 0],
    ]) {
      const newDevice = await createDevice({ account });
      await newDevice.synchronize();
      const serverCards = await newDevice.readCards();
      const reviews = simulation.ledger.getExpectedReviews(account.userId, resetEpoch);
      for (const device of [newDevice, ...simulation.devices]) {
        expect(await device.readLogIds(account.userId)).toEqual(
          reviews.map(({ logId }) => logId).sort(),
        );
        expect(await device.readCards(account.userId)).toEqual(serverCards);
        expect(await device.readCards(GUEST_OWNER_ID)).toEqual([]);
        expect(device.reportedErrors).toEqual([]);
      }
      expect(serverCards.map(({ wordId }) => wordId)).toEqual(
        expect.arrayContaining(reviews.map(({ wordId }) => wordId)),
      );
    }
    expect(simulation.ledger.getExpectedReviews(accounts[0].userId, 1).length).toBeGreaterThan(10);
    expect(simulation.network.appliedFaults.size).toBe(5);
  });
}

for (const hasSyncedBefore of [true, false]) {
  const timing = hasSyncedBefore ? 'changed after a sync' : 'never measured';
  test(`a later review wins over a clock that is a day fast and was ${timing}`, async () => {
    const account = await createAccount();
    const [fastDevice, device] = [await createDevice({ account }), await createDevice({ account })];
    if (hasSyncedBefore) await fastDevice.synchronize();
    // The first review is dated a minute earlier, which exceeds the error of any measured offset.
    fastDevice.clockSkewMs = DAY_MS - MINUTE_MS;
    await fastDevice.reviewWord('ni3', 1);
    fastDevice.clockSkewMs = DAY_MS;
    const { card } = await device.reviewWord('ni3', 4);

    await synchronizeInOrder(device, fastDevice, device);

    expect(fastDevice.visibleCards.get('ni3')?.dueAt).toBe(card.dueAt);
    expect(device.visibleCards.get('ni3')?.dueAt).toBe(card.dueAt);
  });
}

test('a review on one device and a new word on another, both offline, are both kept', async () => {
  const account = await createAccount();
  const [first, second] = [await createDevice({ account }), await createDevice({ account })];
  await first.reviewWord('ni3');
  await second.runtime.cards.addWords(['ni3', 'hao3']);

  await synchronizeInOrder(second, first, second);

  for (const { visibleCards } of [first, second]) {
    expect([visibleCards.get('ni3')?.reps, visibleCards.get('hao3')?.reps]).toEqual([1, 0]);
  }
});

test('signing in keeps the card with more reps and the logs of both sides', async () => {
  const account = await createAccount();
  const [device, guest] = [await createDevice({ account }), await createDevice()];
  for (const wordId of ['ni3', 'ni3', 'hao3']) await device.reviewWord(wordId);
  await device.synchronize();
  for (const wordId of ['ni3', 'hao3', 'hao3']) await guest.reviewWord(wordId);

  await guest.signIn(account);
  await synchronizeInOrder(guest, device);

  expect((await device.readCards()).map((card) => card.reps)).toEqual([2, 2]);
  expect(await device.readLogIds()).toHaveLength(6);
  expect(await guest.readCards()).toEqual(await device.readCards());
});

test('more cards than one batch holds reach another device', async () => {
  const account = await createAccount();
  const [first, second] = [await createDevice({ account }), await createDevice({ account })];
  await first.runtime.cards.addWords(Array.from({ length: 2001 }, (_, index) => `word${index}`));

  await synchronizeInOrder(first, second);

  expect(second.visibleCards.size).toBe(2001);
});
