import { formatPlacesCsv, formatVisitsCsv } from '../../domain/csvExport';
import { selectAllVisits } from '../../storage/repositories/visits';
import { assertPro } from '../assertPro';
import type { Diary } from '../diary';
import { createOutputFile, type OutputFile } from './outputFiles';

export type CsvSubject = 'places' | 'visits';

/** Rejects without Pro. */
export async function exportCsv(
  diary: Diary,
  subject: CsvSubject,
): Promise<OutputFile> {
  assertPro(diary, 'export');
  const text = await diary.database.runExclusive(async connection => {
    const state = diary.store.getState();
    return subject === 'places'
      ? formatPlacesCsv(state)
      : formatVisitsCsv(state, await selectAllVisits(connection));
  });
  return createOutputFile(diary, subject, 'csv', path =>
    diary.services.fileSystem.writeText(path, text),
  );
}
