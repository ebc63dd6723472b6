import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Notice,
  ProgressBar,
  ProgressRing,
  Row,
  Sheet,
  Text,
} from '@/components';
import { useFormatters } from '@/lib/i18n';
import { useIsOnline } from '@/lib/services';
import { MINIMUM_TARGET_SIZE } from '@/lib/theme';

import { useAudioDownload } from '../../data/use-audio-download';

interface AudioDownloadButtonProps {
  listId: string;
  wordIds: readonly string[];
}

/** Shows the progress of a list's audio download, and opens the sheet that controls it. */
export function AudioDownloadButton({ listId, wordIds }: AudioDownloadButtonProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const isOnline = useIsOnline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const download = useAudioDownload(listId, wordIds);
  const progress = download.storedCount / download.fileCount;
  const isComplete = progress === 1;

  function openSheet(): void {
    download.refresh();
    setIsSheetVisible(true);
  }

  function renderAction() {
    if (isComplete) {
      return <Notice icon="check" accent="primary" message={t('vocabulary.download.ready')} />;
    }
    if (download.isDownloading) {
      return (
        <Button
          variant="outline"
          label={t('vocabulary.download.cancel')}
          onPress={download.cancel}
          testID="cancel-download"
        />
      );
    }
    return (
      <>
        {!isOnline && (
          <Notice icon="wifi-off" accent="neutral" message={t('common.offlineMessage')} />
        )}
        <Button
          icon="download"
          label={t('vocabulary.download.start')}
          onPress={download.start}
          isDisabled={!isOnline}
          testID="start-download"
        />
      </>
    );
  }

  return (
    <>
      <ProgressRing
        progress={download.isDownloading ? progress : 0}
        size={MINIMUM_TARGET_SIZE}
        trackColor={download.isDownloading ? 'border' : 'transparent'}
      >
        <IconButton
          icon={isComplete ? 'check-circle' : 'download'}
          variant={download.isDownloading ? 'plain' : 'subtle'}
          label={t('vocabulary.download.title')}
          onPress={openSheet}
          testID="open-download"
        />
      </ProgressRing>
      <Sheet
        isVisible={isSheetVisible}
        title={t('vocabulary.download.title')}
        onClose={() => setIsSheetVisible(false)}
        testID="download-sheet"
      >
        <Text color="textSecondary">{t('vocabulary.download.message')}</Text>
        <Row justify="space-between" wraps>
          <Text variant="label" testID="download-progress">
            {t('vocabulary.download.progress', {
              number: download.storedCount,
              total: download.fileCount,
            })}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatPercent(progress)}
          </Text>
        </Row>
        <ProgressBar progress={progress} height={8} />
        {renderAction()}
      </Sheet>
    </>
  );
}
