import { createSharedStore } from '../device/createSharedStore';

export const SCREEN_SIZES = {
  small: { width: 320, height: 640 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

/** An iframe's `color-scheme` sets `prefers-color-scheme` inside it. */
export const COLOR_SCHEMES = {
  system: 'light dark',
  light: 'light',
  dark: 'dark',
};

interface Display {
  screenSize: keyof typeof SCREEN_SIZES;
  colorScheme: keyof typeof COLOR_SCHEMES;
}

export const useDisplay = createSharedStore<Display>('display', {
  screenSize: 'medium',
  colorScheme: 'system',
});
