import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countCharacters } from '../domain/text';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_HEIGHT, RADII, SPACING } from '../theme/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

/** The counter appears once this fraction of `characterLimit` is used. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Drives the counter. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  /** Drawn inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  characterLimit = Infinity,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(inputProps.value);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.card,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
      >
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {length >= characterLimit * COUNTER_THRESHOLD && (
        <Text
          variant="footnote"
          color={length > characterLimit ? 'error' : 'muted'}
          align="right"
          isTabular
        >
          {t('common.characterCount', { length, limit: characterLimit })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
