import type { PreviewControls } from '../device/controls';
import { useDeviceRecords } from '../device/records';
import { scenario } from '../device/scenario';
import { installEmojiFont } from '../emojiFont';
import { mountRoot } from '../mountRoot';
import { createPreviewServices } from '../services/createPreviewServices';
import { openVolume } from '../services/volume';
import { shouldStartApp, startApp } from './appProcess';
import { createControls } from './createControls';
import { installKeyboardAccess } from './keyboardAccess';
import { Phone } from './Phone';
import { installTextScaling } from './textScaling';
import './phone.css';

const FONT_FAMILIES = [
  'Inter-Regular',
  'Inter-Medium',
  'Inter-SemiBold',
  'Inter-Bold',
];

/** A phone has its fonts before the first layout. */
function loadFonts(): Promise<unknown> {
  return Promise.all(
    FONT_FAMILIES.map(family => document.fonts.load(`1em ${family}`)),
  );
}

async function bootPhone(): Promise<PreviewControls> {
  installEmojiFont();
  installKeyboardAccess();
  installTextScaling();
  const [volume] = await Promise.all([openVolume(), loadFonts()]);
  const services = createPreviewServices(volume);
  const controls = createControls(services, volume);

  if (!useDeviceRecords.getState().isProvisioned) {
    if (scenario === 'sample') {
      const { createSampleDiary } =
        await import('../../sampleDiary/createSampleDiary');
      await controls.seedDiary(createSampleDiary(services.clock.now()));
    } else if (scenario === 'large') {
      const { installLargeDiary } =
        await import('../../largeDiary/installLargeDiary');
      await installLargeDiary(services, volume);
    }
    useDeviceRecords.setState({ isProvisioned: true });
  }
  if (shouldStartApp()) {
    await startApp();
  }
  mountRoot(<Phone services={services} controls={controls} />);
  return controls;
}

window.previewControls = bootPhone();
