import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { formatLevelName, type Word } from '@/data/dictionary';

/** Shows the word's level in HSK 3.0, or else in HSK 2.0. A few measure words have neither. */
export function LevelBadge({ word }: { word: Word }) {
  const { t } = useTranslation();
  const level = word.hsk3Level ?? word.hsk2Level;
  return level && <Badge label={t('common.hskLevel', { level: formatLevelName(level) })} />;
}
