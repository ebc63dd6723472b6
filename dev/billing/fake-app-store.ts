/** Apple's side of a purchase. The dev server signs its payloads with a generated certificate. */
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

import { getProductId, type Plan } from '@/lib/services/billing';
import type { ApiTransport } from '@/lib/services/types';

import type { FakeOrder, FakeTransaction } from './types';

const APP_CLAIMS = { bundleId: 'app.kailiao', environment: 'Sandbox' };

export interface FakeAppStore {
  signTransaction(transaction: FakeTransaction): Promise<string>;
  /** Posts an App Store notification. A null `renewalPlan` means that renewal is off. */
  sendNotification(transaction: FakeTransaction, renewalPlan: Plan | null): Promise<void>;
}

export function createTransaction(
  order: FakeOrder,
  previousTransaction: FakeTransaction | null,
): FakeTransaction {
  const transactionId = randomUUID();
  const now = dayjs();
  // Each test login gets a subscription of its own, as if it had its own Apple Account.
  const isSameBuyer = previousTransaction?.userId === order.userId;
  return {
    ...order,
    transactionId,
    originalTransactionId: isSameBuyer ? previousTransaction.originalTransactionId : transactionId,
    purchaseDate: now.valueOf(),
    expiresDate: now.add(1, order.period === 'yearly' ? 'year' : 'month').valueOf(),
    isFinished: false,
  };
}

export function createFakeAppStore(transport: ApiTransport): FakeAppStore {
  async function postJson(path: string, body: object): Promise<Response> {
    const request = new Request(transport.baseUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const response = await transport.fetch(request, { signal: new AbortController().signal });
    if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`);
    return response;
  }

  async function signPayload(payload: object): Promise<string> {
    const response = await postJson('/dev/store/signatures', { payload });
    return ((await response.json()) as { signedData: string }).signedData;
  }

  function signTransaction(transaction: FakeTransaction): Promise<string> {
    const { tier, period, userId, isFinished, ...claims } = transaction;
    const productId = getProductId({ tier, period });
    return signPayload({ ...APP_CLAIMS, ...claims, productId, appAccountToken: userId });
  }

  return {
    signTransaction,
    async sendNotification(transaction, renewalPlan) {
      const data = {
        ...APP_CLAIMS,
        signedTransactionInfo: await signTransaction(transaction),
        signedRenewalInfo: await signPayload({
          environment: APP_CLAIMS.environment,
          autoRenewStatus: renewalPlan ? 1 : 0,
          autoRenewProductId: getProductId(renewalPlan ?? transaction),
        }),
      };
      const signedPayload = await signPayload({ notificationUUID: randomUUID(), data });
      await postJson('/billing/app-store-notifications', { signedPayload });
    },
  };
}
