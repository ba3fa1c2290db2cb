import type { StackRoute } from '../../hooks/useCloseScreen';

/** The stack after a save: the detail screen of `placeId`, with Ranking above it if `needsRanking`. */
export function getSavedVisitRoutes(
  routesBeneath: StackRoute[],
  placeId: string,
  needsRanking: boolean,
): StackRoute[] {
  const routes = [...routesBeneath];
  const topRoute = routes.at(-1);
  if (
    topRoute?.name !== 'PlaceDetail' ||
    topRoute.params?.placeId !== placeId
  ) {
    routes.push({ name: 'PlaceDetail', params: { placeId } });
  }
  if (needsRanking) {
    routes.push({ name: 'Ranking', params: { placeIds: [placeId] } });
  }
  return routes;
}
