import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { hasPin } from '../../domain/clusterPlaces';
import type { Viewport } from '../../domain/geo';
import { isAnyPlaceInView } from '../../domain/mapCamera';
import type { Place } from '../../domain/place';
import { useDiaryState } from '../../store/DiaryContext';
import { getUnpinnedPlaces } from '../../store/selectors';
import { GUTTER, SPACING } from '../../theme/tokens';

interface FilterBannerProps {
  matchingPlaces: readonly Place[];
  viewport: Viewport | null;
  onClearFilter: () => void;
  onShowMatches: () => void;
}

/** Explains why an active filter leaves no marker in view. */
function FilterBanner({
  matchingPlaces,
  viewport,
  onClearFilter,
  onShowMatches,
}: FilterBannerProps) {
  const { t } = useTranslation();
  if (!viewport || isAnyPlaceInView(matchingPlaces, viewport)) {
    return null;
  }
  const count = matchingPlaces.filter(hasPin).length;
  return count === 0 ? (
    <Banner
      title={t('map.filter.noMatchesTitle')}
      message={t('map.filter.noMatchesMessage')}
      icon={faFilter}
      action={{ label: t('map.filter.showAll'), onPress: onClearFilter }}
      isFloating
    />
  ) : (
    <Banner
      title={t('map.filter.showMatches', { count })}
      icon={faExpand}
      onPress={onShowMatches}
      isFloating
    />
  );
}

function UnpinnedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDiaryState(state => getUnpinnedPlaces(state).length);
  return (
    count > 0 && (
      <Banner
        title={t('map.needPin', { count })}
        icon={faLocationDot}
        onPress={() => navigation.navigate('Pin')}
        isFloating
      />
    )
  );
}

interface MapBannersProps extends FilterBannerProps {
  isFiltered: boolean;
  hasPreview: boolean;
}

export function MapBanners({
  isFiltered,
  hasPreview,
  ...filterProps
}: MapBannersProps) {
  const { t } = useTranslation();
  const isOnline = useDiaryState(state => state.isOnline);
  return (
    <View style={styles.banners}>
      {!isOnline && (
        <Banner
          title={t('map.offline')}
          variant="warning"
          icon={faCloud}
          isFloating
        />
      )}
      {!hasPreview &&
        (isFiltered ? <FilterBanner {...filterProps} /> : <UnpinnedBanner />)}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
});
