import type { Entitlement } from '@/data/account';
import { getResponseData, type ApiClient } from '@/lib/api';
import { reportError } from '@/lib/monitoring';
import type { StoreTransaction } from '@/lib/services';

/** Sends `transaction` to the server, and finishes it only after the server has recorded it. */
export async function deliverTransaction(
  api: ApiClient,
  { signedTransaction, finish }: StoreTransaction,
): Promise<Entitlement> {
  const entitlement = await getResponseData(
    api.POST('/billing/transactions', { body: { signedTransaction } }),
  );
  // The tier is granted either way, and the store offers an unfinished transaction again.
  await finish().catch(reportError);
  return entitlement;
}

export interface DeliveryResult {
  /** The server's last answer. Null when it accepted no transaction. */
  entitlement: Entitlement | null;
  errors: unknown[];
}

/** One refused transaction, such as another account's, does not hold back the others. */
export async function deliverTransactions(
  api: ApiClient,
  transactions: StoreTransaction[],
): Promise<DeliveryResult> {
  const result: DeliveryResult = { entitlement: null, errors: [] };
  for (const transaction of transactions) {
    try {
      result.entitlement = await deliverTransaction(api, transaction);
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}
