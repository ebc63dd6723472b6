import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const time = { hour: 7, minute: 30 };
const reminder = { time, title: 'Title', body: 'Body', channelName: 'Channel' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('scheduling sets a daily trigger and asks for no permission', async () => {
  await deviceReminders.schedule(reminder);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'daily', hour: 7, minute: 30 },
  });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('cancel removes the notification that was scheduled', async () => {
  await deviceReminders.schedule(reminder);
  await deviceReminders.cancel();

  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('Android creates its channel before the permission prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await deviceReminders.requestPermission('Channel')).toBe(false);

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('the iOS picker reports the chosen time', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(<deviceReminders.TimePicker time={time} label="Time" onChange={onChange} />);

  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, new Date(2026, 0, 1, 21, 5));

  expect(onChange).toHaveBeenCalledWith({ hour: 21, minute: 5 });
});

test('the Android picker opens a dialog at the current time', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<deviceReminders.TimePicker time={time} label="Time" onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button'));

  const [{ mode, value }] = DateTimePickerAndroid.open.mock.lastCall;
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 7, 30]);
});
