import type { RootScreenProps } from '../../navigation/types';

/** Leaves the editor for the detail screen of `placeId`, with Ranking above it if `needsRanking`. */
export function showSavedVisit(
  navigation: RootScreenProps<'VisitEditor'>['navigation'],
  placeId: string,
  needsRanking: boolean,
): void {
  const { routes, index } = navigation.getState();
  const { name, params = {} } = routes[index - 1] ?? {};
  const isDetailBeneath =
    name === 'PlaceDetail' && 'placeId' in params && params.placeId === placeId;
  if (isDetailBeneath) {
    navigation.goBack();
  } else {
    navigation.replace('PlaceDetail', { placeId });
  }
  if (needsRanking) {
    navigation.navigate('Ranking', { placeIds: [placeId] });
  }
}
