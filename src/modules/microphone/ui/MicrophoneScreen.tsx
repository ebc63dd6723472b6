import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Badge, Button, Screen, ScreenHeader, StateView } from '@/components';
import { reportError } from '@/lib/monitoring';
import { closeScreen } from '@/lib/navigation';
import { useServices } from '@/lib/services';

/** Explains a denied microphone, and closes once the learner has allowed it in the settings. */
export function MicrophoneScreen() {
  const { t } = useTranslation();
  const { microphonePermission, openSystemSettings } = useServices();
  const purpose = useLocalSearchParams().purpose === 'tones' ? 'tones' : 'talk';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      microphonePermission.isGranted().then((isGranted) => isGranted && closeScreen(), reportError);
    });
    return () => subscription.remove();
  }, [microphonePermission]);

  return (
    <Screen
      testID="microphone-screen"
      header={<ScreenHeader exit="close" />}
      footer={
        <>
          <Button
            label={t('microphone.openSettings')}
            onPress={() => void openSystemSettings().catch(reportError)}
            testID="open-system-settings"
          />
          <Button variant="plain" label={t('common.notNow')} onPress={closeScreen} />
        </>
      }
    >
      <StateView
        icon="mic-off"
        accent="warning"
        title={t(`microphone.${purpose}.title`)}
        message={t(`microphone.${purpose}.message`)}
      >
        {purpose === 'talk' && (
          <Badge accent="primary" icon="check" label={t('microphone.noMinutesUsed')} />
        )}
      </StateView>
    </Screen>
  );
}
