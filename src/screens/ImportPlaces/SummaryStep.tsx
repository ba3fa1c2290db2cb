import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails, preventLineBreaks } from '../../i18n/placeFormatters';
import type { RootScreenProps } from '../../navigation/types';
import type { ImportSummary } from '../../store/actions/importPlaces';
import { useDiaryState } from '../../store/DiaryContext';
import { getUnpinnedPlaces, getUnrankedPlaces } from '../../store/selectors';

interface SummaryStepProps {
  summary: ImportSummary;
  onImportMore: () => void;
}

export function SummaryStep({ summary, onImportMore }: SummaryStepProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'ImportPlaces'>['navigation']>();
  const { placeIds, addedCount } = summary;
  const hasPins = useDiaryState(state =>
    placeIds.some(placeId => state.places.get(placeId)?.location),
  );
  const unpinnedCount = useDiaryState(getUnpinnedPlaces).length;
  const unrankedPlaces = useDiaryState(getUnrankedPlaces);

  const title =
    addedCount > 0
      ? t('importPlaces.summary.added', { count: addedCount })
      : t('importPlaces.summary.updatedOnly');
  useAnnouncement(title);
  const counts = [
    ['importPlaces.summary.updated', summary.updatedCount],
    ['common.visitCount', summary.visitCount],
    ['importPlaces.preview.listCount', summary.listCount],
    ['importPlaces.summary.ranked', summary.rankedCount],
  ] as const;

  const showOnMap = () =>
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { fittedPlaceIds: placeIds },
    });
  const showDiary = () => navigation.popTo('Tabs', { screen: 'Diary' });

  return (
    <Screen
      header={
        <NavigationHeader title={t('importPlaces.title')} leading="close" />
      }
      footer={
        hasPins ? (
          <Button
            label={t('importPlaces.summary.showOnMap')}
            icon={faMapLocationDot}
            onPress={showOnMap}
          />
        ) : (
          <Button
            label={t('importPlaces.summary.showDiary')}
            onPress={showDiary}
          />
        )
      }
    >
      <EmptyState
        illustration={<IconCircle icon={faCheck} tone="been" size={88} />}
        title={title}
        message={joinDetails(
          counts.map(([key, count]) =>
            count > 0 ? preventLineBreaks(t(key, { count })) : null,
          ),
        )}
      />
      <SectionHeader title={t('importPlaces.summary.nextSteps')} size="small" />
      <Card padding="rows">
        {unpinnedCount > 0 && (
          <>
            <ListRow
              icon={faLocationDot}
              label={t('importPlaces.summary.addPins')}
              description={t('importPlaces.summary.unpinned', {
                count: unpinnedCount,
              })}
              onPress={() => navigation.navigate('Pin')}
            />
            <Divider />
          </>
        )}
        {unrankedPlaces.length > 0 && (
          <>
            <ListRow
              icon={faScaleBalanced}
              label={t('importPlaces.summary.rank')}
              description={t('importPlaces.summary.unranked', {
                count: unrankedPlaces.length,
              })}
              onPress={() =>
                navigation.navigate('Ranking', {
                  placeIds: unrankedPlaces.map(place => place.id),
                })
              }
            />
            <Divider />
          </>
        )}
        <ListRow
          icon={faFileImport}
          label={t('importPlaces.summary.importMore')}
          onPress={onImportMore}
        />
      </Card>
    </Screen>
  );
}
