import type { PlatformServices } from '@/lib/services';

import { useDevSettings } from './settings';

const isOffline = (): boolean => useDevSettings.getState().isOffline;

/** Makes the network fail while the developer menu's offline switch is on. */
export function addOfflineSwitch(services: PlatformServices): PlatformServices {
  const { connectivity, player, transport } = services;
  const rejectRequest = () => Promise.reject(new TypeError('the developer menu is set to offline'));

  return {
    ...services,
    connectivity: {
      isOnline: () => connectivity.isOnline() && !isOffline(),
      subscribe(listener) {
        const unsubscribers = [
          connectivity.subscribe(listener),
          useDevSettings.subscribe(listener),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
      },
    },
    transport: {
      ...transport,
      fetch: (request, init) => (isOffline() ? rejectRequest() : transport.fetch(request, init)),
    },
    player: {
      ...player,
      play: (uri, rate) =>
        isOffline() && uri.startsWith('http') ? rejectRequest() : player.play(uri, rate),
    },
  };
}
