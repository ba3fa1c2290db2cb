import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { hasChanges, type ImportEntry } from '../../../domain/planImport';
import { useLargeText } from '../../../hooks/useLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import type { PreviewGroup } from './previewGroups';

interface GroupHeaderProps {
  groups: readonly PreviewGroup[];
  group: PreviewGroup;
  excludedIndexes: ReadonlySet<number>;
  onSelect: (group: PreviewGroup) => void;
  onIncludedChange: (entries: ImportEntry[], isIncluded: boolean) => void;
}

export function GroupHeader({
  groups,
  group,
  excludedIndexes,
  onSelect,
  onIncludedChange,
}: GroupHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const entries = group.id === 'skipped' ? [] : group.items.filter(hasChanges);
  const hasExcluded = entries.some(({ index }) => excludedIndexes.has(index));

  return (
    <>
      <ChipRow layout="wrap">
        {groups.map(option => (
          <Chip
            key={option.id}
            role="radio"
            label={t(`importPlaces.preview.groups.${option.id}`, {
              count: option.items.length,
            })}
            isSelected={option === group}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipRow>
      <View style={!isLargeText && styles.hintRow}>
        <Text
          variant="caption"
          color="muted"
          style={!isLargeText && styles.hint}
        >
          {t(`importPlaces.preview.hints.${group.id}`)}
        </Text>
        {entries.length > 1 && (
          <TextButton
            label={
              hasExcluded
                ? t('importPlaces.preview.selectAll')
                : t('importPlaces.preview.selectNone')
            }
            align="end"
            onPress={() => onIncludedChange(entries, hasExcluded)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  hint: { flex: 1 },
});
