import Database from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { UNITS_PER_DEGREE } from '../../src/storage/gazetteer/format';
import { getCell, IDS_PER_CELL } from '../../src/storage/gazetteer/grid';
import { getNameKeys } from './nameKeys';
import { getRegion } from './regions';
import type { SourceRecord, Sources } from './sources';

const SCHEMA = `
CREATE TABLE regions (
  id INTEGER PRIMARY KEY,
  city_id INTEGER,
  city_name TEXT,
  description TEXT NOT NULL,
  region_key TEXT NOT NULL
);
CREATE TABLE areas (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  lat INTEGER NOT NULL,
  lng INTEGER NOT NULL,
  population INTEGER NOT NULL,
  region_id INTEGER NOT NULL
);
CREATE TABLE names (
  tier INTEGER NOT NULL,
  name_key TEXT NOT NULL,
  area_id INTEGER NOT NULL,
  PRIMARY KEY (tier, name_key, area_id)
) WITHOUT ROWID;`;

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function assignIds(
  records: readonly SourceRecord[],
): Map<SourceRecord, number> {
  const ids = new Map<SourceRecord, number>();
  const countsByCell = new Map<number, number>();
  for (const record of records) {
    const cell = getCell(record);
    const sequence = countsByCell.get(cell) ?? 0;
    if (sequence === IDS_PER_CELL) {
      throw new Error(
        `Cell ${cell} has more than IDS_PER_CELL (${IDS_PER_CELL}) areas`,
      );
    }
    countsByCell.set(cell, sequence + 1);
    ids.set(record, cell * IDS_PER_CELL + sequence);
  }
  return ids;
}

/** Replaces the file at `outputPath`. */
export function writeDatabase(
  outputPath: string,
  records: readonly SourceRecord[],
  parentCities: Map<SourceRecord, SourceRecord>,
  sources: Sources,
): void {
  const areaIds = assignIds(records);
  const regionIds = new Map<string, number | bigint>();

  rmSync(outputPath, { force: true });
  const database = new Database(outputPath);
  // A WAL database cannot be opened in a read-only directory, such as the iOS app bundle.
  database.pragma('journal_mode = DELETE');
  database.exec(SCHEMA);
  const insertRegion = database.prepare(
    'INSERT INTO regions VALUES (NULL, ?, ?, ?, ?)',
  );
  const insertArea = database.prepare(
    'INSERT INTO areas VALUES (?, ?, ?, ?, ?, ?)',
  );
  const insertName = database.prepare('INSERT INTO names VALUES (?, ?, ?)');

  function findOrInsertRegion(record: SourceRecord): number | bigint {
    const parentCity = parentCities.get(record);
    const { description, regionKey } = getRegion(record, parentCity, sources);
    const values = [
      parentCity ? areaIds.get(parentCity) : null,
      parentCity?.name ?? null,
      description,
      regionKey,
    ];
    const identity = JSON.stringify(values);
    const regionId =
      regionIds.get(identity) ?? insertRegion.run(values).lastInsertRowid;
    regionIds.set(identity, regionId);
    return regionId;
  }

  database.transaction(() => {
    for (const [record, areaId] of areaIds) {
      insertArea.run(
        areaId,
        record.name,
        toUnits(record.lat),
        toUnits(record.lng),
        record.population,
        findOrInsertRegion(record),
      );
      for (const [nameKey, tier] of getNameKeys(record)) {
        insertName.run(tier, nameKey, areaId);
      }
    }
  })();
  database.exec('VACUUM');
  database.close();
}
