import { createPhotos } from '../../support/photos';
import { getButton, pressButtons } from '../../support/steps';
import { createVideo } from '../../support/videos';
import { PHOTOLESS_DIARY } from '../diaries';
import type { Scenes } from '../scene';
import { waitForText } from '../steps';

export const visitScenes: Scenes = {
  async 'logging a visit'({ phone, page, recordState }) {
    await phone.launch({
      diary: PHOTOLESS_DIARY,
      device: { isPhotoAccessAllowed: false },
    });
    await pressButtons(page, 'Log a visit');
    await getButton(page, /^Change place/).waitFor();
    await recordState('editor');
    await pressButtons(page, /^Change place/);
    await recordState('place-picker');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^The Extra/ })
      .click();
    await pressButtons(page, 'Add photos');
    await recordState('photo-access-denied');
    await pressButtons(page, 'Not now');
    await phone.updateDevice({ isPhotoAccessAllowed: true });
    await phone.chooseFiles(getButton(page, 'Add photos'), createPhotos(4));
    await waitForText(page, 'Add more photos with Pro');
    await recordState('photos-pro-locked');
    await pressButtons(page, 'Not now', 'Add Hummus', /^When/);
    await recordState('editor-filled');
    await page.getByLabel('Spent').fill('12.345');
    await pressButtons(page, 'Save visit');
    await recordState('editor-error', { topText: 'Spent' });
    await pressButtons(page, /^Currency/);
    await recordState('currency-sheet');
  },

  async 'a visit with a video, without location access'({
    phone,
    page,
    recordState,
  }) {
    await phone.launch({
      diary: { ...PHOTOLESS_DIARY, proPlan: 'yearly' },
      device: { isLocationAllowed: false },
    });
    await pressButtons(page, 'Log a visit');
    await waitForText(page, 'Where did you go?');
    await recordState('place-picker-location-denied');
    await pressButtons(page, /^Larkspindle, Caf/);
    await phone.chooseFiles(getButton(page, 'Add photos or videos'), [
      await createVideo(page),
      ...createPhotos(1),
    ]);
    await getButton(page, 'Remove photo 2').waitFor();
    await recordState('editor-video');
    await phone.updateDevice({ isDiskFull: true });
    await pressButtons(page, 'Save visit');
    await page.getByRole('alert').waitFor();
    await recordState('editor-save-failed');
    await phone.updateDevice({ isDiskFull: false });
    await pressButtons(page, 'Save visit');
    await getButton(page, /^Video 1 of 2/).waitFor();
    await recordState('timeline-video');
    await pressButtons(page, /^Video 1 of 2/, 'Pause');
    await recordState('video-viewer');
    await pressButtons(page, 'Close', /^Fri 15 January/, 'Delete visit');
    await recordState('delete-prompt');
  },
};
