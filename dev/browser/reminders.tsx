import dayjs from 'dayjs';

import { convertToDate } from '@/lib/calendar-day';
import type { Reminders, TimePickerProps } from '@/lib/services';
import { fontFamilies, MINIMUM_TARGET_SIZE, useColors, useScheme } from '@/lib/theme';

function BrowserTimePicker({ time, label, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label={label}
      data-testid="time-picker"
      value={dayjs(convertToDate(time)).format('HH:mm')}
      onChange={({ target: { valueAsDate } }) => {
        if (!valueAsDate) return;
        onChange({ hour: valueAsDate.getUTCHours(), minute: valueAsDate.getUTCMinutes() });
      }}
      style={{
        minHeight: MINIMUM_TARGET_SIZE,
        border: 'none',
        background: 'none',
        color: colors.primary,
        colorScheme: useScheme(),
        font: `14px ${fontFamilies.latin[600]}`,
      }}
    />
  );
}

/** A page cannot schedule a notification, so the preview only asks for the browser's permission. */
export const browserReminders: Reminders = {
  isPermitted: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  schedule: async () => undefined,
  cancel: async () => undefined,
  TimePicker: BrowserTimePicker,
};
