import type { Coordinates } from '../../domain/geo';
import type {
  Avatar,
  Category,
  Place,
  PlaceRecord,
  PlaceStatus,
  Price,
} from '../../domain/place';
import type { SqlConnection } from '../../services/database';
import { insertRows, selectRows, selectRowsByIds, updateRow } from '../sql';
import {
  selectAllPlaceSummaries,
  selectPlaceSummaries,
  type PlaceSummaryRow,
} from './placeSummaries';

interface PlaceRow {
  id: string;
  name: string;
  lat: number | null;
  lng: number | null;
  hint_lat: number | null;
  hint_lng: number | null;
  category: Category;
  cuisines: string;
  price: Price | null;
  status: PlaceStatus;
  area_name: string | null;
  source_ref: string | null;
  source_url: string | null;
  avatar_emoji: string | null;
  avatar_file_name: string | null;
  note: string | null;
  created_at: string;
  updated_at: string;
}

function readCoordinates(
  lat: number | null,
  lng: number | null,
): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

function readAvatar(row: PlaceRow): Avatar | null {
  if (row.avatar_file_name !== null) {
    return { kind: 'photo', fileName: row.avatar_file_name };
  }
  return row.avatar_emoji === null
    ? null
    : { kind: 'emoji', emoji: row.avatar_emoji };
}

function readCover(summary?: PlaceSummaryRow): Place['cover'] {
  const [fileName, thumbnailFileName] =
    summary?.cover_file_names?.split('/') ?? [];
  return fileName && thumbnailFileName ? { fileName, thumbnailFileName } : null;
}

function readPlace(row: PlaceRow, summary?: PlaceSummaryRow): Place {
  return {
    id: row.id,
    name: row.name,
    location: readCoordinates(row.lat, row.lng),
    locationHint: readCoordinates(row.hint_lat, row.hint_lng),
    category: row.category,
    cuisines: JSON.parse(row.cuisines) as string[],
    price: row.price,
    status: row.status,
    areaName: row.area_name,
    sourceRef: row.source_ref,
    sourceUrl: row.source_url,
    avatar: readAvatar(row),
    note: row.note ?? '',
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    visitCount: summary?.visit_count ?? 0,
    lastVisitDate: summary?.last_visit_date ?? null,
    personIds: summary?.person_ids?.split(',') ?? [],
    cover: readCover(summary),
  };
}

function toPlaceRow(place: PlaceRecord) {
  return {
    id: place.id,
    name: place.name,
    lat: place.location?.lat ?? null,
    lng: place.location?.lng ?? null,
    hint_lat: place.locationHint?.lat ?? null,
    hint_lng: place.locationHint?.lng ?? null,
    category: place.category,
    cuisines: JSON.stringify(place.cuisines),
    price: place.price,
    status: place.status,
    area_name: place.areaName,
    source_ref: place.sourceRef,
    source_url: place.sourceUrl,
    avatar_emoji: place.avatar?.kind === 'emoji' ? place.avatar.emoji : null,
    avatar_file_name:
      place.avatar?.kind === 'photo' ? place.avatar.fileName : null,
    note: place.note,
    created_at: place.createdAt,
    updated_at: place.updatedAt,
  };
}

/** Joins in JavaScript, so that a place without visits brings no summary columns across the bridge. */
function readPlaces(
  rows: readonly PlaceRow[],
  summaries: readonly PlaceSummaryRow[],
): Place[] {
  const summariesById = new Map<string, PlaceSummaryRow>();
  summaries.forEach(summary => summariesById.set(summary.place_id, summary));
  return rows.map(row => readPlace(row, summariesById.get(row.id)));
}

/** In the order in which they were added. */
export async function selectAllPlaces(
  connection: SqlConnection,
): Promise<Place[]> {
  return readPlaces(
    await selectRows(connection, 'SELECT * FROM places ORDER BY rowid'),
    await selectAllPlaceSummaries(connection),
  );
}

export async function selectPlacesByIds(
  connection: SqlConnection,
  placeIds: readonly string[],
): Promise<Place[]> {
  return readPlaces(
    await selectRowsByIds(
      connection,
      placeholders =>
        `SELECT * FROM places WHERE id IN (${placeholders}) ORDER BY rowid`,
      placeIds,
    ),
    await selectPlaceSummaries(connection, placeIds),
  );
}

export function insertPlaces(
  connection: SqlConnection,
  places: readonly PlaceRecord[],
): Promise<void> {
  return insertRows(connection, 'places', places.map(toPlaceRow));
}

export function updatePlaceRow(
  connection: SqlConnection,
  place: PlaceRecord,
): Promise<void> {
  return updateRow(connection, 'places', toPlaceRow(place));
}

/** Leaves `updated_at` unchanged. */
export function updatePlaceAreaName(
  connection: SqlConnection,
  placeId: string,
  areaName: string | null,
): Promise<void> {
  return updateRow(connection, 'places', { id: placeId, area_name: areaName });
}

/** Also deletes the place's visits, media rows and list entries. Remove its rank first. */
export async function deletePlaceRow(
  connection: SqlConnection,
  placeId: string,
): Promise<void> {
  await connection.execute('DELETE FROM places WHERE id = ?', [placeId]);
}

/** Gives the visits, list entries and comparisons of `fromPlaceId` to `toPlaceId`, without repeats. */
export async function reassignPlaceReferences(
  connection: SqlConnection,
  fromPlaceId: string,
  toPlaceId: string,
): Promise<void> {
  const statements = [
    'UPDATE visits SET place_id = ? WHERE place_id = ?',
    'UPDATE OR IGNORE list_places SET place_id = ? WHERE place_id = ?',
    'UPDATE comparisons SET winner_id = ? WHERE winner_id = ?',
    'UPDATE comparisons SET loser_id = ? WHERE loser_id = ?',
  ];
  for (const statement of statements) {
    await connection.execute(statement, [toPlaceId, fromPlaceId]);
  }
  await connection.execute(
    'DELETE FROM comparisons WHERE winner_id = ? AND loser_id = winner_id',
    [toPlaceId],
  );
}
