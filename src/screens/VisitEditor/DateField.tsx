import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { applyPickerDate, toPickerDate } from '../../domain/visitDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { CONTROL_HEIGHT, SPACING } from '../../theme/tokens';
import { THUMBNAIL_SIZE } from './PlaceField';
import type { VisitFormControl } from './useVisitForm';

interface DateFieldProps {
  control: VisitFormControl;
}

export function DateField({ control }: DateFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { clock, views } = useServices();
  const { formatDateTime } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);
  const dateTime = formatDateTime(field.value);
  const pickerDate = toPickerDate(field.value);
  const now = clock.now();

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function handleChange(pickedDate: Date) {
    field.onChange(applyPickerDate(field.value, pickedDate));
    // The picker has no blur event, and a field is validated from its first blur.
    field.onBlur();
  }

  return (
    <>
      <Touchable
        aria-label={t('visitEditor.date.label', { dateTime })}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.row}
      >
        <View style={styles.icon}>
          <Icon icon={faCalendar} color="muted" />
        </View>
        <Text color={isOpen ? 'primary' : 'text'} style={styles.dateTime}>
          {dateTime}
        </Text>
        <Icon
          icon={isOpen ? faChevronDown : faChevronRight}
          size={12}
          color="muted"
        />
      </Touchable>
      {fieldState.error && (
        <View style={styles.inset}>
          <FieldError message={t('visitEditor.date.future')} />
        </View>
      )}
      {isOpen && (
        <View style={styles.inset}>
          <views.DateTimePicker
            value={pickerDate}
            // The local time of a visit further east can be ahead of the device's.
            maximumDate={pickerDate > now ? pickerDate : now}
            accentColor={colors.primary}
            isDark={isDark}
            onChange={handleChange}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  icon: { width: THUMBNAIL_SIZE, alignItems: 'center' },
  dateTime: { flex: 1 },
  inset: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
