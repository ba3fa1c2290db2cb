import type { Coordinates } from '../src/domain/geo';
import {
  createPlaceDraft,
  type Place,
  type PlaceDraft,
} from '../src/domain/place';
import { getMediaDirectory } from '../src/storage/mediaFiles';
import { saveEntitlement } from '../src/store/actions/entitlement';
import { stageMedia, type StagedMedia } from '../src/store/actions/media';
import { addPlace } from '../src/store/actions/places';
import { saveRank } from '../src/store/actions/ranking';
import {
  completeOnboarding,
  updateSettings,
} from '../src/store/actions/settings';
import { saveVisit, type VisitDraft } from '../src/store/actions/visits';
import type { Diary } from '../src/store/diary';
import { getRankedPlaces, requirePlace } from '../src/store/selectors';
import { createPickedPhoto } from './fakeMedia';
import type { TestDiary } from './testDiary';

export const WICKER_PARK: Coordinates = { lat: 41.9088, lng: -87.6796 };

/** Adds a Want restaurant without a pin, unless `fields` says otherwise. Resolves to its id. */
export function seedPlace(
  diary: Diary,
  name: string,
  fields: Partial<PlaceDraft> = {},
): Promise<string> {
  return addPlace(diary, createPlaceDraft({ name, ...fields }));
}

/** Adds a Been place at the end of the ranking. Resolves to its id. */
export async function seedRankedPlace(
  diary: Diary,
  name: string,
  fields: Partial<PlaceDraft> = {},
): Promise<string> {
  const placeId = await seedPlace(diary, name, { status: 'been', ...fields });
  await saveRank(diary, placeId, diary.store.getState().ranking.length);
  return placeId;
}

/** Saves a visit on 19 December 2026 with only what `fields` adds. Resolves to its id. */
export function seedVisit(
  diary: Diary,
  placeId: string,
  fields: Partial<VisitDraft> = {},
): Promise<string> {
  return saveVisit(diary, {
    placeId,
    date: '2026-12-19T19:30:00-06:00',
    dishes: [],
    companionNames: [],
    spent: null,
    currency: 'USD',
    note: '',
    media: [],
    ...fields,
  });
}

export async function stagePhotos(
  diary: Diary,
  photoCount: number,
): Promise<StagedMedia[]> {
  const photos: StagedMedia[] = [];
  while (photos.length < photoCount) {
    const picked = await createPickedPhoto(diary.services.fileSystem);
    photos.push(await stageMedia(diary, picked));
  }
  return photos;
}

/** Buys a yearly plan in the fake app store and caches the entitlement. */
export async function seedPro(diary: TestDiary): Promise<void> {
  const { billing } = diary.services;
  billing.grantPurchase('yearly');
  await saveEntitlement(diary, await billing.currentEntitlement());
}

/** Completes onboarding and declines the iPhone backup question, unless the test has answered it. */
export async function seedReturningUser(diary: Diary): Promise<void> {
  await completeOnboarding(diary);
  if (diary.store.getState().settings.isIncludedInCloudBackup === null) {
    await updateSettings(diary, { isIncludedInCloudBackup: false });
  }
}

export function getPlace(diary: Diary, placeId: string): Place {
  return requirePlace(diary.store.getState(), placeId);
}

export function getRankedNames(diary: Diary): string[] {
  return getRankedPlaces(diary.store.getState()).map(place => place.name);
}

export async function listMediaFileNames(diary: Diary): Promise<string[]> {
  const { fileSystem } = diary.services;
  const entries = await fileSystem.listDirectory(getMediaDirectory(fileSystem));
  return entries.map(entry => entry.name).sort();
}
