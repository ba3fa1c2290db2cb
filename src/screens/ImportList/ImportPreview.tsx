import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListHeader } from '../../components/ListHeader';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PlaceThumbnail } from '../../components/PlaceThumbnail';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { SharedList } from '../../domain/listLink';
import {
  planListImport,
  type ListImportEntry,
} from '../../domain/planListImport';
import { useLargeText } from '../../hooks/useLargeText';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { formatPlaceSummary, joinDetails } from '../../i18n/placeFormatters';
import { importList } from '../../store/actions/lists';
import { useDiary, useDiaryState } from '../../store/DiaryContext';
import { getAllPlaces } from '../../store/selectors';

interface ImportPreviewProps {
  sharedList: SharedList;
  onOpenList: (listId: string) => void;
}

export function ImportPreview({ sharedList, onOpenList }: ImportPreviewProps) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { showToast } = useToast();
  const places = useDiaryState(getAllPlaces);
  const lists = useDiaryState(state => state.lists);
  const { name, entries, savedList } = useMemo(
    () => planListImport(sharedList, places, lists),
    [lists, places, sharedList],
  );
  const newCount = entries.filter(entry => !entry.savedPlace).length;
  const savedCount = entries.length - newCount;

  const { submit, isBusy } = useSubmit(async () => {
    onOpenList(await importList(diary, sharedList));
    if (!savedList) {
      showToast(t('importList.imported'));
    }
  });

  const importLabel =
    newCount > 0
      ? t('importList.confirm', { count: newCount })
      : t('importList.confirmListOnly');

  return (
    <Screen
      header={
        <NavigationHeader title={t('importList.title')} leading="cancel" />
      }
      footer={
        <Button
          label={savedList ? t('importList.openList') : importLabel}
          isBusy={isBusy}
          onPress={submit}
        />
      }
    >
      <ListHeader
        name={name}
        summary={joinDetails([
          t('common.placeCount', { count: entries.length }),
          savedCount > 0
            ? t('importList.savedCount', { count: savedCount })
            : null,
        ])}
        places={entries.map(({ draft, savedPlace }) => savedPlace ?? draft)}
      />
      {savedList ? (
        <Banner title={t('importList.alreadyImported')} />
      ) : (
        <Text variant="subhead" color="muted">
          {t('importList.explanation')}
        </Text>
      )}
      <View role="list" aria-label={t('importList.placesLabel')}>
        {entries.map((entry, index) => (
          <View key={index} role="listitem">
            <Divider />
            <EntryRow {...entry} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

function EntryRow({ draft, savedPlace }: ListImportEntry) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const place = savedPlace ?? draft;
  return (
    <ListRow
      label={place.name}
      description={formatPlaceSummary(place)}
      leading={!isLargeText && <PlaceThumbnail place={place} />}
      trailing={
        savedPlace && (
          <Tag
            label={t('importList.saved')}
            tone="primary"
            icon={faCheck}
            shape="pill"
          />
        )
      }
    />
  );
}
