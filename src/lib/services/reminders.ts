import type { ComponentType, ReactNode } from 'react';

import type { TimeOfDay } from '@/lib/calendar-day';

export interface DailyReminder {
  time: TimeOfDay;
  title: string;
  body: string;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
}

export interface TimePickerProps {
  time: TimeOfDay;
  /** Read by screen readers. */
  label: string;
  onChange: (time: TimeOfDay) => void;
  /** The formatted time, for a platform whose picker is a dialog with no control of its own. */
  children: ReactNode;
}

/** The one daily local notification. */
export interface Reminders {
  isPermitted(): Promise<boolean>;
  /** Shows the system prompt when the system still allows it, and returns whether it is granted. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder. It never asks for permission. */
  schedule(reminder: DailyReminder): Promise<void>;
  cancel(): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
}
