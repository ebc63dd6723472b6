import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '@/lib/services';

import { SystemTimePicker } from './SystemTimePicker';

/** Identifies both the notification and its Android channel. */
const REMINDER_ID = 'daily-reminder';

async function setChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: Reminders = {
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
  async requestPermission(channelName) {
    // Android 13 and later show the prompt only after the app has created a channel.
    await setChannel(channelName);
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return permission.granted;
  },
  async schedule({ time, title, body, channelName }) {
    await setChannel(channelName);
    // A request replaces the pending one with the same identifier.
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        ...time,
      },
    });
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  TimePicker: SystemTimePicker,
};
