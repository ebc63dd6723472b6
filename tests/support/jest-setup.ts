import { i18n } from '@/lib/i18n';
import { DEFAULT_SETTINGS, useSettings } from '@/lib/settings';
import { hideToast } from '@/lib/toast';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Expo Router's test library installs this mock, which lacks the hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

beforeEach(async () => {
  useSettings.setState(DEFAULT_SETTINGS);
  hideToast();
  await i18n.changeLanguage('en');
});
