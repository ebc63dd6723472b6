import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { convertToDate } from '@/lib/calendar-day';
import { useInterfaceLanguage } from '@/lib/i18n';
import type { TimePickerProps } from '@/lib/services';
import { MINIMUM_TARGET_SIZE, useScheme } from '@/lib/theme';

export function SystemTimePicker({ time, label, onChange, children }: TimePickerProps) {
  const language = useInterfaceLanguage();
  const scheme = useScheme();
  const options = {
    mode: 'time',
    value: convertToDate(time),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Pressable
        role="button"
        accessibilityHint={label}
        onPress={() => DateTimePickerAndroid.open(options)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"
      locale={language}
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
