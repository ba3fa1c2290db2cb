import type { ProPlan } from '../../src/domain/entitlement';
import type { PlaceDraft } from '../../src/domain/place';
import type { Settings } from '../../src/domain/settings';
import type { Dish } from '../../src/domain/visit';
import type { FoodName } from './images/foods';

export interface VisitSeed {
  /** Local time with its UTC offset, such as `2026-05-09T19:30:00-05:00`. */
  date: string;
  dishes?: Dish[];
  /** The people are created from these names. */
  companions?: string[];
  /** Hundredths of `currency`. */
  spent?: number;
  /** Defaults to the diary's currency. */
  currency?: string;
  note?: string;
  /** One generated photo for each name. */
  photos?: FoodName[];
}

/**
 * `status` defaults to Been if the place is ranked or has visits, else to Want.
 * `location` defaults to a point of its own in Chicago, over 1 km from the default device position.
 */
export interface PlaceSeed extends Partial<PlaceDraft> {
  name: string;
  /** ISO 8601; defaults to the clock's time. */
  createdAt?: string;
  visits?: VisitSeed[];
}

/** A diary as plain data. Writing it also completes onboarding. */
export interface DiarySeed {
  /** Best first. */
  rankedPlaces?: PlaceSeed[];
  /** Want places, and Been places that are still to be ranked. */
  places?: PlaceSeed[];
  lists?: { name: string; placeNames: string[] }[];
  proPlan?: ProPlan;
  settings?: Partial<Settings>;
}
