import { SimulatedDevice } from '@tests/support/simulated-device';
import fc from 'fast-check';

import { GUEST_OWNER_ID } from '@/data/cards/types';
import { isNetworkError } from '@/lib/api/errors';

import { FaultyNetwork, type Fault } from './faulty-network';
import { ReviewLedger } from './review-ledger';
import { SERVER_URL } from '../../browser/environment';

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 24 * HOUR_MS, -3 * HOUR_MS];
const WORD_IDS = Array.from({ length: 12 }, (_, index) => `word${index}`);
const FAULTS: Fault[] = [
  ...Array<Fault>(16).fill('none'),
  'lostRequest',
  'lostResponse',
  'duplicated',
  'delayed',
];

function ignoreNetworkError(error: unknown) {
  if (!isNetworkError(error)) throw error;
}

/** Three devices that act at random, from a seed, on two accounts of the real server. */
export class Simulation {
  readonly network = new FaultyNetwork();
  readonly ledger = new ReviewLedger();
  devices: SimulatedDevice[] = [];
  private readonly randomNumbers: number[];
  private isRunning = false;

  constructor(
    seed: number,
    readonly accounts,
  ) {
    this.randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  }

  async start() {
    this.devices = await Promise.all(
      CLOCK_SKEWS_MS.map((clockSkewMs, index) =>
        SimulatedDevice.create({
          clockSkewMs,
          transport: { baseUrl: SERVER_URL, fetch: (request) => this.send(index, request) },
        }),
      ),
    );
  }

  async runSteps(stepCount: number) {
    this.isRunning = true;
    this.network.chooseFault = () => this.choose(FAULTS);
    for (let step = 0; step < stepCount; step += 1) await this.runStep(this.chooseIndex(3));
    this.network.chooseFault = () => 'none';
    this.isRunning = false;
  }

  async switchAccount(deviceIndex: number, account) {
    await this.devices[deviceIndex].signOut();
    if (!account) return;
    await this.devices[deviceIndex].signIn(account);
    this.ledger.recordSignIn(deviceIndex, account.userId);
  }

  /** Delivers what is still in the network, and lets every device sync every account. */
  async settle() {
    while (this.network.delayedCount > 0) await this.deliverDelayedRequest();
    for (const account of [...this.accounts, ...this.accounts]) {
      for (const [index, device] of this.devices.entries()) {
        await this.switchAccount(index, account);
        await device.synchronize();
      }
    }
  }

  private runStep(deviceIndex: number) {
    const device = this.devices[deviceIndex];
    const [mainAccount, otherAccount] = this.accounts;
    const weightedActions: [number, () => unknown][] = [
      [10, () => this.editCard(deviceIndex)],
      [6, () => device.synchronize().catch(ignoreNetworkError)],
      [2, () => this.deliverDelayedRequest()],
      [1, () => device.launch()],
      [1, () => (device.clockSkewMs = this.choose(CLOCK_SKEWS_MS))],
      [2, () => this.switchAccount(deviceIndex, mainAccount)],
      [1, () => this.switchAccount(deviceIndex, this.choose([otherAccount, null]))],
    ];
    return this.choose(weightedActions.flatMap(([weight, action]) => Array(weight).fill(action)))();
  }

  private async editCard(deviceIndex: number) {
    const device = this.devices[deviceIndex];
    const wordId = this.choose(WORD_IDS);
    const edit = this.choose(['review', 'review', 'review', 'add', 'remove']);
    if (edit === 'add') await device.runtime.cards.addWords([wordId]);
    if (edit === 'remove') await device.runtime.cards.removeWord(wordId);
    if (edit === 'review') {
      const review = await device.reviewWord(wordId, this.choose([1, 2, 3, 4] as const));
      this.ledger.recordReview(deviceIndex, review);
    }
  }

  private async send(deviceIndex: number, request: Request) {
    const response = await this.network.send(request);
    // The learner edits a card while the response is on its way.
    if (this.isRunning && this.chooseIndex(8) === 0) await this.editCard(deviceIndex);
    const { ownerId } = this.devices[deviceIndex];
    if (/\/sync\/(state|reset)$/.test(request.url) && ownerId !== GUEST_OWNER_ID) {
      this.ledger.recordEpoch(deviceIndex, ownerId, (await response.clone().json()).resetEpoch);
    }
    return response;
  }

  private deliverDelayedRequest() {
    return this.network.deliverDelayedRequest(this.chooseIndex(this.network.delayedCount || 1));
  }

  private chooseIndex(count: number): number {
    return this.randomNumbers.pop()! % count;
  }

  private choose<Item>(items: readonly Item[]): Item {
    return items[this.chooseIndex(items.length)];
  }
}
