import type { SqlConnection, SqlValue } from '../../services/database';
import type { Area } from '../../services/placeSearch';
import { UNITS_PER_DEGREE } from './format';

export interface AreaRecord extends Area {
  population: number;
  /** The name followed by the parent city, if any, such as `Soho, London`. */
  label: string;
}

/** Runs a SELECT whose `clauses`, from FROM onwards, join `areas` and `regions`. */
export async function selectAreas(
  connection: SqlConnection,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<AreaRecord[]> {
  const rows = await connection.execute(
    `SELECT areas.id AS id, name, lat, lng, population, city_name, description ${clauses}`,
    parameters,
  );
  return rows.map(row => {
    const name = String(row.name);
    const cityName = row.city_name;
    return {
      id: Number(row.id),
      name,
      kind: cityName ? 'neighbourhood' : 'settlement',
      description: String(row.description),
      location: {
        lat: Number(row.lat) / UNITS_PER_DEGREE,
        lng: Number(row.lng) / UNITS_PER_DEGREE,
      },
      population: Number(row.population),
      label: cityName ? `${name}, ${cityName}` : name,
    };
  });
}
