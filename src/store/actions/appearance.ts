import type { AppIconName, ThemeName } from '../../domain/appearance';
import { isProActive } from '../../domain/entitlement';
import type { Diary } from '../diary';
import { updateSettings } from './settings';

function assertUnlocked(diary: Diary, name: ThemeName | AppIconName): void {
  const { entitlement } = diary.store.getState();
  if (
    name !== 'classic' &&
    !isProActive(entitlement, diary.services.clock.now())
  ) {
    throw new Error(`Selecting "${name}" requires Pro.`);
  }
}

/** Without Pro, rejects any theme but the default. */
export async function changeTheme(
  diary: Diary,
  theme: ThemeName,
): Promise<void> {
  assertUnlocked(diary, theme);
  await updateSettings(diary, { theme });
}

/** Without Pro, rejects any icon but the default. After a failure, the previous icon stays. */
export async function changeAppIcon(
  diary: Diary,
  icon: AppIconName,
): Promise<void> {
  assertUnlocked(diary, icon);
  const previousIcon = diary.store.getState().settings.icon;
  await diary.services.appIcon.setIcon(icon);
  try {
    await updateSettings(diary, { icon });
  } catch (error) {
    await diary.services.appIcon.setIcon(previousIcon);
    throw error;
  }
}
