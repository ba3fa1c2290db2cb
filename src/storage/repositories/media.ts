import { appendToGroup } from '../../domain/collections';
import type { Media, MediaKind, Visit } from '../../domain/visit';
import type { SqlConnection, SqlValue } from '../../services/database';
import { insertRows, selectRows } from '../sql';

interface MediaRow {
  id: string;
  visit_id: string;
  kind: MediaKind;
  file_name: string;
  thumbnail_file_name: string;
  width: number;
  height: number;
  duration_sec: number | null;
}

/** The media of the visits whose ids the subquery `visitIdsSql` selects. */
export async function selectMediaByVisitId(
  connection: SqlConnection,
  visitIdsSql: string,
  parameters: readonly SqlValue[],
): Promise<Map<string, Media[]>> {
  const rows = await selectRows<MediaRow>(
    connection,
    `SELECT * FROM media WHERE visit_id IN (${visitIdsSql}) ORDER BY visit_id, sort_index`,
    parameters,
  );
  const mediaByVisitId = new Map<string, Media[]>();
  for (const row of rows) {
    appendToGroup(mediaByVisitId, row.visit_id, {
      id: row.id,
      kind: row.kind,
      fileName: row.file_name,
      thumbnailFileName: row.thumbnail_file_name,
      width: row.width,
      height: row.height,
      durationSec: row.duration_sec,
    });
  }
  return mediaByVisitId;
}

export function insertMedia(
  connection: SqlConnection,
  visits: readonly Visit[],
): Promise<void> {
  return insertRows(
    connection,
    'media',
    visits.flatMap(visit =>
      visit.media.map((media, sortIndex) => ({
        id: media.id,
        visit_id: visit.id,
        sort_index: sortIndex,
        kind: media.kind,
        file_name: media.fileName,
        thumbnail_file_name: media.thumbnailFileName,
        width: media.width,
        height: media.height,
        duration_sec: media.durationSec,
      })),
    ),
  );
}

const SELECT_REFERENCED_FILE_NAMES = `
  SELECT file_name AS name FROM media
  UNION ALL SELECT thumbnail_file_name FROM media
  UNION ALL SELECT avatar_file_name FROM places WHERE avatar_file_name IS NOT NULL`;

/** The name of every file that a media row or a photo avatar refers to. */
export async function selectReferencedFileNames(
  connection: SqlConnection,
): Promise<Set<string>> {
  const rows = await selectRows<{ name: string }>(
    connection,
    SELECT_REFERENCED_FILE_NAMES,
  );
  return new Set(rows.map(row => row.name));
}

export async function countReferencedFiles(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await selectRows<{ file_count: number }>(
    connection,
    `SELECT count(*) AS file_count FROM (${SELECT_REFERENCED_FILE_NAMES})`,
  );
  return row?.file_count ?? 0;
}
