import { fail, succeed, type Result } from '../result';
import { DUMP_VERSION, dumpHeaderSchema, dumpSchema, type Dump } from './dump';
import { listDumpFileNames } from './dumpMedia';

export type DumpError =
  'notBackup' | 'newerVersion' | 'invalidData' | 'danglingId' | 'missingMedia';

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(record => record.id);
}

function hasDuplicates(dump: Dump): boolean {
  const keyLists = [
    listIds(dump.places),
    listIds(dump.comparisons),
    listIds(dump.people),
    listIds(dump.visits),
    listIds(dump.visits.flatMap(visit => visit.media)),
    listIds(dump.lists),
    listDumpFileNames(dump),
    dump.ranking,
    ...dump.visits.map(visit => visit.personIds),
    ...dump.lists.map(list => list.placeIds),
  ];
  return keyLists.some(keys => new Set(keys).size < keys.length);
}

function hasDanglingId(dump: Dump): boolean {
  const placeIds = new Set(listIds(dump.places));
  const personIds = new Set(listIds(dump.people));
  const referencedPlaceIds = [
    ...dump.ranking,
    ...dump.comparisons.map(comparison => comparison.winnerId),
    ...dump.comparisons.flatMap(comparison => comparison.loserId ?? []),
    ...dump.visits.map(visit => visit.placeId),
    ...dump.lists.flatMap(list => list.placeIds),
  ];
  return (
    referencedPlaceIds.some(id => !placeIds.has(id)) ||
    dump.visits.some(visit => visit.personIds.some(id => !personIds.has(id)))
  );
}

function hasRankedWantPlace(dump: Dump): boolean {
  const rankedIds = new Set(dump.ranking);
  return dump.places.some(
    place => place.status === 'want' && rankedIds.has(place.id),
  );
}

function parseJson(text: string): Result<unknown, 'invalidData'> {
  try {
    return succeed(JSON.parse(text));
  } catch {
    return fail('invalidData');
  }
}

/** Validates the JSON `text` of a backup whose archive holds `fileNames`. */
export function parseDump(
  text: string,
  fileNames: ReadonlySet<string>,
): Result<Dump, DumpError> {
  const json = parseJson(text);
  if (!json.ok) {
    return json;
  }
  const header = dumpHeaderSchema.safeParse(json.value).data;
  if (!header) {
    return fail('notBackup');
  }
  if (header.version > DUMP_VERSION) {
    return fail('newerVersion');
  }
  const dump = dumpSchema.safeParse(json.value).data;
  if (!dump || hasDuplicates(dump) || hasRankedWantPlace(dump)) {
    return fail('invalidData');
  }
  if (hasDanglingId(dump)) {
    return fail('danglingId');
  }
  if (listDumpFileNames(dump).some(name => !fileNames.has(name))) {
    return fail('missingMedia');
  }
  return succeed(dump);
}
