/** The `localStorage` keys that browser tests set before the app starts. */
export const STORAGE_KEYS = {
  serverUrl: 'dev-server-url',
  session: 'session',
  settings: 'settings',
  devSettings: 'dev-settings',
} as const;
