import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, ListRow } from '@/components';
import { useAccountRefresh } from '@/data/account';
import { useRuntime } from '@/data/runtime-context';
import { useFormatters } from '@/lib/i18n';
import { useIsOnline } from '@/lib/services';
import { MINIMUM_TARGET_SIZE, useColors } from '@/lib/theme';

import { useSyncSummary } from '../data/use-sync-summary';

const APPEARANCE_BY_STATUS = {
  offline: { icon: 'cloud-off', accent: 'neutral' },
  syncing: { icon: 'cloud', accent: 'info' },
  failed: { icon: 'alert-triangle', accent: 'warning' },
  waiting: { icon: 'upload-cloud', accent: 'info' },
  synced: { icon: 'check-circle', accent: 'primary' },
} as const;

/** The account's last sync and unsent changes, with a button to sync now. */
export function SyncRow() {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDateTime } = useFormatters();
  const { sync } = useRuntime();
  const { isSyncing, error } = useStore(sync.store);
  const isOnline = useIsOnline();
  const refreshAccount = useAccountRefresh();
  const { syncedAt, pendingCount = 0 } = useSyncSummary() ?? {};

  function getStatus(): keyof typeof APPEARANCE_BY_STATUS {
    if (!isOnline) return 'offline';
    if (isSyncing) return 'syncing';
    if (error) return 'failed';
    return pendingCount > 0 || !syncedAt ? 'waiting' : 'synced';
  }

  function syncNow(): void {
    sync.requestSync();
    // The spoken level, minutes and talks are server queries, which the sync engine does not fetch.
    void refreshAccount();
  }

  const status = getStatus();
  const details = [
    syncedAt ? t('sync.lastSync', { time: formatDateTime(syncedAt) }) : t('sync.neverSynced'),
    ...(pendingCount > 0 ? [t('sync.pending', { count: pendingCount })] : []),
  ];

  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[status]}
      label={t(`sync.status.${status}`)}
      description={details.join('\n')}
      testID="sync-status"
      control={
        isSyncing ? (
          <ActivityIndicator color={colors.info} aria-hidden style={styles.indicator} />
        ) : (
          isOnline && (
            <IconButton
              icon="refresh-cw"
              variant="muted"
              label={t('sync.syncNow')}
              onPress={syncNow}
              testID="sync-now"
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { width: MINIMUM_TARGET_SIZE } });
