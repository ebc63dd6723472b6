import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { useTalkDeletion } from '../../data/queries';

export function DeleteTalkButton({ talkId }: { talkId: string }) {
  const { t } = useTranslation();
  const deletion = useTalkDeletion(talkId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleDeleted(): void {
    setIsSheetVisible(false);
    showToast(t('recap.deletion.done'));
    closeScreen();
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        icon="trash-2"
        label={t('recap.deletion.action')}
        onPress={() => setIsSheetVisible(true)}
        testID="delete-talk"
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('recap.deletion.title')}
        message={t('recap.deletion.message')}
        confirmButton={{
          variant: 'danger',
          label: t('recap.deletion.action'),
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: handleDeleted }),
        }}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
