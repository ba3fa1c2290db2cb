import fc from 'fast-check';
import { createPlaceDraft, PLACE_STATUSES } from '../../../src/domain/place';
import { createAnswer } from '../../../src/domain/ranking';
import {
  removeAvatar,
  setEmojiAvatar,
  setPhotoAvatar,
} from '../../../src/store/actions/avatars';
import {
  deletePlace,
  mergeDraftIntoPlace,
  mergeSavedPlaces,
  updatePlace,
} from '../../../src/store/actions/places';
import { saveRank } from '../../../src/store/actions/ranking';
import { createPickedPhoto } from '../../fakeMedia';
import { seedPlace, WICKER_PARK } from '../../seed';
import { anyIndex, defineCommand, hasPlaces } from './command';
import {
  moveValue,
  removeValue,
  replaceValue,
  selectItem,
  type DiaryModel,
} from './model';

export const anyStatus = fc.constantFrom(...PLACE_STATUSES);
const anyLocation = fc.constantFrom(null, WICKER_PARK, { lat: 48, lng: 2 });

function listBeenIds(model: DiaryModel): string[] {
  return [...model.places].flatMap(([id, { status }]) =>
    status === 'been' ? [id] : [],
  );
}

/** Gives the rank, list entries and visits of `placeId` to `keptId`, or drops them if it is null. */
function removePlace(
  model: DiaryModel,
  placeId: string,
  keptId: string | null,
) {
  model.places.delete(placeId);
  model.ranking = replaceValue(model.ranking, placeId, keptId);
  for (const list of model.lists.values()) {
    list.placeIds = replaceValue(list.placeIds, placeId, keptId);
  }
  for (const [visitId, visit] of model.visits) {
    if (visit.placeId !== placeId) {
      continue;
    }
    if (keptId === null) {
      model.visits.delete(visitId);
    } else {
      visit.placeId = keptId;
    }
  }
}

const add = defineCommand({
  name: 'addPlace',
  input: { status: anyStatus, location: anyLocation },
  async run(model, { diary, createName }, fields) {
    const name = createName();
    const placeId = await seedPlace(diary, name, fields);
    model.places.set(placeId, {
      name,
      status: fields.status,
      avatarKind: null,
    });
  },
});

const edit = defineCommand({
  name: 'editPlace',
  input: { placeIndex: anyIndex, location: anyLocation },
  isApplicable: hasPlaces,
  async run(model, { diary, createName }, { placeIndex, location }) {
    const [placeId, place] = selectItem(model.places, placeIndex);
    place.name = createName();
    await updatePlace(diary, placeId, { name: place.name, location });
  },
});

const changeStatus = defineCommand({
  name: 'changeStatus',
  input: { placeIndex: anyIndex, status: anyStatus },
  isApplicable: hasPlaces,
  async run(model, { diary }, { placeIndex, status }) {
    const [placeId, place] = selectItem(model.places, placeIndex);
    await updatePlace(diary, placeId, { status });
    place.status = status;
    if (status === 'want') {
      model.ranking = removeValue(model.ranking, placeId);
    }
  },
});

const mergeDraft = defineCommand({
  name: 'mergeDraft',
  input: { placeIndex: anyIndex, status: anyStatus, location: anyLocation },
  isApplicable: hasPlaces,
  async run(model, { diary }, { placeIndex, ...fields }) {
    const [placeId, place] = selectItem(model.places, placeIndex);
    const draft = createPlaceDraft({ name: 'Duplicate', ...fields });
    await mergeDraftIntoPlace(diary, placeId, draft);
    place.status = fields.status === 'been' ? 'been' : place.status;
  },
});

const mergePlaces = defineCommand({
  name: 'mergePlaces',
  input: { keptIndex: anyIndex },
  isApplicable: model => model.places.size > 1,
  async run(model, { diary }, { keptIndex }) {
    const [keptId, kept] = selectItem(model.places, keptIndex);
    const [removedId, removed] = selectItem(model.places, keptIndex + 1);
    await mergeSavedPlaces(diary, keptId, removedId);
    kept.status = removed.status === 'been' ? 'been' : kept.status;
    kept.avatarKind ??= removed.avatarKind;
    removePlace(model, removedId, keptId);
  },
});

const rank = defineCommand({
  name: 'rankOrRerank',
  input: { placeIndex: anyIndex, slotIndex: anyIndex },
  isApplicable: model => listBeenIds(model).length > 0,
  async run(model, { diary }, { placeIndex, slotIndex }) {
    const placeId = selectItem(listBeenIds(model), placeIndex);
    const opponentIds = removeValue(model.ranking, placeId);
    const rankIndex = slotIndex % (opponentIds.length + 1);
    const answers = opponentIds.map((opponentId, index) =>
      createAnswer(
        placeId,
        opponentId,
        index < rankIndex ? 'opponent' : 'place',
      ),
    );
    await saveRank(diary, placeId, rankIndex, answers);
    model.ranking = moveValue(model.ranking, placeId, rankIndex);
  },
});

const changeAvatar = defineCommand({
  name: 'changeAvatar',
  input: {
    placeIndex: anyIndex,
    kind: fc.constantFrom('photo', 'emoji', null),
  },
  isApplicable: hasPlaces,
  async run(model, { diary }, { placeIndex, kind }) {
    const [placeId, place] = selectItem(model.places, placeIndex);
    if (kind === 'photo') {
      const { path } = await createPickedPhoto(diary.services.fileSystem);
      await setPhotoAvatar(diary, placeId, path);
    } else if (kind === 'emoji') {
      await setEmojiAvatar(diary, placeId, '🍕');
    } else {
      await removeAvatar(diary, placeId);
    }
    place.avatarKind = kind;
  },
});

const remove = defineCommand({
  name: 'deletePlace',
  input: { placeIndex: anyIndex },
  isApplicable: hasPlaces,
  async run(model, { diary }, { placeIndex }) {
    const [placeId] = selectItem(model.places, placeIndex);
    await deletePlace(diary, placeId);
    removePlace(model, placeId, null);
  },
});

/** A command that is listed again is generated more often. */
export const PLACE_COMMANDS = [
  add,
  add,
  add,
  edit,
  changeStatus,
  mergeDraft,
  mergePlaces,
  rank,
  rank,
  rank,
  changeAvatar,
  changeAvatar,
  remove,
];
