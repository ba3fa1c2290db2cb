import fc from 'fast-check';
import type { Media } from '../../../src/domain/visit';
import {
  deletePerson,
  mergePeople,
  renamePerson,
} from '../../../src/store/actions/people';
import { deleteVisit } from '../../../src/store/actions/visits';
import type { Diary } from '../../../src/store/diary';
import { getVisit } from '../../../src/store/queries/visits';
import { seedVisit, stagePhotos } from '../../seed';
import { anyIndex, defineCommand, hasPlaces } from './command';
import { readMediaFile } from './invariants';
import { replaceValue, selectItem, type DiaryModel } from './model';

const visitInput = {
  date: fc.constantFrom(
    '2025-12-31T23:30:00-06:00',
    '2026-01-01T00:30:00+09:00',
    '2026-06-15T12:00:00+00:00',
  ),
  personNames: fc.shuffledSubarray(['Maya', 'Theo', 'Inés']),
  newPhotoCount: fc.nat(2),
};

const hasVisits = (model: DiaryModel) => model.visits.size > 0;
const hasPeople = (model: DiaryModel) => model.personNames.size > 0;

async function readVisitMedia(diary: Diary, visitId: string): Promise<Media[]> {
  return (await getVisit(diary, visitId))?.media ?? [];
}

function readPhotoContents(diary: Diary, photos: readonly Media[]): string[] {
  return photos.map(photo => readMediaFile(diary, photo.fileName));
}

function findPersonId({ store }: Diary, name: string): string {
  const { people } = store.getState();
  return selectItem(
    people.filter(person => person.name === name),
    0,
  ).id;
}

function replacePerson(
  model: DiaryModel,
  oldName: string,
  newName: string | null,
) {
  model.personNames = new Set(
    replaceValue([...model.personNames], oldName, newName),
  );
  for (const visit of model.visits.values()) {
    visit.personNames = replaceValue(visit.personNames, oldName, newName);
  }
}

const add = defineCommand({
  name: 'addVisit',
  input: { placeIndex: anyIndex, ...visitInput },
  isApplicable: hasPlaces,
  async run(
    model,
    { diary },
    { placeIndex, date, personNames, newPhotoCount },
  ) {
    const [placeId, place] = selectItem(model.places, placeIndex);
    const media = await stagePhotos(diary, newPhotoCount);
    const visitId = await seedVisit(diary, placeId, {
      date,
      companionNames: personNames,
      media,
    });
    const photoContents = readPhotoContents(diary, media);
    model.visits.set(visitId, { placeId, date, personNames, photoContents });
    personNames.forEach(name => model.personNames.add(name));
    place.status = 'been';
  },
});

const edit = defineCommand({
  name: 'editVisit',
  input: { visitIndex: anyIndex, keptPhotoCount: fc.nat(2), ...visitInput },
  isApplicable: hasVisits,
  async run(model, { diary }, input) {
    const { visitIndex, keptPhotoCount, date, personNames } = input;
    const [id, visit] = selectItem(model.visits, visitIndex);
    const oldPhotos = await readVisitMedia(diary, id);
    const newPhotos = await stagePhotos(diary, input.newPhotoCount);
    await seedVisit(diary, visit.placeId, {
      id,
      date,
      companionNames: personNames,
      media: [...newPhotos, ...oldPhotos.slice(0, keptPhotoCount)],
    });
    const photoContents = [
      ...readPhotoContents(diary, newPhotos),
      ...visit.photoContents.slice(0, keptPhotoCount),
    ];
    model.visits.set(id, { ...visit, date, personNames, photoContents });
    personNames.forEach(name => model.personNames.add(name));
  },
});

const move = defineCommand({
  name: 'moveVisit',
  input: { visitIndex: anyIndex, placeIndex: anyIndex },
  isApplicable: hasVisits,
  async run(model, { diary }, { visitIndex, placeIndex }) {
    const [id, visit] = selectItem(model.visits, visitIndex);
    const [placeId, place] = selectItem(model.places, placeIndex);
    await seedVisit(diary, placeId, {
      id,
      date: visit.date,
      companionNames: visit.personNames,
      media: await readVisitMedia(diary, id),
    });
    if (placeId !== visit.placeId) {
      visit.placeId = placeId;
      place.status = 'been';
    }
  },
});

const remove = defineCommand({
  name: 'deleteVisit',
  input: { visitIndex: anyIndex },
  isApplicable: hasVisits,
  async run(model, { diary }, { visitIndex }) {
    const [visitId] = selectItem(model.visits, visitIndex);
    await deleteVisit(diary, visitId);
    model.visits.delete(visitId);
  },
});

const renameCompanion = defineCommand({
  name: 'renamePerson',
  input: { personIndex: anyIndex },
  isApplicable: hasPeople,
  async run(model, { diary, createName }, { personIndex }) {
    const oldName = selectItem(model.personNames, personIndex);
    const newName = createName();
    await renamePerson(diary, findPersonId(diary, oldName), newName);
    replacePerson(model, oldName, newName);
  },
});

const mergeCompanions = defineCommand({
  name: 'mergePeople',
  input: { personIndex: anyIndex },
  isApplicable: model => model.personNames.size > 1,
  async run(model, { diary }, { personIndex }) {
    const sourceName = selectItem(model.personNames, personIndex);
    const targetName = selectItem(model.personNames, personIndex + 1);
    await mergePeople(
      diary,
      findPersonId(diary, sourceName),
      findPersonId(diary, targetName),
    );
    replacePerson(model, sourceName, targetName);
  },
});

const removeCompanion = defineCommand({
  name: 'deletePerson',
  input: { personIndex: anyIndex },
  isApplicable: hasPeople,
  async run(model, { diary }, { personIndex }) {
    const name = selectItem(model.personNames, personIndex);
    await deletePerson(diary, findPersonId(diary, name));
    replacePerson(model, name, null);
  },
});

export const VISIT_COMMANDS = [
  add,
  add,
  add,
  edit,
  move,
  remove,
  renameCompanion,
  mergeCompanions,
  removeCompanion,
];
