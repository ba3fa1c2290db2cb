import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_HEIGHT, RADII, SHADOWS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

/** A placeholder cannot wrap, and it is the field's only label. */
const MAX_SEARCH_FONT_SCALE = 1.4;

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A card fill with a shadow, for a field over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  isFloating = false,
  style,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        isFloating && styles.floating,
        { backgroundColor: isFloating ? colors.card : colors.surface },
        style,
      ]}
    >
      <Icon icon={faMagnifyingGlass} size={17} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={faCircleXmark}
          label={t('common.clearSearch')}
          variant="plain"
          color="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.md,
  },
  floating: { minHeight: CONTROL_HEIGHT, boxShadow: SHADOWS.floating },
});
