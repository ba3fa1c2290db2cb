import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListHeader } from '../../components/ListHeader';
import { ListMenu } from '../../components/ListMenu';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import type { PlaceList } from '../../domain/placeList';
import { useListPlaces } from '../../hooks/useListPlaces';
import { useShareList } from '../../hooks/useShareList';
import type { RootScreenProps } from '../../navigation/types';
import { AddPlacesSheet } from './AddPlacesSheet';
import { ReorderablePlaces } from './ReorderablePlaces';
import { useListEditor } from './useListEditor';

interface ListContentProps {
  list: PlaceList;
}

export function ListContent({ list }: ListContentProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'ListDetail'>['navigation']>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'places' | null>(null);
  const { placeIds, movePlace, removePlace } = useListEditor(list);
  const { places, summary } = useListPlaces(placeIds);
  const shareList = useShareList(list);

  const isEmpty = places.length === 0;
  const openPlacesSheet = () => setOpenSheet('places');
  const closeSheet = () => setOpenSheet(null);
  const showOnMap = () =>
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { fittedPlaceIds: [...placeIds], listIds: [list.id] },
    });
  const listHeader = (
    <ListHeader name={list.name} summary={summary} places={places} />
  );

  return (
    <Screen
      layout={isEmpty ? 'scroll' : 'fixed'}
      header={
        <NavigationHeader>
          {places.some(place => place.location) && (
            <IconButton
              icon={faMapLocationDot}
              label={t('lists.detail.showOnMap')}
              onPress={showOnMap}
            />
          )}
          {!isEmpty && (
            <IconButton
              icon={faPlus}
              label={t('lists.detail.addPlaces')}
              onPress={openPlacesSheet}
            />
          )}
          <IconButton
            icon={faEllipsis}
            label={t('common.more')}
            onPress={() => setOpenSheet('menu')}
          />
        </NavigationHeader>
      }
      footer={
        !isEmpty && (
          <Button
            label={t('lists.share.action')}
            icon={faArrowUpFromBracket}
            onPress={shareList}
          />
        )
      }
    >
      {isEmpty ? (
        <>
          {listHeader}
          <EmptyState
            title={t('lists.detail.emptyTitle')}
            message={t('lists.detail.emptyMessage')}
            emojis={['🌮', '🍝', '🍰']}
            action={{
              label: t('lists.detail.addPlaces'),
              onPress: openPlacesSheet,
            }}
          />
        </>
      ) : (
        <ReorderablePlaces
          places={places}
          header={listHeader}
          onOpen={placeId => navigation.navigate('PlaceDetail', { placeId })}
          onMove={movePlace}
          onRemove={removePlace}
        />
      )}
      <ListMenu
        list={list}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      />
      {openSheet === 'places' && (
        <AddPlacesSheet list={list} onClose={closeSheet} />
      )}
    </Screen>
  );
}
