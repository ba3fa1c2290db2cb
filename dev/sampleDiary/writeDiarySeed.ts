import { v4 as createUuid } from 'uuid';
import type { Coordinates } from '../../src/domain/geo';
import { createPlaceDraft } from '../../src/domain/place';
import type { Services } from '../../src/services/services';
import { createTemporaryDirectory } from '../../src/storage/temporaryFiles';
import { saveEntitlement } from '../../src/store/actions/entitlement';
import { createList } from '../../src/store/actions/lists';
import { getStagedPath, type StagedMedia } from '../../src/store/actions/media';
import { addPlace } from '../../src/store/actions/places';
import { saveRank } from '../../src/store/actions/ranking';
import {
  completeOnboarding,
  updateSettings,
} from '../../src/store/actions/settings';
import { saveVisit } from '../../src/store/actions/visits';
import type { Diary } from '../../src/store/diary';
import { openDiary } from '../../src/store/openDiary';
import { createFakeClock } from '../fakes/clock';
import { requireValue } from '../requireValue';
import type { DiarySeed, PlaceSeed, VisitSeed } from './diarySeed';
import {
  createDishRenderer,
  IMAGE_SIZE,
  type DishRenderer,
} from './images/dishRenderer';

type WriteBytes = (path: string, bytes: Uint8Array) => Promise<void>;

interface SeedContext {
  diary: Diary;
  renderDish: DishRenderer;
  writeBytes: WriteBytes;
}

const GRID_COLUMN_COUNT = 5;

/** A grid with about 700 m between neighbours, north of the default device position. */
function getDefaultLocation(placeIndex: number): Coordinates {
  return {
    lat: 41.912 + 0.007 * Math.floor(placeIndex / GRID_COLUMN_COUNT),
    lng: -87.68 + 0.009 * (placeIndex % GRID_COLUMN_COUNT),
  };
}

/** The image is small enough to be its own thumbnail, which saves two resizes per photo. */
async function stagePhoto(
  { diary, writeBytes }: SeedContext,
  jpegBytes: Uint8Array,
): Promise<StagedMedia> {
  const id = createUuid();
  const media: StagedMedia = {
    ...IMAGE_SIZE,
    id,
    kind: 'photo',
    fileName: `${id}.jpg`,
    thumbnailFileName: `${id}-thumbnail.jpg`,
    durationSec: null,
    stagingDirectory: await createTemporaryDirectory(diary.services.fileSystem),
  };
  await writeBytes(getStagedPath(media, media.fileName), jpegBytes);
  await writeBytes(getStagedPath(media, media.thumbnailFileName), jpegBytes);
  return media;
}

async function writeVisit(
  context: SeedContext,
  placeId: string,
  sceneIndex: number,
  visit: VisitSeed,
): Promise<void> {
  const { diary, renderDish } = context;
  const media = await Promise.all(
    (visit.photos ?? []).map(async foodName =>
      stagePhoto(context, await renderDish(foodName, sceneIndex)),
    ),
  );
  await saveVisit(diary, {
    placeId,
    date: visit.date,
    dishes: visit.dishes ?? [],
    companionNames: visit.companions ?? [],
    spent: visit.spent ?? null,
    currency: visit.currency ?? diary.store.getState().settings.currency,
    note: visit.note ?? '',
    media,
  });
}

async function writePlace(
  context: SeedContext,
  { createdAt, visits = [], ...fields }: PlaceSeed,
): Promise<string> {
  const { diary } = context;
  const placeIndex = diary.store.getState().places.size;
  const clock = createdAt
    ? createFakeClock(new Date(createdAt))
    : diary.services.clock;
  const placeId = await addPlace(
    { ...diary, services: { ...diary.services, clock } },
    createPlaceDraft({ location: getDefaultLocation(placeIndex), ...fields }),
  );
  for (const visit of visits) {
    await writeVisit(context, placeId, placeIndex, visit);
  }
  return placeId;
}

function getPlaceId(diary: Diary, name: string): string {
  const places = [...diary.store.getState().places.values()];
  const place = places.find(candidate => candidate.name === name);
  if (!place) {
    throw new Error(`placeNames contains "${name}", which is not in the seed.`);
  }
  return place.id;
}

/** Writes `seed` through the store's actions. No other connection to the diary may be open. */
export async function writeDiarySeed(
  services: Services,
  seed: DiarySeed,
  writeBytes: WriteBytes,
): Promise<void> {
  const diary = requireValue(await openDiary(services));
  const context = { diary, renderDish: createDishRenderer(), writeBytes };

  await completeOnboarding(diary);
  await updateSettings(diary, {
    isIncludedInCloudBackup: false,
    ...seed.settings,
  });
  if (seed.proPlan) {
    await saveEntitlement(diary, await services.billing.currentEntitlement());
  }
  for (const [rankIndex, place] of (seed.rankedPlaces ?? []).entries()) {
    const placeId = await writePlace(context, { ...place, status: 'been' });
    await saveRank(diary, placeId, rankIndex);
  }
  for (const place of seed.places ?? []) {
    await writePlace(context, place);
  }
  for (const { name, placeNames } of seed.lists ?? []) {
    const placeIds = placeNames.map(placeName => getPlaceId(diary, placeName));
    await createList(diary, name, placeIds);
  }
}
