import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/data/query-client';
import type { Runtime } from '@/data/runtime';
import { RuntimeContext } from '@/data/runtime-context';
import { i18n, useInterfaceLanguage } from '@/lib/i18n';
import { ServicesContext, type PlatformServices } from '@/lib/services';

interface ProvidersProps {
  services: PlatformServices;
  runtime: Runtime;
  children: ReactNode;
}

export function Providers({ services, runtime, children }: ProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  const { connectivity } = services;
  const language = useInterfaceLanguage();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(
    () => connectivity.subscribe(() => onlineManager.setOnline(connectivity.isOnline())),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      runtime.session.store.subscribe(({ userId }, { userId: previousUserId }) => {
        if (userId !== previousUserId) {
          queryClient.removeQueries({ queryKey: ['account', previousUserId] });
        }
      }),
    [queryClient, runtime],
  );

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>
  );
}
