import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, Notice, Text, Toggle } from '@/components';
import { convertToDate } from '@/lib/calendar-day';
import { useInterfaceLanguage } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { updateSettings, useSettings } from '@/lib/settings';
import { createStyles, spacing } from '@/lib/theme';

import { useReminderSwitch } from '../../data/use-reminder';

function ReminderTimeRow() {
  const { t } = useTranslation();
  const language = useInterfaceLanguage();
  const { TimePicker } = useServices().reminders;
  const time = useSettings((settings) => settings.reminderTime);
  const label = t('practice.reminder.time');
  return (
    <ListRow
      icon="clock"
      accent="warning"
      label={label}
      testID="reminder-time"
      control={
        <TimePicker
          time={time}
          label={label}
          onChange={(reminderTime) => updateSettings({ reminderTime })}
        >
          <Text variant="label" color="primary">
            {convertToDate(time).toLocaleTimeString(language, { timeStyle: 'short' })}
          </Text>
        </TimePicker>
      }
    />
  );
}

/** The reminder's switch and time, as one child of a `RowGroup`. */
export function ReminderRows() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSystemSettings } = useServices();
  const { isOn, isBlocked, setIsOn } = useReminderSwitch();
  const label = t('practice.reminder.title');

  return (
    <View>
      <ListRow
        icon="bell"
        accent="warning"
        label={label}
        control={<Toggle label={label} isOn={isOn} onChange={setIsOn} testID="reminder-toggle" />}
      />
      {isBlocked && (
        <View testID="reminder-blocked" style={styles.blocked}>
          <Notice icon="bell-off" message={t('practice.reminder.blocked')} />
          <Button
            variant="outline"
            isCompact
            label={t('practice.reminder.openSettings')}
            onPress={() => void openSystemSettings()}
            testID="open-notification-settings"
          />
        </View>
      )}
      {isOn && (
        <View style={styles.timeRow}>
          <ReminderTimeRow />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  blocked: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  timeRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
