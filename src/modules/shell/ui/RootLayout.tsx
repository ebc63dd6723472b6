import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/components';
import { useContentPreload } from '@/data/dictionary';
import { useSettings } from '@/lib/settings';
import { useColors, useScheme } from '@/lib/theme';
import { useAccountEffects } from '@/modules/auth';
import { useTransactionDelivery } from '@/modules/billing';
import { FirstRunScreen } from '@/modules/onboarding';
import { useReminderSchedule } from '@/modules/practice';
import { useDeadlineSubmission } from '@/modules/practice-tests';
import { useSyncEffects } from '@/modules/sync';
import { useUnfinishedTalkRecovery } from '@/modules/talk';

function AppStack() {
  const colors = useColors();
  useAccountEffects();
  useTransactionDelivery();
  useSyncEffects();
  useContentPreload();
  useReminderSchedule();
  useDeadlineSubmission();
  useUnfinishedTalkRecovery();

  // Native modal presentation would cover the toast host, so these are cards that slide up.
  const interruptingOptions = { animation: 'slide_from_bottom' } as const;
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="sign-in" options={interruptingOptions} />
      <Stack.Screen name="microphone" options={interruptingOptions} />
      <Stack.Screen name="paywall" options={interruptingOptions} />
      <Stack.Screen
        name="meaning"
        options={{
          presentation: 'transparentModal',
          animation: 'fade',
          contentStyle: { backgroundColor: colors.transparent },
        }}
      />
    </Stack>
  );
}

export function RootLayout() {
  const hasCompletedFirstRun = useSettings((settings) => settings.hasCompletedFirstRun);
  return (
    <>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      {hasCompletedFirstRun ? <AppStack /> : <FirstRunScreen />}
      <ToastHost />
    </>
  );
}
