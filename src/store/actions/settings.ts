import { settingsSchema, type Settings } from '../../domain/settings';
import { writeSettings } from '../../storage/repositories/settings';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';

const settingsUpdateSchema = settingsSchema.partial();

export async function updateSettings(
  diary: Diary,
  settings: Partial<Settings>,
): Promise<void> {
  const validSettings = settingsUpdateSchema.parse(settings);
  await commitChange(diary, async ({ connection }) => {
    await writeSettings(connection, validSettings);
    return { settings: true };
  });
}

/** Also stores the device's currency, so that a later change of region does not change the default. */
export function completeOnboarding(diary: Diary): Promise<void> {
  const { currency } = diary.store.getState().settings;
  return updateSettings(diary, { hasCompletedOnboarding: true, currency });
}
