export const MAX_DISH_NAME_LENGTH = 80;

export interface Dish {
  name: string;
  /** The user would order it again. */
  again: boolean;
}

export type MediaKind = 'photo' | 'video';

/** File names are relative to the media directory. */
export interface Media {
  id: string;
  kind: MediaKind;
  fileName: string;
  thumbnailFileName: string;
  width: number;
  height: number;
  durationSec: number | null;
}

export interface Visit {
  id: string;
  placeId: string;
  /** Local time with its UTC offset, such as `2026-12-31T23:30:00-06:00`. */
  date: string;
  dishes: Dish[];
  personIds: string[];
  /** Hundredths of `currency`; null when no amount was entered. */
  spent: number | null;
  /** An ISO 4217 code. */
  currency: string;
  note: string;
  media: Media[];
  createdAt: string;
}

export function getMediaFileNames(media: readonly Media[]): string[] {
  return media.flatMap(item => [item.fileName, item.thumbnailFileName]);
}
