import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Notice, Text, type IconName } from '@/components';
import { getErrorMessage } from '@/lib/api';
import { useIsOnline } from '@/lib/services';
import { accents, type Accent } from '@/lib/theme';

import type { ToneAttempt } from '../../data/use-tone-attempt';
import { hasSandhi, type SpokenSyllable } from '../../logic/spoken-syllables';
import { getWordVerdict, selectTip } from '../../logic/verdicts';

/** Marks the position of the bold syllable in a translated message. */
const SYLLABLE_MARKER = '\uFFFC';

interface Feedback {
  name: string;
  message: string;
  accent: Accent;
  icon?: IconName;
  syllableText?: string;
}

interface AttemptNoticeProps {
  attempt: ToneAttempt;
  syllables: readonly SpokenSyllable[];
}

function useFeedback({ attempt, syllables }: AttemptNoticeProps): Feedback | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    const message = t('pronunciation.say.offline');
    return { name: 'offline', message, accent: 'neutral', icon: 'wifi-off' };
  }
  if (attempt.status === 'failed') {
    const message = getErrorMessage(attempt.error);
    return { name: 'failed', message, accent: 'warning', icon: 'alert-triangle' };
  }
  if (attempt.status === 'no_speech' || attempt.status === 'not_one_word') {
    const message = t(`pronunciation.say.${attempt.status}`);
    return { name: 'retry', message, accent: 'warning', icon: 'mic' };
  }
  if (attempt.status !== 'assessed') {
    const syllableText = syllables.find(hasSandhi)?.text;
    const message = t('pronunciation.tips.sandhi', { syllable: SYLLABLE_MARKER });
    return syllableText ? { name: 'sandhi', message, syllableText, accent: 'info' } : null;
  }
  const tip = selectTip(attempt.syllables);
  if (tip) {
    const message = t(`pronunciation.tips.${tip.name}`, { syllable: SYLLABLE_MARKER });
    return { name: 'tip', message, syllableText: tip.syllableText, accent: 'warning' };
  }
  if (getWordVerdict(attempt.syllables) === 'correct') {
    const message = t('pronunciation.say.correct');
    return { name: 'correct', message, accent: 'primary', icon: 'check-circle' };
  }
  return { name: 'unsure', message: t('pronunciation.say.unsure'), accent: 'neutral' };
}

/** The one sentence under the chart: a tip, praise, or why there is no result. */
export function AttemptNotice(props: AttemptNoticeProps) {
  const feedback = useFeedback(props);
  const announcement = feedback?.message.replace(SYLLABLE_MARKER, feedback.syllableText ?? '');

  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  if (!feedback) return null;
  const { name, message, accent, icon, syllableText } = feedback;
  const [textBefore, textAfter] = message.split(SYLLABLE_MARKER);
  const syllable = syllableText && (
    <Text key="syllable" variant="secondary" weight={700} color={accents[accent].foreground}>
      {syllableText}
    </Text>
  );
  return (
    <Notice
      message={[textBefore, syllable, textAfter]}
      accent={accent}
      icon={icon}
      testID={`tones-notice-${name}`}
    />
  );
}
