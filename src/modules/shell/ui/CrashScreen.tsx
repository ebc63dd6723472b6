import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen, StateView } from '@/components';
import { reportError } from '@/lib/monitoring';

/** Shown when start-up or a render throws. It may be outside the app's providers. */
export function CrashScreen({ error, retry }: { error: unknown; retry: () => unknown }) {
  const { t } = useTranslation();
  useEffect(() => reportError(error), [error]);

  return (
    <SafeAreaProvider>
      <Screen testID="crash-screen">
        <StateView
          icon="alert-triangle"
          accent="warning"
          title={t('common.errorTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: retry }}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
