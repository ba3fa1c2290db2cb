import { DIARY_DATABASE_NAME } from '../../services/database';
import type { Services } from '../../services/services';
import { createTemporaryDirectory } from '../../storage/temporaryFiles';

/** Shares a copy of the database file, and of its write-ahead log if it has one. */
export async function shareDatabase({
  fileSystem,
  shareSheet,
}: Services): Promise<void> {
  const entries = await fileSystem.listDirectory(fileSystem.diaryDirectory);
  const databaseFiles = entries.filter(entry =>
    [DIARY_DATABASE_NAME, `${DIARY_DATABASE_NAME}-wal`].includes(entry.name),
  );
  if (databaseFiles.length === 0) {
    throw new Error(`diaryDirectory has no ${DIARY_DATABASE_NAME}.`);
  }
  const directory = await createTemporaryDirectory(fileSystem);
  for (const { name, path } of databaseFiles) {
    await fileSystem.copyFile(path, `${directory}/${name}`);
  }
  await shareSheet.shareFiles(
    databaseFiles.map(({ name }) => `${directory}/${name}`),
    'application/octet-stream',
  );
}
