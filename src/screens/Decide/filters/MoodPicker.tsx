import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MOODS, type Mood } from '../../../domain/decide/filters';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII, SPACING } from '../../../theme/tokens';

const MOOD_EMOJI = {
  comfort: '🍲',
  celebrate: '🥂',
  quick: '⚡',
  adventurous: '🌶️',
};

/** The window width, at the default text size, that fits the four labels in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

interface MoodPickerProps {
  mood: Mood | null;
  onChange: (mood: Mood | null) => void;
}

/** Pressing the selected mood returns to Any. */
export function MoodPicker({ mood: selectedMood, onChange }: MoodPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={[styles.moods, !isSingleRow && styles.wrapping]}>
      {MOODS.map(mood => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`decide.mood.${mood}`)}
            onPress={() => onChange(isSelected ? null : mood)}
            style={[
              styles.mood,
              isSingleRow ? styles.quarter : styles.half,
              { backgroundColor: colors.card, borderColor: colors.border },
              isSelected && {
                backgroundColor: colors.primaryTint,
                borderColor: colors.primary,
                boxShadow: `inset 0 0 0 1px ${colors.primary}`,
              },
            ]}
          >
            <Emoji emoji={MOOD_EMOJI[mood]} size={24} />
            <Text
              variant="footnote"
              weight="semibold"
              color={isSelected ? 'primary' : 'text'}
              maxFontSizeMultiplier={1.7}
            >
              {t(`decide.mood.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  moods: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: SPACING.xs,
  },
  wrapping: { flexWrap: 'wrap', gap: SPACING.sm },
  mood: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.md,
  },
  // Only a minimum, so that the longest label fits on a narrow phone.
  quarter: { minWidth: '23.3%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
