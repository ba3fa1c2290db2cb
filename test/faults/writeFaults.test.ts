import { DEFAULT_IMPORT_CHOICES } from '../../src/domain/planImport';
import { createAnswer } from '../../src/domain/ranking';
import { changeAppIcon } from '../../src/store/actions/appearance';
import { resolveMissingAreas } from '../../src/store/actions/areas';
import * as avatars from '../../src/store/actions/avatars';
import { deleteAllData } from '../../src/store/actions/deleteAllData';
import { refreshEntitlement } from '../../src/store/actions/entitlement';
import { exportCsv } from '../../src/store/actions/exportCsv';
import { importPlaces } from '../../src/store/actions/importPlaces';
import { mergeInbox } from '../../src/store/actions/inbox';
import * as lists from '../../src/store/actions/lists';
import * as people from '../../src/store/actions/people';
import * as places from '../../src/store/actions/places';
import { saveRank } from '../../src/store/actions/ranking';
import { completeOnboarding } from '../../src/store/actions/settings';
import { deleteVisit } from '../../src/store/actions/visits';
import { createPickedPhoto } from '../fakeMedia';
import {
  expectAtomicAction,
  FAULT_MODES,
  type PrepareAction,
} from '../faultInjection';
import { parseValidFile } from '../importFixtures';
import { sharePlace } from '../inbox';
import {
  getPlace,
  seedPlace,
  seedVisit,
  stagePhotos,
  WICKER_PARK,
} from '../seed';
import type { TestDiary } from '../testDiary';
import { openLinkedDiary, type LinkedIds } from './linkedDiary';

// The tests of `createBackup` and `restoreBackup` inject the same faults into those actions.

const IMPORTED_CSV = 'Name,Visit date,List\nOak,2026-03-14,Dates\nElm,,Trip';

let template: TestDiary;
let ids: LinkedIds;

beforeAll(async () => {
  ({ diary: template, ids } = await openLinkedDiary());
  template.store.setState({ isOnline: false });
  await seedPlace(template, 'Without area', { location: WICKER_PARK });
});

/** Keeps an import from starting an area lookup, which is a transaction of its own. */
function goOffline(diary: TestDiary) {
  diary.store.setState({ isOnline: false });
}

const ACTIONS: Record<string, PrepareAction> = {
  addPlace: diary => () => seedPlace(diary, 'Oak', { location: WICKER_PARK }),
  updatePlace: diary => () =>
    places.updatePlace(diary, ids.fig, { name: 'Oak', status: 'want' }),
  mergeDraftIntoPlace: diary => () =>
    places.mergeDraftIntoPlace(diary, ids.wantPlace, getPlace(diary, ids.fig)),
  mergeSavedPlaces: diary => () =>
    places.mergeSavedPlaces(diary, ids.wantPlace, ids.fig),
  deletePlace: diary => () => places.deletePlace(diary, ids.fig),
  saveRank: diary => () =>
    saveRank(diary, ids.kumo, 0, [createAnswer(ids.kumo, ids.fig, 'place')]),
  async 'saveVisit for a new visit'(diary) {
    const media = await stagePhotos(diary, 1);
    return () =>
      seedVisit(diary, ids.wantPlace, { media, companionNames: ['Bo'] });
  },
  async 'saveVisit for a moved visit with another photo'(diary) {
    const media = await stagePhotos(diary, 1);
    return () => seedVisit(diary, ids.wantPlace, { id: ids.visit, media });
  },
  deleteVisit: diary => () => deleteVisit(diary, ids.visit),
  setEmojiAvatar: diary => () => avatars.setEmojiAvatar(diary, ids.fig, '🍕'),
  async setPhotoAvatar(diary) {
    const { path } = await createPickedPhoto(diary.services.fileSystem);
    return () => avatars.setPhotoAvatar(diary, ids.fig, path);
  },
  removeAvatar: diary => () => avatars.removeAvatar(diary, ids.fig),
  createList: diary => () => lists.createList(diary, 'Trip', [ids.fig]),
  renameList: diary => () => lists.renameList(diary, ids.list, 'Trip'),
  deleteList: diary => () => lists.deleteList(diary, ids.list),
  addPlacesToList: diary => () =>
    lists.addPlacesToList(diary, ids.list, [ids.wantPlace]),
  removePlaceFromList: diary => () =>
    lists.removePlaceFromList(diary, ids.list, ids.fig),
  setListPlaceIndex: diary => () =>
    lists.setListPlaceIndex(diary, ids.list, ids.fig, 1),
  importList(diary) {
    goOffline(diary);
    const place = {
      name: 'Oak',
      location: WICKER_PARK,
      cuisines: [],
      price: null,
    };
    return () => lists.importList(diary, { name: 'Trip', places: [place] });
  },
  importPlaces(diary) {
    goOffline(diary);
    const file = parseValidFile(IMPORTED_CSV);
    return () => importPlaces(diary, file.places, DEFAULT_IMPORT_CHOICES);
  },
  async mergeInbox(diary) {
    await sharePlace(diary, { name: 'Oak' });
    return async () => {
      const { failedCount } = await mergeInbox(diary);
      if (failedCount > 0) {
        throw new Error(`failedCount is ${failedCount}.`);
      }
    };
  },
  renamePerson: diary => () => people.renamePerson(diary, ids.maya, 'Bo'),
  mergePeople: diary => () => people.mergePeople(diary, ids.maya, ids.theo),
  deletePerson: diary => () => people.deletePerson(diary, ids.maya),
  resolveMissingAreas: diary => () => resolveMissingAreas(diary),
  completeOnboarding: diary => () => completeOnboarding(diary),
  changeAppIcon: diary => () => changeAppIcon(diary, 'basil'),
  refreshEntitlement: diary => () => refreshEntitlement(diary),
  exportCsv: diary => () => exportCsv(diary, 'visits'),
  deleteAllData: diary => () => deleteAllData(diary),
};

describe.each(FAULT_MODES)('with the fault "%s" in each write', mode => {
  it.each(Object.entries(ACTIONS))(
    '%s leaves the diary as before or as after',
    async (_name, prepareAction) => {
      await expectAtomicAction(mode, template, prepareAction);
    },
  );
});
