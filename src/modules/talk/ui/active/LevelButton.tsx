import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useFormatters } from '@/lib/i18n';

import type { Answer } from '../../logic/types';
import { DIRECTION_ICONS, getDirection, LevelEvidenceSheet } from '../LevelEvidenceSheet';
import { PillButton } from '../transcript/PillButton';

interface LevelButtonProps {
  level: number | null;
  /** The latest answer that has a level. */
  answer: Answer | undefined;
}

export function LevelButton({ level, answer }: LevelButtonProps) {
  const { t } = useTranslation();
  const { formatLevel } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const direction = answer?.level ? getDirection(answer.level) : null;
  const label = t('common.spokenLevel', { level: level === null ? '?' : formatLevel(level) });
  const change = formatLevel(Math.abs(answer?.level?.change ?? 0));
  const description = direction ? t(`talk.level.${direction}`, { change }) : t('talk.level.title');

  return (
    <>
      <Animated.View key={answer?.turnId} entering={answer && ZoomIn}>
        <PillButton
          label={label}
          accessibilityLabel={`${label}, ${description}`}
          icon={direction ? DIRECTION_ICONS[direction] : undefined}
          accent={direction === 'down' ? 'warning' : 'primary'}
          onPress={() => setIsSheetVisible(true)}
          testID="talk-level"
        />
      </Animated.View>
      {isSheetVisible && (
        <LevelEvidenceSheet answer={answer} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
