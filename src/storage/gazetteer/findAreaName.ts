import { getDistanceMeters, type Coordinates } from '../../domain/geo';
import type { SqlConnection } from '../../services/database';
import { selectAreas, type AreaRecord } from './areaRows';
import { getCityRadiusMeters, MAX_CITY_RADIUS_METERS } from './format';
import { getCellRanges, IDS_PER_CELL } from './grid';

const NEIGHBOURHOOD_RADIUS_METERS = 1500;

/** Many neighbourhoods have no recorded population, and a borough must not outweigh its parts. */
const MIN_WEIGHTED_POPULATION = 10_000;
const MAX_WEIGHTED_POPULATION = 100_000;

interface Candidate extends AreaRecord {
  distanceMeters: number;
}

async function selectCandidates(
  connection: SqlConnection,
  center: Coordinates,
  radiusMeters: number,
): Promise<Candidate[]> {
  const ranges = getCellRanges(center, radiusMeters);
  // Android binds the parameters of a SELECT as strings.
  const conditions = ranges.map(
    () => 'areas.id BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)',
  );
  const areas = await selectAreas(
    connection,
    `FROM areas CROSS JOIN regions ON regions.id = region_id
     WHERE ${conditions.join(' OR ')}`,
    ranges.flatMap(([firstCell, lastCell]) => [
      firstCell * IDS_PER_CELL,
      (lastCell + 1) * IDS_PER_CELL - 1,
    ]),
  );
  return areas
    .map(area => ({
      ...area,
      distanceMeters: getDistanceMeters(center, area.location),
    }))
    .filter(candidate => candidate.distanceMeters <= radiusMeters);
}

function findMinimum(
  candidates: Candidate[],
  getCost: (candidate: Candidate) => number,
): Candidate | undefined {
  return candidates.reduce<Candidate | undefined>(
    (best, candidate) =>
      best && getCost(best) <= getCost(candidate) ? best : candidate,
    undefined,
  );
}

function findNearest(candidates: Candidate[]): Candidate | undefined {
  return findMinimum(candidates, candidate => candidate.distanceMeters);
}

function findNeighbourhood(candidates: Candidate[]): Candidate | undefined {
  return findMinimum(
    candidates.filter(candidate => candidate.kind === 'neighbourhood'),
    ({ distanceMeters, population }) =>
      distanceMeters /
      Math.min(
        MAX_WEIGHTED_POPULATION,
        Math.max(MIN_WEIGHTED_POPULATION, population),
      ) **
        0.25,
  );
}

function findContainingCity(settlements: Candidate[]): Candidate | undefined {
  const getRelativeDistance = ({ distanceMeters, population }: Candidate) =>
    distanceMeters / getCityRadiusMeters(population);
  return findMinimum(
    settlements.filter(settlement => getRelativeDistance(settlement) <= 1),
    getRelativeDistance,
  );
}

/** Returns the label of the area around `location`, by the rule in `assets/gazetteer/README.md`. */
export async function findAreaName(
  connection: SqlConnection,
  location: Coordinates,
): Promise<string | null> {
  const adjacent = await selectCandidates(
    connection,
    location,
    NEIGHBOURHOOD_RADIUS_METERS,
  );
  const adjacentArea = findNeighbourhood(adjacent) ?? findNearest(adjacent);
  if (adjacentArea) {
    return adjacentArea.label;
  }

  const settlements = (
    await selectCandidates(connection, location, MAX_CITY_RADIUS_METERS)
  ).filter(candidate => candidate.kind === 'settlement');
  return (
    (findContainingCity(settlements) ?? findNearest(settlements))?.label ?? null
  );
}
