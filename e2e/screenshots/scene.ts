import type { Page } from '@playwright/test';
import type { Phone } from '../support/phone';

export interface StateOptions {
  /** The text to scroll to the top, at each display size. */
  topText?: string;
}

export interface SceneContext {
  phone: Phone;
  page: Page;
  /** Takes screenshots of what is on screen, or audits it. `stateName` is unique within the feature. */
  recordState: (stateName: string, options?: StateOptions) => Promise<void>;
}

/** Launches the app once and records each state that it passes through. */
export type Scene = (context: SceneContext) => Promise<void>;

/** The scenes of one feature, by title. */
export type Scenes = Record<string, Scene>;
