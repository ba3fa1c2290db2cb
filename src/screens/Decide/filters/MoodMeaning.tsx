import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import {
  isCuisineMood,
  MOOD_SETTING_NAMES,
  type CuisineMood,
  type Mood,
} from '../../../domain/decide/filters';
import { useSubmit } from '../../../hooks/useSubmit';
import { updateSettings } from '../../../store/actions/settings';
import { useDiary, useDiaryState } from '../../../store/DiaryContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { MoodCuisinesSheet } from './MoodCuisinesSheet';

/** Says which places `mood` matches. The user can edit a mood that is a set of cuisines. */
export function MoodMeaning({ mood }: { mood: Mood }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {isCuisineMood(mood) ? (
        <MoodCuisines mood={mood} />
      ) : (
        <Text variant="caption" color="muted" style={styles.text}>
          {t(`decide.moodMeaning.${mood}`)}
        </Text>
      )}
    </View>
  );
}

function MoodCuisines({ mood }: { mood: CuisineMood }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const settingName = MOOD_SETTING_NAMES[mood];
  const cuisines = useDiaryState(state => state.settings[settingName]);
  const [isEditing, setIsEditing] = useState(false);
  const [unsavedCuisines, setUnsavedCuisines] = useState<string[] | null>(null);
  const moodName = t(`decide.mood.${mood}`);

  const { submit: finishEditing } = useSubmit(async () => {
    setIsEditing(false);
    if (unsavedCuisines) {
      await updateSettings(diary, { [settingName]: unsavedCuisines });
      setUnsavedCuisines(null);
    }
  });

  return (
    <>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        style={styles.text}
      >
        {cuisines.join(', ') || t('decide.moodMeaning.noCuisines')}
      </Text>
      <TextButton
        label={t('common.edit')}
        aria-label={t('decide.moodCuisines.edit', { mood: moodName })}
        align="end"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <MoodCuisinesSheet
          moodName={moodName}
          savedCuisines={cuisines}
          selectedCuisines={unsavedCuisines ?? cuisines}
          onChange={setUnsavedCuisines}
          onClose={finishEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  text: { flex: 1 },
});
