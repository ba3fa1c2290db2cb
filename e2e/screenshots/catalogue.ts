import { test } from '../support/fixtures';
import type { SceneContext, Scenes, StateOptions } from './scene';
import { importPlacesScenes } from './scenes/importPlaces';
import { backupScenes } from './scenes/backup';
import { appearanceScenes } from './scenes/appearance';
import { settingsScenes } from './scenes/settings';
import { paywallScenes } from './scenes/paywall';
import { recapScenes } from './scenes/recap';
import { statsScenes } from './scenes/stats';
import { importListScenes } from './scenes/importList';
import { listScenes } from './scenes/lists';
import { decideScenes } from './scenes/decide';
import { diaryScenes } from './scenes/diary';
import { launchScenes } from './scenes/launch';
import { mapScenes } from './scenes/map';
import { onboardingScenes } from './scenes/onboarding';
import { placeDetailScenes } from './scenes/placeDetail';
import { placeScenes } from './scenes/places';
import { visitScenes } from './scenes/visits';
import { scrollToText } from './steps';

const SCENES_BY_FEATURE: Record<string, Scenes> = {
  onboarding: onboardingScenes,
  launch: launchScenes,
  map: mapScenes,
  places: placeScenes,
  diary: diaryScenes,
  detail: placeDetailScenes,
  visits: visitScenes,
  decide: decideScenes,
  lists: listScenes,
  importList: importListScenes,
  stats: statsScenes,
  recap: recapScenes,
  paywall: paywallScenes,
  settings: settingsScenes,
  appearance: appearanceScenes,
  backup: backupScenes,
  importPlaces: importPlacesScenes,
};

export interface RecordedState
  extends Omit<SceneContext, 'recordState'>, StateOptions {
  feature: string;
  stateName: string;
}

/** Declares one test for each scene, tagged `@<feature>`, which passes each of its states to `handleState`. */
export function declareSceneTests(
  handleState: (state: RecordedState) => Promise<void>,
): void {
  for (const [feature, scenes] of Object.entries(SCENES_BY_FEATURE)) {
    for (const [title, playScene] of Object.entries(scenes)) {
      test(`${feature}: ${title}`, { tag: `@${feature}` }, ({ phone, page }) =>
        playScene({
          phone,
          page,
          recordState: (stateName, { topText } = {}) =>
            test.step(stateName, async () => {
              if (topText) {
                await scrollToText(page, topText);
              }
              await handleState({ phone, page, feature, stateName, topText });
            }),
        }),
      );
    }
  }
}
