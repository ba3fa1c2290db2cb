import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../domain/geo';
import type { SqlConnection, SqlValue } from '../../services/database';
import type { Area } from '../../services/placeSearch';
import { selectAreas, type AreaRecord } from './areaRows';
import { isShortKey, NAME_TIERS, toAreaKey, UNITS_PER_DEGREE } from './format';

const MAX_RESULT_COUNT = 10;

/** Bounds the statement count: a longer query is matched as one name only. */
const MAX_QUALIFIED_TERM_COUNT = 8;

// An area's score is its population multiplied by the weights below.
const MIN_SCORED_POPULATION = 5000;
const EXACT_MATCH_WEIGHT = 30;
const ALTERNATE_NAME_WEIGHT = 0.1;
/** The weight of an area at the origin. It halves at `PROXIMITY_SCALE_METERS` and tends to 1. */
const PROXIMITY_WEIGHT = 2000;
const PROXIMITY_SCALE_METERS = 15_000;

const ALL_TIERS = Object.values(NAME_TIERS).join(', ');
const MAX_CODE_POINT = 0x10ffff;

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Uses an equirectangular distance, because SQLite 3.9 has no trigonometric functions. */
function buildProximityWeight(origin: Coordinates | null): SqlFragment {
  if (!origin) {
    return { sql: '1', parameters: [] };
  }
  const scale =
    (PROXIMITY_SCALE_METERS / METERS_PER_LATITUDE_DEGREE) * UNITS_PER_DEGREE;
  const lat = origin.lat * UNITS_PER_DEGREE;
  const lng = origin.lng * UNITS_PER_DEGREE;
  const lngFactor = Math.cos(origin.lat * RADIANS_PER_DEGREE) ** 2;
  const halfTurn = 180 * UNITS_PER_DEGREE;
  // Android binds the parameters of a SELECT as strings.
  const latDelta = '(lat - CAST(? AS REAL))';
  const lngDelta = `(${halfTurn} - abs(${halfTurn} - abs(lng - CAST(? AS REAL))))`;
  const squaredDistance = `${latDelta} * ${latDelta} + ${lngDelta} * ${lngDelta} * CAST(? AS REAL)`;
  return {
    sql: `(1 + ${PROXIMITY_WEIGHT} / (1 + (${squaredDistance}) / ${scale ** 2}))`,
    parameters: [lat, lat, lng, lng, lngFactor],
  };
}

function buildPrefixCondition(prefix: string): SqlFragment {
  const tiers = isShortKey(prefix) ? NAME_TIERS.major : ALL_TIERS;
  return {
    sql: `tier IN (${tiers}) AND name_key BETWEEN ? AND ? || char(${MAX_CODE_POINT})`,
    parameters: [prefix, prefix],
  };
}

/** Matches the areas named `nameKey` whose parent city, region or country matches `qualifiers`. */
function buildQualifiedCondition(
  nameKey: string,
  qualifiers: string[],
): SqlFragment {
  const regionConditions = qualifiers.map(
    () => `instr(' ' || region_key, ' ' || ?) > 0`,
  );
  const cityCondition = buildPrefixCondition(qualifiers.join(' '));
  return {
    sql: `tier IN (${ALL_TIERS}) AND name_key = ? AND (
      ${regionConditions.join(' AND ')}
      OR city_id IN (SELECT area_id FROM names WHERE ${cityCondition.sql})
    )`,
    parameters: [nameKey, ...qualifiers, ...cityCondition.parameters],
  };
}

/** Every division of `terms` into a name and qualifiers: `soho london` and `london soho`. */
function buildQualifiedConditions(terms: string[]): SqlFragment[] {
  if (terms.length > MAX_QUALIFIED_TERM_COUNT) {
    return [];
  }
  const nameFirst: SqlFragment[] = [];
  const nameLast: SqlFragment[] = [];
  for (let nameLength = terms.length - 1; nameLength > 0; nameLength--) {
    nameFirst.push(
      buildQualifiedCondition(
        terms.slice(0, nameLength).join(' '),
        terms.slice(nameLength),
      ),
    );
    nameLast.push(
      buildQualifiedCondition(
        terms.slice(-nameLength).join(' '),
        terms.slice(0, -nameLength),
      ),
    );
  }
  return [...nameFirst, ...nameLast];
}

function selectBestAreas(
  connection: SqlConnection,
  condition: SqlFragment,
  queryKey: string,
  origin: Coordinates | null,
): Promise<AreaRecord[]> {
  const proximityWeight = buildProximityWeight(origin);
  // CROSS JOIN fixes the join order, so that every SQLite version starts from `names`.
  return selectAreas(
    connection,
    `FROM names
     CROSS JOIN areas ON areas.id = area_id
     CROSS JOIN regions ON regions.id = region_id
     WHERE ${condition.sql}
     GROUP BY area_id
     ORDER BY
       max(
         CASE name_key WHEN ? THEN ${EXACT_MATCH_WEIGHT} ELSE 1 END *
         CASE tier WHEN ${NAME_TIERS.alternate} THEN ${ALTERNATE_NAME_WEIGHT} ELSE 1 END
       ) * max(population, ${MIN_SCORED_POPULATION}) * ${proximityWeight.sql} DESC,
       area_id
     LIMIT ${MAX_RESULT_COUNT}`,
    [...condition.parameters, queryKey, ...proximityWeight.parameters],
  );
}

/** Returns the areas that match `query`, ordered by population and by distance from `origin`. */
export async function searchAreas(
  connection: SqlConnection,
  query: string,
  origin: Coordinates | null,
): Promise<Area[]> {
  const queryKey = toAreaKey(query);
  if (queryKey === '') {
    return [];
  }

  const conditions = [
    buildPrefixCondition(queryKey),
    ...buildQualifiedConditions(queryKey.split(' ')),
  ];
  const matches = await Promise.all(
    conditions.map(condition =>
      selectBestAreas(connection, condition, queryKey, origin),
    ),
  );
  const areasById = new Map(matches.flat().map(area => [area.id, area]));
  return [...areasById.values()]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id, name, kind, description, location }) => ({
      id,
      name,
      kind,
      description,
      location,
    }));
}
