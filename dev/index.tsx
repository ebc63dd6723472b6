import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { Root } from '@/root';

import { createFakeAppStore } from './billing/fake-app-store';
import { createBrowserPlatform } from './browser';
import { DeveloperMenu } from './menu/DeveloperMenu';
import { createPhonePlatform } from './phone';
import { addDeveloperControls } from './services';

const isBrowser = Platform.OS === 'web';

// The sign-in popup only hands its URL to the tab that opened it, which holds the database lock.
const isSignInPopup = isBrowser && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  const services = addDeveloperControls(
    isBrowser ? createBrowserPlatform() : createPhonePlatform(),
  );
  const appStore = createFakeAppStore(services.transport);
  registerRootComponent(() => (
    <>
      <Root services={services} />
      <DeveloperMenu appStore={appStore} />
    </>
  ));
}
