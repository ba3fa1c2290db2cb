import type { RecapCardKind } from '../domain/recap';
import type { ColorScheme } from './colors';

interface RecapPalette {
  /** The scheme whose `text` colour is readable on `gradient`. */
  scheme: ColorScheme;
  gradient: readonly [top: string, bottom: string];
  /** Highlights in the artwork. Text in `gradient[1]` is readable on it. */
  accent: string;
  /** A translucent fill for shapes that recede. */
  subtleFill: string;
}

const SUBTLE_WHITE = 'rgba(255, 255, 255, 0.13)';

/** A card looks the same in every theme and scheme, because it is shared as an image. */
export const RECAP_PALETTES: Record<RecapCardKind, RecapPalette> = {
  visits: {
    scheme: 'dark',
    gradient: ['#0B63E5', '#06246B'],
    accent: '#8FF0FF',
    subtleFill: SUBTLE_WHITE,
  },
  newPlaces: {
    scheme: 'dark',
    gradient: ['#08805C', '#033628'],
    accent: '#D9F99D',
    subtleFill: SUBTLE_WHITE,
  },
  topPlace: {
    scheme: 'dark',
    gradient: ['#5856D6', '#2A1778'],
    accent: '#FFD666',
    subtleFill: SUBTLE_WHITE,
  },
  topCuisine: {
    scheme: 'dark',
    gradient: ['#D13A17', '#7A1408'],
    accent: '#FFE8C7',
    subtleFill: SUBTLE_WHITE,
  },
  topCompanion: {
    scheme: 'dark',
    gradient: ['#C81E72', '#4F0C52'],
    accent: '#FFD3E4',
    subtleFill: SUBTLE_WHITE,
  },
  bestMonth: {
    scheme: 'light',
    gradient: ['#FFDD6B', '#FF9F2E'],
    accent: '#2B1500',
    subtleFill: 'rgba(255, 255, 255, 0.5)',
  },
};
