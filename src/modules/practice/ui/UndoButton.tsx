import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

/** Disabled while `onUndo` is null. */
export function UndoButton({ onUndo }: { onUndo: (() => void) | null }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="corner-up-left"
      label={t('practice.undo')}
      isDisabled={!onUndo}
      onPress={() => onUndo?.()}
      testID="undo"
    />
  );
}
