import fc from 'fast-check';
import { DEFAULT_IMPORT_CHOICES } from '../../../src/domain/planImport';
import { toVisitDate } from '../../../src/domain/visitDate';
import { resolveMissingAreas } from '../../../src/store/actions/areas';
import { exportCsv } from '../../../src/store/actions/exportCsv';
import { importPlaces } from '../../../src/store/actions/importPlaces';
import { mergeInbox, saveSharedPlace } from '../../../src/store/actions/inbox';
import { importList } from '../../../src/store/actions/lists';
import { getPlaceVisits } from '../../../src/store/queries/visits';
import { parseValidFile } from '../../importFixtures';
import { sharePlace } from '../../inbox';
import { getPlace, WICKER_PARK } from '../../seed';
import type { TestDiary } from '../../testDiary';
import { anyIndex, defineCommand, findPlaceId, hasPlaces } from './command';
import { selectItem, type DiaryModel } from './model';
import { anyStatus } from './placeCommands';

/** Importing the same input a second time must add nothing. */
const anyImportCount = fc.integer({ min: 1, max: 2 });

function listPinnedIds(diary: TestDiary, model: DiaryModel): string[] {
  return [...model.places.keys()].filter(id => getPlace(diary, id).location);
}

async function importCsv(diary: TestDiary, text: string) {
  const { places } = parseValidFile(text);
  await importPlaces(diary, places, DEFAULT_IMPORT_CHOICES);
  await resolveMissingAreas(diary);
}

const importSharedList = defineCommand({
  name: 'importList',
  input: { savedCount: fc.nat(2), importCount: anyImportCount },
  async run(model, { diary, createName }, { savedCount, importCount }) {
    const savedIds = listPinnedIds(diary, model).slice(0, savedCount);
    const newPlace = { name: createName(), location: WICKER_PARK };
    const sharedList = {
      name: createName(),
      places: [newPlace, ...savedIds.map(id => getPlace(diary, id))].map(
        ({ name, location }) => ({
          name,
          location: location ?? WICKER_PARK,
          cuisines: [],
          price: null,
        }),
      ),
    };
    const listId = await importList(diary, sharedList);
    if (importCount > 1) {
      await importList(diary, sharedList);
    }
    await resolveMissingAreas(diary);
    const { name } = newPlace;
    const placeId = findPlaceId(diary, name);
    model.places.set(placeId, { name, status: 'want', avatarKind: null });
    model.lists.set(listId, {
      name: sharedList.name,
      placeIds: [placeId, ...savedIds],
    });
  },
});

const importFile = defineCommand({
  name: 'importFile',
  input: { importCount: anyImportCount },
  async run(model, { diary, createName }, { importCount }) {
    const name = createName();
    const text = `Name,Lat,Lng,Visit date\n${name},41.9,-87.6,2026-03-14`;
    for (let index = 0; index < importCount; index += 1) {
      await importCsv(diary, text);
    }
    const placeId = findPlaceId(diary, name);
    model.places.set(placeId, { name, status: 'been', avatarKind: null });
    model.visits.set(selectItem(await getPlaceVisits(diary, placeId), 0).id, {
      placeId,
      date: toVisitDate(new Date('2026-03-14T12:00:00')),
      personNames: [],
      photoContents: [],
    });
  },
});

const importOwnExport = defineCommand({
  name: 'importOwnExport',
  input: {},
  isApplicable: hasPlaces,
  async run(_model, { diary }) {
    const { path } = await exportCsv(diary, 'places');
    await importCsv(diary, await diary.services.fileSystem.readText(path));
  },
});

const shareNewPlace = defineCommand({
  name: 'shareNewPlace',
  input: { status: anyStatus },
  async run(model, { diary, createName }, { status }) {
    const name = createName();
    await sharePlace(diary, { name, status, ...WICKER_PARK });
    await mergeInbox(diary);
    const placeId = findPlaceId(diary, name);
    model.places.set(placeId, { name, status, avatarKind: null });
  },
});

const shareSavedPlace = defineCommand({
  name: 'shareSavedPlace',
  input: { placeIndex: anyIndex, status: anyStatus },
  async run(model, { diary }, { placeIndex, status }) {
    const pinnedIds = listPinnedIds(diary, model);
    const pinned = [...model.places].filter(([id]) => pinnedIds.includes(id));
    if (pinned.length === 0) {
      return;
    }
    const [placeId, place] = selectItem(pinned, placeIndex);
    const { name, location } = getPlace(diary, placeId);
    await sharePlace(diary, { name, status, ...location });
    const duplicate = selectItem((await mergeInbox(diary)).duplicates, 0);
    await saveSharedPlace(diary, duplicate.file, duplicate.existingPlaceId);
    place.status = status === 'been' ? 'been' : place.status;
  },
});

export const IMPORT_COMMANDS = [
  importSharedList,
  importFile,
  importOwnExport,
  shareNewPlace,
  shareSavedPlace,
];
