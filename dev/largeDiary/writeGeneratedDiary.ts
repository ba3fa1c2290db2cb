import type { Services } from '../../src/services/services';
import { runTransaction } from '../../src/storage/database';
import { insertDiaryRecords } from '../../src/storage/dumpRows';
import { updateAllPlaceSummaries } from '../../src/storage/repositories/placeSummaries';
import { writeSettings } from '../../src/storage/repositories/settings';
import { openDiary } from '../../src/store/openDiary';
import { requireValue } from '../requireValue';
import type { GeneratedDiary } from './generateDiary';
import { HOME_CITY } from './vocabulary';

/** Writes the rows of `generated`, but not its media files, into an empty diary. */
export async function writeGeneratedDiary(
  services: Services,
  generated: GeneratedDiary,
): Promise<void> {
  const { database } = requireValue(await openDiary(services));
  await database.runExclusive(connection =>
    runTransaction(connection, async () => {
      await insertDiaryRecords(connection, generated);
      await updateAllPlaceSummaries(connection);
      await writeSettings(connection, {
        hasCompletedOnboarding: true,
        isIncludedInCloudBackup: false,
        mapCamera: { center: HOME_CITY.center, zoom: 13 },
      });
    }),
  );
}
