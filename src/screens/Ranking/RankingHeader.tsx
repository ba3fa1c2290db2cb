import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { useTheme } from '../../theme/ThemeProvider';
import { GUTTER, RADII, SPACING } from '../../theme/tokens';

interface RankingHeaderProps {
  maxQuestionCount: number;
  /** Includes the question on screen. */
  remainingQuestionCount: number;
  canUndo: boolean;
  canSkip: boolean;
  onUndo: () => void;
  onSkip: () => void;
}

export function RankingHeader({
  maxQuestionCount,
  remainingQuestionCount,
  canUndo,
  canSkip,
  onUndo,
  onSkip,
}: RankingHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const completedCount = maxQuestionCount - remainingQuestionCount;
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <TextButton
          label={t('common.undo')}
          icon={faRotateLeft}
          isDisabled={!canUndo}
          onPress={onUndo}
        />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('ranking.progress')}
        aria-valuemin={0}
        aria-valuemax={maxQuestionCount}
        aria-valuenow={completedCount}
        style={styles.progress}
      >
        {Array.from({ length: maxQuestionCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor:
                  index <= completedCount ? colors.primary : colors.border,
              },
            ]}
          />
        ))}
      </View>
      <View style={[styles.side, styles.trailing]}>
        <TextButton
          label={t('common.skip')}
          align="end"
          isDisabled={!canSkip}
          onPress={onSkip}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
  side: { minWidth: 84, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  progress: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 3 },
  segment: { flex: 1, maxWidth: 20, height: 5, borderRadius: RADII.pill },
});
