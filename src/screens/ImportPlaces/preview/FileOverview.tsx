import { faRankingStar } from '@fortawesome/free-solid-svg-icons/faRankingStar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { PLACE_STATUSES, type PlaceStatus } from '../../../domain/place';
import { joinDetails } from '../../../i18n/placeFormatters';
import { useDiaryState } from '../../../store/DiaryContext';
import { SPACING } from '../../../theme/tokens';
import type { ImportFile } from '../useImportFile';

interface FileOverviewProps {
  file: ImportFile;
  isUpToDate: boolean;
  defaultStatus: PlaceStatus;
  onDefaultStatusChange: (status: PlaceStatus) => void;
}

export function FileOverview({
  file: { fileName, entries, places },
  isUpToDate,
  defaultStatus,
  onDefaultStatusChange,
}: FileOverviewProps) {
  const { t } = useTranslation();
  const hasRanking = useDiaryState(state => state.ranking.length > 0);
  const newEntries = entries.filter(entry => !entry.savedPlace);
  const repeatCount = places.length - entries.length;
  const statusLabel = newEntries.some(entry => entry.fileStatus)
    ? t('importPlaces.preview.defaultStatusOfRest')
    : t('importPlaces.preview.defaultStatus');

  return (
    <View style={styles.overview}>
      <View style={styles.section}>
        <Text role="heading" variant="title">
          {t('importPlaces.preview.found', { count: entries.length })}
        </Text>
        <Text variant="subhead" color="muted">
          {joinDetails([
            fileName,
            repeatCount > 0
              ? t('importPlaces.preview.repeats', { count: repeatCount })
              : null,
          ])}
        </Text>
      </View>
      {isUpToDate && <Banner title={t('importPlaces.preview.nothingNew')} />}
      {newEntries.some(entry => entry.place.rankPosition !== null) && (
        <Banner
          icon={faRankingStar}
          title={
            hasRanking
              ? t('importPlaces.preview.joinsQueue')
              : t('importPlaces.preview.keepsRanking')
          }
        />
      )}
      {newEntries.some(entry => entry.fileStatus === null) && (
        <View style={styles.field}>
          <SectionHeader title={statusLabel} size="small" />
          <SegmentedControl
            label={statusLabel}
            options={PLACE_STATUSES.map(value => ({
              value,
              label: t(`common.status.${value}`),
            }))}
            value={defaultStatus}
            onChange={onDefaultStatusChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg, paddingVertical: SPACING.md },
  field: { gap: SPACING.sm },
  section: { gap: SPACING.xs },
});
