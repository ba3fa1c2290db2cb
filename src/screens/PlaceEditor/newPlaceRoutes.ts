import type { StackRoute } from '../../hooks/useCloseScreen';

/** Returns to the visit editor among `routes` and hands it `placeId`. */
export function popToVisitEditor(
  routes: StackRoute[],
  placeId: string,
): StackRoute[] {
  const index = routes.map(route => route.name).lastIndexOf('VisitEditor');
  const editor = routes[index];
  return editor?.name === 'VisitEditor'
    ? [
        ...routes.slice(0, index),
        { ...editor, params: { ...editor.params, placeId } },
      ]
    : routes;
}

/** Returns to the Map and focuses `placeId`. If that would close another editor, it closes only Add place. */
export function popToMap(routes: StackRoute[], placeId: string): StackRoute[] {
  if (
    routes.some(({ name }) => name === 'VisitEditor' || name === 'PlaceEditor')
  ) {
    return routes.at(-1)?.name === 'AddPlace' ? routes.slice(0, -1) : routes;
  }
  return [
    {
      ...routes[0],
      name: 'Tabs',
      params: { screen: 'Map', params: { focusedPlaceId: placeId } },
    },
  ];
}
