import { z } from 'zod';

export const environment = z
  .object({
    CI: z.string().optional(),
    PATH: z.string(),
    /** The browser's executable. Without it, Chromium is looked up on `PATH`. */
    CHROMIUM_PATH: z.string().optional(),
    /** The address of a running preview. Without it, the tests build and serve their own. */
    PREVIEW_URL: z.string().optional(),
    /** A regular expression that selects screenshot variants by name, such as `390-light|320-dark`. */
    SCREENSHOT_VARIANTS: z.string().default(''),
  })
  .parse(process.env);
