import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { OptionTile } from '../../../components/OptionTile';
import { MOODS, type Mood } from '../../../domain/decide/filters';
import { SPACING } from '../../../theme/tokens';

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
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  return (
    <View
      role="group"
      aria-label={t('decide.moodLabel')}
      style={[styles.moods, !isSingleRow && styles.wrapping]}
    >
      {MOODS.map(mood => (
        <OptionTile
          key={mood}
          role="checkbox"
          label={t(`decide.mood.${mood}`)}
          isSelected={mood === selectedMood}
          onPress={() => onChange(mood === selectedMood ? null : mood)}
          style={isSingleRow ? styles.quarter : styles.half}
        >
          <Emoji emoji={MOOD_EMOJI[mood]} size={isSingleRow ? 26 : 20} />
        </OptionTile>
      ))}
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
  // Only a minimum, so that the longest label fits on a narrow phone.
  quarter: { minWidth: '23.3%' },
  half: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
