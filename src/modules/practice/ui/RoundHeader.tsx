import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseHeader, Text } from '@/components';
import { closeScreen } from '@/lib/navigation';

import type { RoundControls } from '../data/use-round';

interface RoundHeaderProps {
  controls: RoundControls;
  action?: ReactNode;
}

/** Closing goes to the summary once a card is answered. Every answer is already saved. */
export function RoundHeader({ controls: { round, end }, action }: RoundHeaderProps) {
  const { t } = useTranslation();
  return (
    <>
      <ExerciseHeader
        position={round.currentIndex + 1}
        total={round.wordIds.length}
        onClose={round.answers.length > 0 ? end : closeScreen}
        action={action}
      />
      {!round.isScheduled && (
        <Text variant="caption" color="textSecondary" align="center" testID="extra-practice-note">
          {t('practice.extraNote')}
        </Text>
      )}
    </>
  );
}
