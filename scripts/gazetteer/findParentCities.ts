import { getDistanceMeters } from '../../src/domain/geo';
import {
  getCityRadiusMeters,
  MAX_CITY_RADIUS_METERS,
} from '../../src/storage/gazetteer/format';
import { GridIndex } from './GridIndex';
import { NEIGHBOURHOOD_FEATURE_CODE, type SourceRecord } from './sources';

const CAPITAL_FEATURE_CODES = new Set(['PPLC', 'PPLA']);

/** Countries and territories that are one city, whatever their administrative divisions. */
const CITY_STATE_CODES = new Set(['HK', 'MC', 'MO', 'SG']);

const MIN_PARENT_POPULATION = 5000;
/** Only a city of this size turns the untagged places inside it into neighbourhoods. */
const MIN_LARGE_CITY_POPULATION = 100_000;
const MIN_POPULATION_RATIO = 3;

/** A place tagged as a settlement is usually an independent suburb beyond this part of the radius. */
const INNER_CITY_RADIUS_RATIO = 0.7;

/** The distance from `record` to `city`, in radii of `city`. */
function getRelativeDistance(record: SourceRecord, city: SourceRecord): number {
  return getDistanceMeters(record, city) / getCityRadiusMeters(city.population);
}

function isContainedBy(record: SourceRecord, city: SourceRecord): boolean {
  const isSameAdmin2 =
    record.admin2Code === '' ||
    city.admin2Code === '' ||
    record.admin2Code === city.admin2Code;
  const isTaggedSettlement =
    record.featureCode !== '' &&
    record.featureCode !== NEIGHBOURHOOD_FEATURE_CODE;
  return (
    isSameAdmin2 &&
    getRelativeDistance(record, city) <=
      (isTaggedSettlement ? INNER_CITY_RADIUS_RATIO : 1)
  );
}

function findParentCity(
  record: SourceRecord,
  cityIndex: GridIndex<SourceRecord>,
): SourceRecord | undefined {
  const citiesInCountry = cityIndex
    .findWithin(record, MAX_CITY_RADIUS_METERS)
    .filter(city => city.countryCode === record.countryCode);
  if (CITY_STATE_CODES.has(record.countryCode)) {
    return citiesInCountry.find(city => city.featureCode === 'PPLC');
  }

  const cities = citiesInCountry.filter(
    city => record.admin1Code === '' || city.admin1Code === record.admin1Code,
  );
  const [largestContainingCity] = cities
    .filter(city => isContainedBy(record, city))
    .sort((first, second) => second.population - first.population);

  if (record.featureCode === NEIGHBOURHOOD_FEATURE_CODE) {
    return (
      largestContainingCity ??
      cities.sort(
        (first, second) =>
          getRelativeDistance(record, first) -
          getRelativeDistance(record, second),
      )[0]
    );
  }

  const minParentPopulation = Math.max(
    MIN_LARGE_CITY_POPULATION,
    record.population * MIN_POPULATION_RATIO,
  );
  return largestContainingCity &&
    largestContainingCity.population >= minParentPopulation &&
    !CAPITAL_FEATURE_CODES.has(record.featureCode)
    ? largestContainingCity
    : undefined;
}

/** Maps each neighbourhood to its parent city. A parent city has no parent itself. */
export function findParentCities(
  records: readonly SourceRecord[],
): Map<SourceRecord, SourceRecord> {
  const parentCities = new Map<SourceRecord, SourceRecord>();
  const cityIndex = new GridIndex<SourceRecord>();
  // Largest first, so that the index holds only places that are larger than `record`.
  for (const record of [...records].sort(
    (first, second) => second.population - first.population,
  )) {
    const parentCity = findParentCity(record, cityIndex);
    if (parentCity) {
      parentCities.set(record, parentCity);
    } else if (
      record.featureCode !== NEIGHBOURHOOD_FEATURE_CODE &&
      record.population >= MIN_PARENT_POPULATION
    ) {
      cityIndex.add(record);
    }
  }
  return parentCities;
}
