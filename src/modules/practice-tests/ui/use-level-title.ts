import { useTranslation } from 'react-i18next';

import { formatLevelName } from '@/data/dictionary';

import { findLevel, STANDARD_NAMES } from '../logic/levels';

/** Returns the function that formats `hsk3-7-9` as `HSK 3.0 · Level 7–9`. */
export function useLevelTitle(): (levelId: string) => string {
  const { t } = useTranslation();
  return (levelId) => {
    const level = findLevel(levelId);
    if (!level) return levelId;
    const levelName = t('practiceTests.level', { level: formatLevelName(level.hskLevel) });
    return `${STANDARD_NAMES[level.standard]} · ${levelName}`;
  };
}
