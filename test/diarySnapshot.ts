import { getMediaDirectory } from '../src/storage/mediaFiles';
import { selectRows } from '../src/storage/sql';
import type { Diary } from '../src/store/diary';

interface DiarySnapshot {
  /** The rows of each table as sorted JSON. A media file's name is followed by the file's content. */
  tables: Record<string, string[]>;
  /** The name and content of each file in the media directory, sorted. */
  files: string[];
}

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function readMediaFiles({ services: { fileSystem } }: Diary) {
  const entries = await fileSystem.listDirectory(getMediaDirectory(fileSystem));
  const files = new Map<unknown, string>();
  for (const { name, path } of entries) {
    files.set(name, `${name}: ${await fileSystem.readText(path)}`);
  }
  return files;
}

/** Everything that `diary` has stored, read without the app's repositories. */
export function readSnapshot(diary: Diary): Promise<DiarySnapshot> {
  return diary.database.runExclusive(async connection => {
    const files = await readMediaFiles(diary);
    const tables: DiarySnapshot['tables'] = {};
    for (const { name } of await selectRows<{ name: string }>(
      connection,
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    )) {
      const rows = await connection.execute(`SELECT * FROM ${name}`);
      tables[name] = rows
        .map(row =>
          JSON.stringify(
            row,
            (_key, value: unknown) => files.get(value) ?? value,
          ),
        )
        .sort();
    }
    return { tables, files: [...files.values()].sort() };
  });
}

/** Masks each UUID that `baseline` lacks, so that two runs of an action have equal snapshots. */
export function maskNewIds(
  snapshot: DiarySnapshot,
  baseline: DiarySnapshot,
): DiarySnapshot {
  const knownIds = new Set(JSON.stringify(baseline).match(UUID));
  const maskLines = (lines: string[]) =>
    lines
      .map(line => line.replace(UUID, id => (knownIds.has(id) ? id : 'new-id')))
      .sort();
  return {
    tables: Object.fromEntries(
      Object.entries(snapshot.tables).map(([name, rows]) => [
        name,
        maskLines(rows),
      ]),
    ),
    files: maskLines(snapshot.files),
  };
}
