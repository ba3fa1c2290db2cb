import type { AppIconName, ThemeName } from '../../domain/appearance';
import { assertPro } from '../assertPro';
import type { Diary } from '../diary';
import { updateSettings } from './settings';

/** Without Pro, rejects any theme but the default. */
export async function changeTheme(
  diary: Diary,
  theme: ThemeName,
): Promise<void> {
  if (theme !== 'classic') {
    assertPro(diary, 'themes');
  }
  await updateSettings(diary, { theme });
}

/** Without Pro, rejects any icon but the default. After a failure, the previous icon stays. */
export async function changeAppIcon(
  diary: Diary,
  icon: AppIconName,
): Promise<void> {
  if (icon !== 'classic') {
    assertPro(diary, 'icons');
  }
  const previousIcon = diary.store.getState().settings.icon;
  await diary.services.appIcon.setIcon(icon);
  try {
    await updateSettings(diary, { icon });
  } catch (error) {
    await diary.services.appIcon.setIcon(previousIcon);
    throw error;
  }
}
