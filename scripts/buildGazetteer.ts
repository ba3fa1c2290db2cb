/** Builds the bundled gazetteer from GeoNames data. See `assets/gazetteer/README.md`. */
import path from 'node:path';
import { GAZETTEER_DATABASE_NAME } from '../src/services/database';
import { findParentCities } from './gazetteer/findParentCities';
import { mergeSources } from './gazetteer/mergeSources';
import { readSources } from './gazetteer/sources';
import { writeDatabase } from './gazetteer/writeDatabase';

const outputPath = path.join(
  __dirname,
  '../assets/gazetteer',
  GAZETTEER_DATABASE_NAME,
);

const sources = readSources();
const records = mergeSources(sources);
const parentCities = findParentCities(records);
writeDatabase(outputPath, records, parentCities, sources);

console.log(
  `Wrote ${records.length} areas (${parentCities.size} neighbourhoods) to ${outputPath}`,
);
