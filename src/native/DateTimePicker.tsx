import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../services/views';

function IosDateTimePicker({
  value,
  maximumDate,
  accentColor,
  isDark,
  onChange,
}: DateTimePickerProps) {
  return (
    <SystemDateTimePicker
      mode="datetime"
      display="inline"
      value={value}
      maximumDate={maximumDate}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.calendar}
    />
  );
}

/** Resolves to null if the dialog is cancelled or cannot be shown. */
function openAndroidDialog(
  mode: 'date' | 'time',
  value: Date,
  maximumDate: Date,
): Promise<Date | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined control, so the time dialog follows the date dialog. */
function AndroidDateTimePicker({
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const reportResult = useEffectEvent((dateTime: Date | null) => {
    if (dateTime) {
      onChange(dateTime);
    }
    onClose();
  });

  const openDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', value, maximumDate);
    return date && openAndroidDialog('time', date, maximumDate);
  });

  useEffect(() => {
    void openDialogs().then(dateTime => reportResult(dateTime));
  }, []);

  return null;
}

export const DateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  // The library fixes the calendar's width, which can exceed that of its container.
  calendar: { maxWidth: '100%', alignSelf: 'center' },
});
