import Feather from '@expo/vector-icons/Feather';
import { fontAssets } from '@generated/fonts';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createRuntime, type Runtime } from '@/data/runtime';
import { APP_VERSION } from '@/lib/app-version';
import { reportError } from '@/lib/monitoring';
import type { PlatformServices } from '@/lib/services';
import { useSettings } from '@/lib/settings';
import { CrashScreen } from '@/modules/shell';

import { Providers } from './providers';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

async function startApp(services: PlatformServices): Promise<Runtime> {
  const [runtime] = await Promise.all([
    createRuntime({ services, appVersion: APP_VERSION, reportError }),
    loadFonts({ ...fontAssets, ...Feather.font }),
    useSettings.persist.rehydrate(),
  ]);
  return runtime;
}

export function Root({ services }: { services: PlatformServices }) {
  const [startup, setStartup] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);

  const start = useCallback(() => {
    startApp(services).then(
      (runtime) => setStartup({ runtime }),
      (error: unknown) => setStartup({ error }),
    );
  }, [services]);

  useEffect(start, [start]);
  useEffect(() => {
    if (startup) SplashScreen.hide();
  }, [startup]);

  if (!startup) return null;
  if ('error' in startup) return <CrashScreen error={startup.error} retry={start} />;
  return (
    <GestureHandlerRootView>
      <Providers services={services} runtime={startup.runtime}>
        <ExpoRoot context={routes} />
      </Providers>
    </GestureHandlerRootView>
  );
}
