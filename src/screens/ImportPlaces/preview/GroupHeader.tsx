import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionTile } from '../../../components/OptionTile';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { hasChanges, type ImportEntry } from '../../../domain/planImport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLargeText } from '../../../hooks/useLargeText';
import { useNarrowWindow } from '../../../hooks/useNarrowWindow';
import { joinDetails } from '../../../i18n/placeFormatters';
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
  const { formatCount } = useFormatters();
  const isNarrow = useNarrowWindow();
  const isLargeText = useLargeText();
  const entries = group.id === 'skipped' ? [] : group.items.filter(hasChanges);
  const hasExcluded = entries.some(({ index }) => excludedIndexes.has(index));

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('importPlaces.preview.groupsLabel')}
        style={styles.tiles}
      >
        {groups.map(option => {
          const name = t(`importPlaces.preview.groups.${option.id}`);
          const count = formatCount(option.items.length);
          return (
            <OptionTile
              key={option.id}
              role="radio"
              label={name}
              aria-label={joinDetails([name, count])}
              isSelected={option === group}
              onPress={() => onSelect(option)}
              style={[
                styles.tile,
                (isLargeText || isNarrow) && styles.halfTile,
                isNarrow && !isLargeText && styles.inlineTile,
              ]}
            >
              <Text
                variant="section"
                color={option === group ? 'primary' : 'text'}
                isTabular
              >
                {count}
              </Text>
            </OptionTile>
          );
        })}
      </View>
      <View style={isLargeText ? styles.hintColumn : styles.hintRow}>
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
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginBottom: SPACING.xs,
  },
  tile: { flexGrow: 1 },
  halfTile: { flexBasis: '45%' },
  inlineTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  hintRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  hintColumn: { marginTop: SPACING.sm },
  hint: { flex: 1 },
});
