import type { Avatar, PlaceStatus } from '../../../src/domain/place';

export interface ModelPlace {
  name: string;
  status: PlaceStatus;
  avatarKind: Avatar['kind'] | null;
}

export interface ModelVisit {
  placeId: string;
  date: string;
  personNames: string[];
  /** The content of each photo's file. A restore can change a file's name. */
  photoContents: string[];
}

export interface ModelList {
  name: string;
  placeIds: string[];
}

/** What the diary must hold. Each map is keyed by id. */
export interface DiaryModel {
  places: Map<string, ModelPlace>;
  visits: Map<string, ModelVisit>;
  lists: Map<string, ModelList>;
  ranking: string[];
  personNames: Set<string>;
}

export function createEmptyModel(): DiaryModel {
  return {
    places: new Map(),
    visits: new Map(),
    lists: new Map(),
    ranking: [],
    personNames: new Set(),
  };
}

export function cloneModel(model: DiaryModel): DiaryModel {
  const cloneRecords = <Value>(records: Map<string, Value>) =>
    new Map(JSON.parse(JSON.stringify([...records])) as [string, Value][]);
  return {
    places: cloneRecords(model.places),
    visits: cloneRecords(model.visits),
    lists: cloneRecords(model.lists),
    ranking: [...model.ranking],
    personNames: new Set(model.personNames),
  };
}

/** Wraps `index` around, so that any generated index selects an item. */
export function selectItem<Item>(items: Iterable<Item>, index: number): Item {
  const candidates = [...items];
  const item = candidates[index % candidates.length];
  if (item === undefined) {
    throw new Error('items is empty.');
  }
  return item;
}

/** Replaces `oldValue` with `newValue`, or removes it if `newValue` is null or already present. */
export function replaceValue(
  values: readonly string[],
  oldValue: string,
  newValue: string | null,
): string[] {
  return newValue === null || values.includes(newValue)
    ? removeValue(values, oldValue)
    : values.map(value => (value === oldValue ? newValue : value));
}

export function removeValue(values: readonly string[], value: string) {
  return values.filter(other => other !== value);
}

export function moveValue(
  values: readonly string[],
  value: string,
  index: number,
): string[] {
  const moved = removeValue(values, value);
  moved.splice(index, 0, value);
  return moved;
}
