import type { Services } from '../../src/services/services';
import { runTransaction } from '../../src/storage/database';
import { insertLists } from '../../src/storage/repositories/lists';
import { insertPeople } from '../../src/storage/repositories/people';
import { insertPlaces } from '../../src/storage/repositories/places';
import { updateAllPlaceSummaries } from '../../src/storage/repositories/placeSummaries';
import {
  insertComparisons,
  insertRanks,
} from '../../src/storage/repositories/ranking';
import { writeSettings } from '../../src/storage/repositories/settings';
import { insertVisits } from '../../src/storage/repositories/visits';
import { openDiary } from '../../src/store/openDiary';
import type { GeneratedDiary } from './generateDiary';
import { HOME_CITY } from './vocabulary';

/** Writes the rows of `generated`, but not its media files, into an empty diary. */
export async function writeGeneratedDiary(
  services: Services,
  generated: GeneratedDiary,
): Promise<void> {
  const result = await openDiary(services);
  if (!result.ok) {
    throw new Error(`openDiary failed with "${result.error}".`);
  }
  await result.value.database.runExclusive(connection =>
    runTransaction(connection, async () => {
      await insertPlaces(connection, generated.places);
      await insertRanks(connection, generated.ranking, 0);
      await insertComparisons(connection, generated.comparisons);
      await insertPeople(connection, generated.people);
      await insertVisits(connection, generated.visits);
      await insertLists(connection, generated.lists);
      await updateAllPlaceSummaries(connection);
      await writeSettings(connection, {
        hasCompletedOnboarding: true,
        isIncludedInCloudBackup: false,
        mapCamera: { center: HOME_CITY.center, zoom: 13 },
      });
    }),
  );
}
