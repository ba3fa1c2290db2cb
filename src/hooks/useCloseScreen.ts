import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { RootStackParamList } from '../navigation/types';

type RouteName = keyof RootStackParamList;

/** A route of the root stack. One without a `key` is a new screen. */
export type StackRoute = {
  [Name in RouteName]: {
    key?: string;
    name: Name;
    params?: RootStackParamList[Name];
  };
}[RouteName];

/**
 * Returns a function that closes the calling screen after an awaited write or prompt. By then a
 * link can have opened another screen, on which `goBack`, `replace` and `popTo` would act.
 *
 * `updateRoutes` maps the routes beneath the screen to the routes that remain. Routes above the
 * screen stay above them. Nothing happens if the screen has already closed.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const { key } = useRoute();

  return (updateRoutes = (routesBeneath: StackRoute[]) => routesBeneath) => {
    const state = navigation.getState();
    const index = state?.routes.findIndex(route => route.key === key) ?? -1;
    if (!state || index === -1) {
      return;
    }
    const routes = [
      ...updateRoutes(state.routes.slice(0, index) as StackRoute[]),
      ...state.routes.slice(index + 1),
    ];
    navigation.dispatch(
      CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
    );
  };
}
