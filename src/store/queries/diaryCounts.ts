import type { DiaryCounts } from '../../domain/backup/dump';
import { selectDiaryCounts } from '../../storage/dumpRows';
import type { Diary } from '../diary';

export function getDiaryCounts(diary: Diary): Promise<DiaryCounts> {
  return diary.database.runExclusive(selectDiaryCounts);
}
