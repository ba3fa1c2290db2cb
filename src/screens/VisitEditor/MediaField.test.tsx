import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/geolocation';
import { createPickedPhoto, createPickedVideo } from '../../../test/fakeMedia';
import { pressButton, renderApp, type User } from '../../../test/renderApp';
import {
  seedPro,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
} from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { fail, succeed } from '../../domain/result';
import type { PickedMedia } from '../../services/media';
import { getPlaceVisits } from '../../store/queries/visits';

let diary: TestDiary;
let placeId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  placeId = await seedRankedPlace(diary, 'Noodle Almanac', {
    location: DEFAULT_COORDINATES,
  });
});

async function openNewVisit(): Promise<User> {
  const user = await renderApp(diary);
  await pressButton(user, 'Log a visit');
  return user;
}

async function addMedia(user: User, picked: PickedMedia[]) {
  jest
    .spyOn(diary.services.mediaPicker, 'pickMedia')
    .mockResolvedValueOnce(succeed(picked));
  await pressButton(user, /^Add photos/);
}

function createPickedPhotos(photoCount: number): Promise<PickedMedia[]> {
  return Promise.all(
    Array.from({ length: photoCount }, () =>
      createPickedPhoto(diary.services.fileSystem),
    ),
  );
}

function countCacheFiles(): number {
  return fs
    .readdirSync(diary.services.fileSystem.cacheDirectory, {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile()).length;
}

async function saveAndLoadMedia(user: User) {
  await pressButton(user, 'Save visit');
  await screen.findByRole('heading', { name: 'Noodle Almanac' });
  const [visit] = await getPlaceVisits(diary, placeId);
  return visit?.media;
}

it('keeps the photos that fit the free limit', async () => {
  const user = await openNewVisit();

  await addMedia(user, await createPickedPhotos(5));
  await screen.findByText(/^2 items were left out/);
  await pressButton(user, 'Not now');

  expect(await saveAndLoadMedia(user)).toHaveLength(3);
});

it('leaves no file behind when a visit with refused photos is discarded', async () => {
  const user = await openNewVisit();
  await addMedia(user, await createPickedPhotos(4));
  await pressButton(user, 'Not now');

  await pressButton(user, 'Cancel');
  await pressButton(user, 'Discard');

  await waitFor(() => expect(countCacheFiles()).toBe(0));
});

it('reports a photo that cannot be read and keeps the others', async () => {
  const user = await openNewVisit();
  jest
    .spyOn(diary.services.mediaProcessor, 'resizeImage')
    .mockRejectedValueOnce(new Error('The image cannot be decoded.'));

  await addMedia(user, await createPickedPhotos(2));

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText(/^1 item couldn’t be added/)).toBeOnTheScreen();
});

it('links to the device settings when photo access is denied', async () => {
  const { links, mediaPicker } = diary.services;
  const openDeviceSettings = jest.spyOn(links, 'openDeviceSettings');
  jest
    .spyOn(mediaPicker, 'pickMedia')
    .mockResolvedValue(fail('permissionDenied'));
  const user = await openNewVisit();

  await pressButton(user, 'Add photos');
  await pressButton(user, 'Open Settings');

  expect(openDeviceSettings).toHaveBeenCalledTimes(1);
});

describe('with Pro', () => {
  beforeEach(() => seedPro(diary));

  it('saves a video', async () => {
    const user = await openNewVisit();

    await addMedia(user, [
      await createPickedVideo(diary.services.fileSystem, 60),
    ]);
    await screen.findByText('1 of 20');

    expect(await saveAndLoadMedia(user)).toMatchObject([{ kind: 'video' }]);
  });

  it('refuses the 21st item without an upsell', async () => {
    const user = await openNewVisit();

    await addMedia(user, await createPickedPhotos(21));

    expect(await screen.findByText('This visit is full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Pro' })).toBeNull();
  });

  it('keeps a 12-photo visit editable after a lapse', async () => {
    await seedVisit(diary, placeId, { media: await stagePhotos(diary, 12) });
    diary.services.billing.revokePurchase();
    diary.services.clock.setTime(new Date('2029-01-10T18:00:00Z'));
    const user = await renderApp(diary);
    await pressButton(user, 'Noodle Almanac, Been');
    await pressButton(user, 'Details');
    await pressButton(user, /^Sat 19 December/);
    await screen.findByRole('heading', { name: 'Photos' });

    await pressButton(user, 'Remove photo 12');

    expect(await saveAndLoadMedia(user)).toHaveLength(11);
  });
});
