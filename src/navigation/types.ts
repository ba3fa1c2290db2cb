import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../domain/entitlement';
import type { PlaceDraft } from '../domain/place';

// Routes carry ids, and screens read the records from the store.

export type TabParamList = {
  /** `focusedPlaceId` moves the map to that place and opens its preview; `fittedPlaceIds` shows all of those places, with `listIds` as the list filter. */
  Map:
    | { focusedPlaceId?: string; fittedPlaceIds?: string[]; listIds?: string[] }
    | undefined;
  Diary: undefined;
  Decide: undefined;
  Lists: undefined;
  Stats: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** With `isForVisit`, saving returns the place to the open visit editor. */
  AddPlace: { query?: string; isForVisit?: boolean } | undefined;
  /** Edits the place `placeId`, or adds a new one that starts from `draft`. */
  PlaceEditor:
    { placeId: string } | { draft: Partial<PlaceDraft>; isForVisit?: boolean };
  /** Pins `placeId`; without it, steps through every place that needs a pin. */
  Pin: { placeId?: string } | undefined;
  PlaceDetail: { placeId: string };
  /** Ranks or re-ranks each of `placeIds` in turn. */
  Ranking: { placeIds: string[] };
  /**
   * Edits `visitId`, or logs a visit to `placeId`; with neither, to the nearest place.
   * `isRestartRequested` replaces an open editor that has no changes with a new one.
   */
  VisitEditor:
    | { visitId?: string; placeId?: string; isRestartRequested?: boolean }
    | undefined;
  MediaViewer: { visitId: string; mediaIndex: number };

  ListDetail: { listId: string };
  /** `text` is a list link or a message that contains one. */
  ImportList: { text: string };
  Recap: { year: number };
  ImportPlaces: undefined;

  Settings: undefined;
  Appearance: undefined;
  People: undefined;
  Backup: undefined;
  Privacy: undefined;
  Credits: undefined;
  /** The paywall leads with `feature`. */
  Paywall: { feature?: ProFeature } | undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>;

export type TabScreenProps<Route extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Route>,
    RootScreenProps<keyof RootStackParamList>
  >;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
