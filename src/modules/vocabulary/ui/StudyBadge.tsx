import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { Accent } from '@/lib/theme';

import type { StudyStatus } from '../logic/study-status';

const ACCENTS_BY_STATUS: Record<StudyStatus, Accent> = {
  new: 'neutral',
  queued: 'premium',
  learning: 'info',
  due: 'warning',
  learned: 'primary',
};

export function StudyBadge({ status }: { status: StudyStatus }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`vocabulary.status.${status}`)}
      accent={ACCENTS_BY_STATUS[status]}
      testID="study-badge"
    />
  );
}

/** Marks a word that the learner has said in a talk. */
export function SpokenBadge() {
  const { t } = useTranslation();
  return <Badge icon="mic" label={t('vocabulary.word.spoken')} testID="spoken-badge" />;
}
