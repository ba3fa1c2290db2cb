import {
  addPlacesToList,
  createList,
  deleteList,
  removePlaceFromList,
  renameList,
  setListPlaceIndex,
} from '../../../src/store/actions/lists';
import { anyIndex, defineCommand, hasPlaces } from './command';
import { moveValue, removeValue, selectItem, type DiaryModel } from './model';

const entryInput = { listIndex: anyIndex, placeIndex: anyIndex };

const hasLists = (model: DiaryModel) => model.lists.size > 0;
const hasListsAndPlaces = (model: DiaryModel) =>
  hasLists(model) && hasPlaces(model);

const create = defineCommand({
  name: 'createList',
  input: { placeCount: anyIndex },
  async run(model, { diary, createName }, { placeCount }) {
    const name = createName();
    const placeIds = [...model.places.keys()].slice(0, placeCount).reverse();
    model.lists.set(await createList(diary, name, placeIds), {
      name,
      placeIds,
    });
  },
});

const rename = defineCommand({
  name: 'renameList',
  input: { listIndex: anyIndex },
  isApplicable: hasLists,
  async run(model, { diary, createName }, { listIndex }) {
    const [listId, list] = selectItem(model.lists, listIndex);
    list.name = createName();
    await renameList(diary, listId, list.name);
  },
});

const remove = defineCommand({
  name: 'deleteList',
  input: { listIndex: anyIndex },
  isApplicable: hasLists,
  async run(model, { diary }, { listIndex }) {
    const [listId] = selectItem(model.lists, listIndex);
    await deleteList(diary, listId);
    model.lists.delete(listId);
  },
});

const addEntry = defineCommand({
  name: 'addPlaceToList',
  input: entryInput,
  isApplicable: hasListsAndPlaces,
  async run(model, { diary }, { listIndex, placeIndex }) {
    const [listId, list] = selectItem(model.lists, listIndex);
    const [placeId] = selectItem(model.places, placeIndex);
    await addPlacesToList(diary, listId, [placeId]);
    list.placeIds = [...new Set([...list.placeIds, placeId])];
  },
});

const moveEntry = defineCommand({
  name: 'movePlaceInList',
  input: { ...entryInput, slotIndex: anyIndex },
  isApplicable: hasListsAndPlaces,
  async run(model, { diary }, { listIndex, placeIndex, slotIndex }) {
    const [listId, list] = selectItem(model.lists, listIndex);
    const [placeId] = selectItem(model.places, placeIndex);
    const index = slotIndex % (list.placeIds.length + 1);
    await setListPlaceIndex(diary, listId, placeId, index);
    list.placeIds = moveValue(list.placeIds, placeId, index);
  },
});

const removeEntry = defineCommand({
  name: 'removePlaceFromList',
  input: entryInput,
  isApplicable: hasListsAndPlaces,
  async run(model, { diary }, { listIndex, placeIndex }) {
    const [listId, list] = selectItem(model.lists, listIndex);
    const [placeId] = selectItem(model.places, placeIndex);
    await removePlaceFromList(diary, listId, placeId);
    list.placeIds = removeValue(list.placeIds, placeId);
  },
});

export const LIST_COMMANDS = [
  create,
  rename,
  remove,
  addEntry,
  moveEntry,
  removeEntry,
];
