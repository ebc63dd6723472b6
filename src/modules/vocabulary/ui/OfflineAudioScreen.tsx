import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  ErrorView,
  Hero,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  StateView,
  Text,
} from '@/components';

import { useAudioCacheUsage, useClearAudioCache } from '../data/use-audio-download';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up to one decimal, so that a few files do not show as 0 MB. */
function convertToMegabytes(sizeInBytes: number): number {
  return Math.ceil((sizeInBytes / BYTES_PER_MEGABYTE) * 10) / 10;
}

function openLists(): void {
  router.dismissTo('/lists');
}

function CacheUsage({ fileCount, sizeInBytes }: { fileCount: number; sizeInBytes: number }) {
  const { t } = useTranslation();
  const clearCache = useClearAudioCache();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClear(): void {
    setIsConfirming(false);
    clearCache.mutate();
  }

  return (
    <>
      <Hero watermark="听" watermarkSize={160}>
        <Text variant="overline" color="onFill">
          {t('vocabulary.offlineAudio.onDevice')}
        </Text>
        <Text variant="display" color="onFill" testID="audio-size">
          {t('vocabulary.offlineAudio.size', { megabytes: convertToMegabytes(sizeInBytes) })}
        </Text>
        <Text color="onFill">{t('vocabulary.offlineAudio.fileCount', { count: fileCount })}</Text>
      </Hero>
      <Text variant="secondary" color="textSecondary">
        {t('vocabulary.offlineAudio.message')}
      </Text>
      <RowGroup>
        <ListRow
          icon="download"
          label={t('vocabulary.offlineAudio.openLists')}
          onPress={openLists}
        />
        <ListRow
          icon="trash-2"
          accent="danger"
          label={t('vocabulary.offlineAudio.clear')}
          onPress={() => setIsConfirming(true)}
          testID="clear-audio"
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('vocabulary.offlineAudio.confirmTitle')}
        message={t('vocabulary.offlineAudio.confirmMessage')}
        confirmButton={{
          label: t('vocabulary.offlineAudio.clear'),
          variant: 'danger',
          onPress: confirmClear,
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function OfflineAudioScreen() {
  const { t } = useTranslation();
  const { data: usage, error, refetch } = useAudioCacheUsage();

  function renderContent() {
    if (error) return <ErrorView error={error} onRetry={() => void refetch()} />;
    if (!usage) return <Skeleton heights={[150, 120]} />;
    if (usage.fileCount > 0) return <CacheUsage {...usage} />;
    return (
      <StateView
        icon="download"
        title={t('vocabulary.offlineAudio.emptyTitle')}
        message={t('vocabulary.offlineAudio.message')}
        action={{ label: t('vocabulary.offlineAudio.openLists'), onPress: openLists }}
        testID="no-offline-audio"
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('vocabulary.download.title')} />}
      testID="offline-audio-screen"
    >
      {renderContent()}
    </Screen>
  );
}
