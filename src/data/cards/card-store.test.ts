import { createInMemoryApi } from '@dev/api/in-memory-api';
import { SimulatedDevice } from '@tests/support/simulated-device';

import { createStampClock } from './stamp-clock';

test('adding a removed word restores its schedule', async () => {
  const device = await SimulatedDevice.create({ transport: createInMemoryApi() });
  const { card } = await device.reviewWord('ni3');
  await device.runtime.cards.removeWord('ni3');
  expect(device.visibleCards.size).toBe(0);

  await device.runtime.cards.addWords(['ni3']);

  expect(device.visibleCards.get('ni3')).toMatchObject({ reps: 1, dueAt: card.dueAt });
});

test('adding words counts only those that were not in study', async () => {
  const { cards } = (await SimulatedDevice.create({ transport: createInMemoryApi() })).runtime;
  await cards.addWords(['ni3']);

  expect(await cards.addWords(['ni3', 'hao3', 'hao3'])).toBe(1);
});

test('stamps rise while the device clock goes back', () => {
  const clock = createStampClock(jest.fn().mockReturnValueOnce(5000).mockReturnValue(1000));

  expect([clock.createStamp(), clock.createStamp()]).toEqual([5000, 5001]);
});

test('correcting the offset after the device clock went back issues no future stamp', () => {
  const clock = createStampClock(jest.fn().mockReturnValueOnce(5000).mockReturnValue(1000));
  clock.createStamp();

  clock.setServerOffset(4100);

  expect(clock.createStamp()).toBe(5100);
});
