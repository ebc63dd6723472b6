import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/lib/monitoring';
import { useServices } from '@/lib/services';
import { updateSettings, useSettings } from '@/lib/settings';
import { showToast } from '@/lib/toast';

const PERMISSION_QUERY_KEY = ['notification-permission'];

/** Undefined while it is read. It is read again when the app returns from the system settings. */
function useIsPermitted(isEnabled: boolean): boolean | undefined {
  const { reminders } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.isPermitted(),
    enabled: isEnabled,
    staleTime: 0,
  }).data;
}

/** Keeps the scheduled notification in line with the settings and the interface language. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const isOn = useSettings((settings) => settings.isReminderOn);
  const time = useSettings((settings) => settings.reminderTime);
  const isPermitted = useIsPermitted(isOn);

  useEffect(() => {
    if (!isOn) {
      reminders.cancel().catch(reportError);
    } else if (isPermitted) {
      const text = {
        title: t('practice.reminder.notificationTitle'),
        body: t('practice.reminder.notificationBody'),
        channelName: t('practice.reminder.title'),
      };
      reminders.schedule({ time, ...text }).catch((error: unknown) => {
        reportError(error);
        showToast(t('practice.reminder.failed'), 'error');
      });
    }
  }, [isOn, isPermitted, reminders, t, time]);
}

interface ReminderSwitch {
  isOn: boolean;
  /** True when the learner asked for the reminder and the system does not allow it. */
  isBlocked: boolean;
  setIsOn: (isOn: boolean) => void;
}

export function useReminderSwitch(): ReminderSwitch {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  const isOn = useSettings((settings) => settings.isReminderOn);
  const request = useMutation({
    mutationFn: () => reminders.requestPermission(t('practice.reminder.title')),
    onSuccess(isGranted) {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
      updateSettings({ isReminderOn: isGranted });
    },
  });
  const isRequested = isOn || request.data === false;
  const isPermitted = useIsPermitted(isRequested);

  return {
    isOn,
    isBlocked: isRequested && isPermitted === false,
    setIsOn: (newIsOn) => (newIsOn ? request.mutate() : updateSettings({ isReminderOn: false })),
  };
}
