import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, type IconName } from '@/components';
import { useIsOnline } from '@/lib/services';
import { showToast } from '@/lib/toast';

interface ConfirmedActionRowProps {
  name: 'reset' | 'signOut' | 'deleteAccount';
  icon: IconName;
  message: string;
  isDestructive?: boolean;
  needsConnection?: boolean;
  runAction: () => Promise<void>;
  testID: string;
}

/** A row whose action runs after a confirmation. If it fails, the sheet stays open for a retry. */
export function ConfirmedActionRow({
  name,
  icon,
  message,
  isDestructive = false,
  needsConnection = false,
  runAction,
  testID,
}: ConfirmedActionRowProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isBlocked = !useIsOnline() && needsConnection;
  const action = useMutation({
    mutationFn: runAction,
    onSuccess() {
      setIsSheetVisible(false);
      showToast(t(`settings.${name}.done`));
    },
  });

  return (
    <>
      <ListRow
        icon={icon}
        accent={isDestructive ? 'danger' : 'neutral'}
        label={t(`settings.${name}.title`)}
        onPress={() => setIsSheetVisible(true)}
        testID={testID}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t(`settings.${name}.question`)}
        message={message}
        confirmButton={{
          label: isBlocked ? t('settings.needsConnection') : t(`settings.${name}.title`),
          icon: isBlocked ? 'wifi-off' : undefined,
          variant: isDestructive ? 'danger' : 'primary',
          isDisabled: isBlocked,
          isLoading: action.isPending,
          onPress: () => action.mutate(),
        }}
        onCancel={() => setIsSheetVisible(false)}
      />
    </>
  );
}
