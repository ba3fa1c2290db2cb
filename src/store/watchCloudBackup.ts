import type { Unsubscribe } from '../services/device';
import type { Diary, DiaryData } from './diary';
import { runInBackground } from './runInBackground';

/** The diary is excluded until the user opts in. */
function isExcluded({ settings }: DiaryData): boolean {
  return settings.isIncludedInCloudBackup !== true;
}

/** Sets the diary directory's iCloud backup flag at launch and whenever the setting changes. */
export function watchCloudBackup({ services, store }: Diary): Unsubscribe {
  const { fileSystem } = services;

  function applyFlag(state: DiaryData) {
    runInBackground(
      fileSystem.setExcludedFromCloudBackup(
        fileSystem.diaryDirectory,
        isExcluded(state),
      ),
    );
  }

  applyFlag(store.getState());
  return store.subscribe((state, previousState) => {
    if (isExcluded(state) !== isExcluded(previousState)) {
      applyFlag(state);
    }
  });
}
