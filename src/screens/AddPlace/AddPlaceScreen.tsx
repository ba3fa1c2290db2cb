import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { NavigationHeader } from '../../components/NavigationHeader';
import { PositionErrorBanner } from '../../components/PositionErrorBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import type { PlaceDraft } from '../../domain/place';
import {
  isPaste,
  parsePlaceQuery,
  type PlaceQuery,
} from '../../domain/placeQuery';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import type { RootScreenProps } from '../../navigation/types';
import { useDiaryState } from '../../store/DiaryContext';
import { useTheme } from '../../theme/ThemeProvider';
import { GUTTER, SPACING } from '../../theme/tokens';
import { AddPlaceTips } from './AddPlaceTips';
import { QueryRow } from './QueryRow';
import { SearchResults } from './SearchResults';

export function AddPlaceScreen({
  navigation,
  route,
}: RootScreenProps<'AddPlace'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useDiaryState(state => state.isOnline);
  const { query: initialText = '', isForVisit } = route.params ?? {};
  const [searchText, setSearchText] = useState(initialText);
  const query = parsePlaceQuery(searchText);
  const name = query.kind === 'name' ? query.name : '';
  const locator = useLocateDevice(locationHint =>
    openEditor({ name, locationHint }),
  );

  function prepareToLeave() {
    Keyboard.dismiss();
    locator.reset();
  }

  function openEditor(draft: Partial<PlaceDraft>) {
    prepareToLeave();
    navigation.navigate('PlaceEditor', { draft, isForVisit });
  }

  function openSavedPlace(placeId: string) {
    prepareToLeave();
    if (isForVisit) {
      navigation.popTo('VisitEditor', { placeId }, { merge: true });
    } else {
      navigation.navigate('PlaceDetail', { placeId });
    }
  }

  function openQuery(target: PlaceQuery) {
    if (target.kind === 'name') {
      openEditor({ name: target.name });
    } else if (target.kind === 'sharedPlace') {
      openEditor({ ...target.place, name: target.place.name ?? '' });
    } else if (target.kind === 'listLink') {
      prepareToLeave();
      navigation.navigate('ImportList', { text: target.text });
    }
  }

  function handleSearchChange(text: string) {
    setSearchText(text);
    const pasted = isPaste(searchText, text) ? parsePlaceQuery(text) : null;
    if (pasted && pasted.kind !== 'name') {
      openQuery(pasted);
    }
  }

  const header = (
    <>
      <NavigationHeader title={t('common.addPlace')} leading="cancel" />
      <SearchField
        placeholder={t('addPlace.searchPlaceholder')}
        value={searchText}
        onChangeText={handleSearchChange}
        onSubmitEditing={() => openQuery(query)}
        autoCapitalize="words"
        enterKeyHint="next"
        autoFocus
        style={styles.searchField}
      />
    </>
  );

  return (
    <Screen header={header}>
      <Card padding="rows" style={styles.actions}>
        {query.kind !== 'blank' && (
          <>
            <QueryRow query={query} onPress={() => openQuery(query)} />
            <Divider />
          </>
        )}
        <ListRow
          label={t('addPlace.hereNow')}
          description={t(
            locator.isLocating ? 'addPlace.locating' : 'addPlace.hereNowHint',
          )}
          leading={<IconCircle icon={faLocationArrow} />}
          trailing={
            locator.isLocating && <ActivityIndicator color={colors.primary} />
          }
          hasChevron={!locator.isLocating}
          onPress={locator.locate}
        />
      </Card>
      {locator.error && (
        <PositionErrorBanner error={locator.error} onRetry={locator.locate} />
      )}
      {!isOnline && (
        <Banner
          title={t('addPlace.offline.title')}
          message={t('addPlace.offline.message')}
        />
      )}
      <SearchResults
        query={name}
        onPlacePress={openSavedPlace}
        onAreaPress={area => openEditor({ locationHint: area.location })}
      />
      {query.kind === 'blank' && !isForVisit && (
        <AddPlaceTips
          onImportPress={() => navigation.replace('ImportPlaces')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: GUTTER, marginBottom: SPACING.md },
  actions: { paddingVertical: SPACING.xs },
});
