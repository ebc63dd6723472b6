import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components';
import { getAccentByIndex } from '@/lib/theme';

import { TopicCard } from './TopicCard';

const TOPICS_BY_DOCUMENT = {
  privacy: [
    ['privacy.guest', 'smartphone'],
    ['privacy.account', 'user'],
    ['privacy.voice', 'mic'],
    ['privacy.technical', 'activity'],
    ['privacy.control', 'sliders'],
  ],
  terms: [
    ['terms.service', 'book-open'],
    ['terms.accuracy', 'alert-circle'],
    ['terms.subscriptions', 'credit-card'],
    ['terms.minutes', 'clock'],
    ['terms.conduct', 'shield'],
  ],
} as const;

function LegalScreen({ document }: { document: keyof typeof TOPICS_BY_DOCUMENT }) {
  const { t } = useTranslation();
  return (
    <Screen
      testID={`${document}-screen`}
      header={<ScreenHeader title={t(`legal.${document}.title`)} />}
    >
      {TOPICS_BY_DOCUMENT[document].map(([topic, icon], index) => (
        <TopicCard
          key={topic}
          icon={icon}
          accent={getAccentByIndex(index)}
          title={t(`legal.${topic}.title`)}
          body={t(`legal.${topic}.body`)}
        />
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen document="privacy" />;
}

export function TermsScreen() {
  return <LegalScreen document="terms" />;
}
