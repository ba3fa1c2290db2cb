import { z } from 'zod';
import { APP_ICON_NAMES, THEME_NAMES } from './appearance';
import { currencySchema } from './schemas';

export const settingsSchema = z.object({
  currency: currencySchema,
  theme: z.enum(THEME_NAMES),
  icon: z.enum(APP_ICON_NAMES),
  lastBackupAt: z.string().nullable(),
  hasCompletedOnboarding: z.boolean(),
  /** Where the map was left. */
  mapCamera: z
    .object({
      center: z.object({ lat: z.number(), lng: z.number() }),
      zoom: z.number(),
    })
    .nullable(),
  comfortCuisines: z.array(z.string()),
  adventurousCuisines: z.array(z.string()),
  /** The "Include in iPhone backups" switch; null until the user has been asked. */
  isIncludedInCloudBackup: z.boolean().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(deviceCurrency: string): Settings {
  return {
    currency: currencySchema.catch('USD').parse(deviceCurrency),
    theme: 'classic',
    icon: 'classic',
    lastBackupAt: null,
    hasCompletedOnboarding: false,
    mapCamera: null,
    comfortCuisines: [
      'American',
      'Barbecue',
      'Brunch',
      'Burgers',
      'Chinese',
      'Italian',
      'Mexican',
      'Pizza',
      'Ramen',
    ],
    adventurousCuisines: [
      'Ethiopian',
      'Filipino',
      'Georgian',
      'Indonesian',
      'Korean',
      'Moroccan',
      'Peruvian',
      'Sichuan',
      'Thai',
      'Vietnamese',
    ],
    isIncludedInCloudBackup: null,
  };
}
