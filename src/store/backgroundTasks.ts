import type { Unsubscribe } from '../services/device';
import { resolveMissingAreas } from './actions/areas';
import { removeUnreferencedMedia } from './actions/media';
import type { Diary } from './diary';
import { runInBackground } from './runInBackground';
import { watchCloudBackup } from './watchCloudBackup';
import { watchEntitlement } from './watchEntitlement';
import { watchSearchKeys } from './watchSearchKeys';
import { watchWidget } from './watchWidget';

function watchConnectivity(diary: Diary): Unsubscribe {
  return diary.services.connectivity.subscribe(isOnline => {
    diary.store.setState({ isOnline });
    runInBackground(resolveMissingAreas(diary));
  });
}

/** Starts the work that needs no screen. Returns a function that stops it. */
export function startBackgroundTasks(diary: Diary): Unsubscribe {
  runInBackground(removeUnreferencedMedia(diary));
  const subscriptions = [
    watchCloudBackup(diary),
    watchConnectivity(diary),
    watchEntitlement(diary),
    watchSearchKeys(diary),
    watchWidget(diary),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
