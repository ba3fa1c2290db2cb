import { useCloseScreen, type StackRoute } from './useCloseScreen';

/**
 * Returns a function that goes back after an edit and opens `addedRoutes`. A merge can have
 * replaced the edited place, so a Place detail screen beneath is switched to `placeId`.
 */
export function useReturnFromPlaceEdit() {
  const closeScreen = useCloseScreen();
  return (placeId: string, addedRoutes: StackRoute[] = []) =>
    closeScreen(routes => {
      const topRoute = routes.at(-1);
      return topRoute?.name === 'PlaceDetail'
        ? [
            ...routes.slice(0, -1),
            { ...topRoute, params: { placeId } },
            ...addedRoutes,
          ]
        : [...routes, ...addedRoutes];
    });
}
