import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/services';

const SESSION_KEY = 'session';

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(SESSION_KEY),
  write: (value) => SecureStore.setItemAsync(SESSION_KEY, value),
  clear: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
