import { seedPro } from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { changeAppIcon, changeTheme } from './appearance';
import { updateSettings } from './settings';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

it('refuses a Pro theme on the free tier', async () => {
  await expect(changeTheme(diary, 'plum')).rejects.toThrow('requires Pro');
});

it('refuses a Pro icon on the free tier', async () => {
  await expect(changeAppIcon(diary, 'basil')).rejects.toThrow('requires Pro');
});

it('returns to the default icon without Pro', async () => {
  await updateSettings(diary, { icon: 'basil' });

  await changeAppIcon(diary, 'classic');

  expect(diary.store.getState().settings.icon).toBe('classic');
});

it('keeps the setting when the system refuses the icon', async () => {
  await seedPro(diary);
  jest
    .spyOn(diary.services.appIcon, 'setIcon')
    .mockRejectedValue(new Error('refused'));

  await expect(changeAppIcon(diary, 'basil')).rejects.toThrow('refused');
  expect(diary.store.getState().settings.icon).toBe('classic');
});

it('restores the previous icon when the setting cannot be saved', async () => {
  await seedPro(diary);
  await setWritesFailing(diary, true);
  const setIcon = jest.spyOn(diary.services.appIcon, 'setIcon');

  await Promise.allSettled([changeAppIcon(diary, 'basil')]);

  expect(setIcon.mock.calls).toEqual([['basil'], ['classic']]);
});
