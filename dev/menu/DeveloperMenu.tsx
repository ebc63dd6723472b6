import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { IconButton, ListRow, RowGroup, Sheet, Toggle } from '@/components';

import type { FakeAppStore } from '../billing/fake-app-store';
import { updateDevSettings, useDevSettings } from '../settings';
import { ClipSourceChoices } from './ClipSourceChoices';
import { StoreControls } from './StoreControls';

const SWITCHES = [
  { setting: 'isMicrophoneDenied', label: 'Deny the microphone' },
  { setting: 'isOffline', label: 'Go offline' },
] as const;

export function DeveloperMenu({ appStore }: { appStore: FakeAppStore }) {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useDevSettings();
  if (settings.isMenuHidden) return null;

  return (
    <View style={styles.overlay}>
      <SafeAreaProvider style={styles.overlay}>
        <View style={styles.handle}>
          <IconButton
            icon="tool"
            label="Developer menu"
            onPress={() => setIsOpen(true)}
            size={32}
          />
        </View>
        <Sheet isVisible={isOpen} title="Developer menu" onClose={() => setIsOpen(false)}>
          <ClipSourceChoices />
          <RowGroup title="Device">
            {SWITCHES.map(({ setting, label }) => (
              <ListRow
                key={setting}
                label={label}
                control={
                  <Toggle
                    label={label}
                    isOn={settings[setting]}
                    onChange={(isOn) => updateDevSettings({ [setting]: isOn })}
                  />
                }
              />
            ))}
          </RowGroup>
          <StoreControls appStore={appStore} />
        </Sheet>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  handle: { position: 'absolute', top: '45%', right: 0, opacity: 0.7 },
});
