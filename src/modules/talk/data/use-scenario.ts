import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components';
import { catalog } from '@/data/dictionary';
import { useInterfaceLanguage } from '@/lib/i18n';
import { getAccentByIndex, type Accent } from '@/lib/theme';

export interface LocalizedScenario {
  title: string;
  goal: string;
  icon: IconName;
  accent: Accent;
}

/** Returns a scenario in the interface language. One from a newer release gets a general title. */
export function useScenario(scenarioId: string): LocalizedScenario {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const index = catalog.scenarios.findIndex(({ id }) => id === scenarioId);
  const scenario = catalog.scenarios[index];
  return {
    title: scenario?.title[language] ?? t('common.tabs.talk'),
    goal: scenario?.goal[language] ?? '',
    icon: (scenario?.icon ?? 'message-circle') as IconName,
    accent: getAccentByIndex(index),
  };
}
