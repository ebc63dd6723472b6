import { focusManager } from '@tanstack/react-query';

import { ChoiceRow, ListRow, RowGroup } from '@/components';
import { showToast } from '@/lib/toast';

import type { FakeAppStore } from '../billing/fake-app-store';
import { completeOrder, isActiveTransaction } from '../billing/fake-billing';
import type { FakeTransaction } from '../billing/types';
import { updateDevSettings, useDevSettings } from '../settings';

const STORE_BEHAVIORS = [
  { behavior: 'succeed', label: 'Succeeds' },
  { behavior: 'cancel', label: 'Is cancelled' },
  { behavior: 'fail', label: 'Fails' },
  { behavior: 'pending', label: 'Waits for approval' },
  { behavior: 'unavailable', label: 'Finds the store unavailable' },
  { behavior: 'unsupported', label: 'Finds no store on this device' },
] as const;

export function StoreControls({ appStore }: { appStore: FakeAppStore }) {
  const { storeBehavior, storeTransaction, pendingOrder } = useDevSettings();
  const subscription =
    storeTransaction && isActiveTransaction(storeTransaction) && storeTransaction;

  /** Turns renewal off, and then acts like a return from the App Store, which refreshes the app. */
  function notifyServer(transaction: FakeTransaction): void {
    updateDevSettings({ storeTransaction: transaction });
    appStore.sendNotification(transaction, null).then(
      () => focusManager.onFocus(),
      (error: Error) => showToast(error.message, 'error'),
    );
  }

  return (
    <>
      <RowGroup title="A purchase" role="radiogroup">
        {STORE_BEHAVIORS.map(({ behavior, label }) => (
          <ChoiceRow
            key={behavior}
            label={label}
            isSelected={storeBehavior === behavior}
            onPress={() => updateDevSettings({ storeBehavior: behavior })}
          />
        ))}
      </RowGroup>
      {(pendingOrder ?? subscription) && (
        <RowGroup title="App Store">
          {pendingOrder && (
            <ListRow
              label="Approve the pending purchase"
              onPress={() => completeOrder(pendingOrder)}
            />
          )}
          {subscription && (
            <ListRow label="Turn off renewal" onPress={() => notifyServer(subscription)} />
          )}
          {subscription && (
            <ListRow
              label="Refund the subscription"
              onPress={() => notifyServer({ ...subscription, revocationDate: Date.now() })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
