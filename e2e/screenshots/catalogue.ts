import { test } from '../support/fixtures';
import type { SceneContext, Scenes } from './scene';
import { onboardingScenes } from './scenes/onboarding';

const SCENES_BY_FEATURE: Record<string, Scenes> = {
  onboarding: onboardingScenes,
};

export interface RecordedState extends Omit<SceneContext, 'recordState'> {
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
          recordState: stateName =>
            test.step(stateName, () =>
              handleState({ phone, page, feature, stateName }),
            ),
        }),
      );
    }
  }
}
