import type { Coordinates } from './geo';

export const CATEGORIES = ['restaurant', 'cafe', 'bar'] as const;
export const PLACE_STATUSES = ['been', 'want'] as const;
export const PRICES = [1, 2, 3, 4] as const;

/** The name of a shared or imported place that has none. */
export const UNNAMED_PLACE_NAME = 'Dropped pin';

export const MAX_PLACE_NAME_LENGTH = 80;
export const MAX_AREA_NAME_LENGTH = 120;
export const MAX_CUISINE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 2000;
/** Merging and importing can make a place's note longer than a typed one. Android cannot read a row over 2 MB. */
export const MAX_STORED_NOTE_LENGTH = 100_000;

export type Category = (typeof CATEGORIES)[number];
export type PlaceStatus = (typeof PLACE_STATUSES)[number];
export type Price = (typeof PRICES)[number];

export type Avatar =
  { kind: 'emoji'; emoji: string } | { kind: 'photo'; fileName: string };

/** The fields that a form, a share or an import supplies. */
export interface PlaceDraft {
  name: string;
  /** Null means "Needs a pin". */
  location: Coordinates | null;
  /** An approximate position that only centres the pin screen. */
  locationHint: Coordinates | null;
  category: Category;
  cuisines: string[];
  price: Price | null;
  status: PlaceStatus;
  areaName: string | null;
  /** The provider's id, else the normalized name with its address or city. */
  sourceRef: string | null;
  sourceUrl: string | null;
  note: string;
}

/** A place as it is stored. Its rank is its index in the diary's `ranking`. */
export interface PlaceRecord extends PlaceDraft {
  id: string;
  avatar: Avatar | null;
  createdAt: string;
  updatedAt: string;
}

/** A stored place with the summary of its visits. */
export interface Place extends PlaceRecord {
  visitCount: number;
  /** The `date` of the latest visit. */
  lastVisitDate: string | null;
  /** Everyone who came on any visit. */
  personIds: string[];
  /** The first photo of the latest visit that has one. */
  cover: { fileName: string; thumbnailFileName: string } | null;
}

export function createPlaceDraft(
  fields: Partial<PlaceDraft> & Pick<PlaceDraft, 'name'>,
): PlaceDraft {
  return {
    location: null,
    locationHint: null,
    category: 'restaurant',
    cuisines: [],
    price: null,
    status: 'want',
    areaName: null,
    sourceRef: null,
    sourceUrl: null,
    note: '',
    ...fields,
  };
}
