import { useIsRouteOpen, type RouteName } from '../useIsRouteOpen';
import { useInbox } from './useInbox';
import { useIncomingLinks } from './useIncomingLinks';

/** Screens that the user finishes before a prompt about a shared place interrupts. */
const TASK_ROUTES: readonly RouteName[] = [
  'AddPlace',
  'Backup',
  'ImportList',
  'ImportPlaces',
  'Paywall',
  'Pin',
  'PlaceEditor',
  'Ranking',
  'VisitEditor',
];

function ExternalEventHandlers() {
  useIncomingLinks(useIsRouteOpen(['VisitEditor']));
  useInbox(useIsRouteOpen(TASK_ROUTES));
  return null;
}

/** Handles links, the widget, voice and shared places. They all wait until onboarding is finished. */
export function ExternalEvents() {
  return useIsRouteOpen(['Tabs']) ? <ExternalEventHandlers /> : null;
}
