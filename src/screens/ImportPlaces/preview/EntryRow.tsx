import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckIndicator } from '../../../components/CheckIndicator';
import { Icon } from '../../../components/Icon';
import { PlaceThumbnail } from '../../../components/PlaceThumbnail';
import { StatusTag } from '../../../components/StatusTag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PlaceStatus } from '../../../domain/place';
import { hasChanges, type ImportEntry } from '../../../domain/planImport';
import { useLargeText } from '../../../hooks/useLargeText';
import { SPACING } from '../../../theme/tokens';
import { describeEntry } from './describeEntry';

interface EntryRowProps {
  entry: ImportEntry;
  isIncluded: boolean;
  status: PlaceStatus;
  onIncludedChange: (entries: ImportEntry[], isIncluded: boolean) => void;
  onStatusChange: (entry: ImportEntry, status: PlaceStatus) => void;
}

export const EntryRow = memo(function EntryRowContent({
  entry,
  isIncluded,
  status,
  onIncludedChange,
  onStatusChange,
}: EntryRowProps) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const { draft, savedPlace } = entry;
  const description = describeEntry(entry);
  const otherStatus = status === 'been' ? 'want' : 'been';
  const lineCount = isLargeText ? undefined : 1;

  const content = (
    <>
      {!isLargeText && <PlaceThumbnail place={draft} size={40} />}
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={lineCount}>
          {draft.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={lineCount}>
          {description}
        </Text>
      </View>
    </>
  );
  if (!hasChanges(entry)) {
    return (
      <View accessible style={styles.content}>
        <View style={styles.savedMark}>
          <Icon icon={faCheck} size={14} color="muted" />
        </View>
        {content}
      </View>
    );
  }
  return (
    <View style={!isLargeText && styles.row}>
      <Touchable
        role="checkbox"
        aria-label={`${draft.name}, ${description}`}
        aria-checked={isIncluded}
        onPress={() => onIncludedChange([entry], !isIncluded)}
        style={[styles.content, !isLargeText && styles.text]}
      >
        <CheckIndicator isChecked={isIncluded} />
        {content}
      </Touchable>
      {!savedPlace && (
        <Touchable
          aria-label={t('importPlaces.preview.changeStatus', {
            name: draft.name,
            status: t(`common.status.${status}`),
            otherStatus: t(`common.status.${otherStatus}`),
          })}
          isDisabled={!isIncluded}
          onPress={() => onStatusChange(entry, otherStatus)}
          style={styles.status}
        >
          <StatusTag status={status} />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  // As wide as the CheckIndicator of the other rows.
  savedMark: { width: 24, alignItems: 'center' },
  text: { flex: 1 },
  status: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
});
