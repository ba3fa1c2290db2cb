import type { Entitlement } from '../../domain/entitlement';
import { replaceEntitlement } from '../../storage/repositories/entitlement';
import { commitChange } from '../commitChange';
import type { Diary } from '../diary';

export async function saveEntitlement(
  diary: Diary,
  entitlement: Entitlement,
): Promise<void> {
  await commitChange(diary, async ({ connection }) => {
    await replaceEntitlement(connection, entitlement);
    return { entitlement: true };
  });
}
