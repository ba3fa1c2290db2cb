import path from 'node:path';
import { PHONE_OPTIONS } from '../support/browser';
import { environment } from '../support/environment';
import { declareSceneTests, type RecordedState } from './catalogue';
import { scrollToText } from './steps';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../out/screenshots');

const DEFAULT_DISPLAY = {
  name: '390',
  viewport: PHONE_OPTIONS.viewport,
  textScale: 1,
};
const DISPLAYS = [
  DEFAULT_DISPLAY,
  { name: '320', viewport: { width: 320, height: 640 }, textScale: 1 },
  { name: '430', viewport: { width: 430, height: 932 }, textScale: 1 },
  { ...DEFAULT_DISPLAY, name: 'large-text', textScale: 2 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const VARIANTS = DISPLAYS.flatMap(display =>
  COLOR_SCHEMES.map(colorScheme => ({
    ...display,
    colorScheme,
    name: `${display.name}-${colorScheme}`,
  })),
).filter(({ name }) => new RegExp(environment.SCREENSHOT_VARIANTS).test(name));

async function applyVariant(
  { phone, page, topText }: RecordedState,
  { viewport, textScale, colorScheme }: (typeof VARIANTS)[number],
): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await phone.updateDevice({ textScale });
  await waitUntilSettled(page);
  if (topText) {
    await scrollToText(page, topText);
    await waitUntilSettled(page);
  }
}

declareSceneTests(async state => {
  const { page, feature, stateName } = state;
  for (const variant of VARIANTS) {
    await applyVariant(state, variant);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        feature,
        `${stateName}.${variant.name}.png`,
      ),
    });
  }
  await applyVariant(state, { ...DEFAULT_DISPLAY, colorScheme: 'light' });
});
