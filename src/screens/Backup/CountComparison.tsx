import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import type { DiaryCounts } from '../../domain/backup/dump';
import { useFormatters } from '../../hooks/useFormatters';
import { useLargeText } from '../../hooks/useLargeText';
import { SPACING } from '../../theme/tokens';

const COUNT_KEYS = ['places', 'visits', 'media', 'lists', 'people'] as const;

interface CountComparisonProps {
  currentCounts: DiaryCounts;
  backupCounts: DiaryCounts;
}

/** A table of what the diary and the backup hold. A count that would fall is drawn as an error. */
export function CountComparison({
  currentCounts,
  backupCounts,
}: CountComparisonProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isLargeText = useLargeText();
  const nameStyle = isLargeText ? styles.stackedName : styles.name;
  const countStyle = isLargeText ? styles.stackedCount : styles.count;

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text variant="footnote" color="muted" style={countStyle}>
          {t('backup.restore.confirm.current')}
        </Text>
        <Text variant="footnote" color="muted" style={countStyle}>
          {t('backup.restore.confirm.backup')}
        </Text>
      </View>
      {COUNT_KEYS.map(key => {
        const name = t(`backup.counts.${key}`);
        const current = formatCount(currentCounts[key]);
        const backup = formatCount(backupCounts[key]);
        return (
          <Fragment key={key}>
            <Divider />
            <View
              accessible
              role="group"
              aria-label={t('backup.restore.confirm.rowLabel', {
                name,
                current,
                backup,
              })}
              style={styles.row}
            >
              <Text variant="callout" style={nameStyle}>
                {name}
              </Text>
              <Text
                variant="callout"
                color="muted"
                isTabular
                style={countStyle}
              >
                {current}
              </Text>
              <Text
                variant="label"
                color={
                  backupCounts[key] < currentCounts[key] ? 'error' : 'text'
                }
                isTabular
                style={countStyle}
              >
                {backup}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1 },
  count: { minWidth: 68, textAlign: 'right' },
  stackedName: { width: '100%' },
  stackedCount: { width: '50%', textAlign: 'right' },
});
