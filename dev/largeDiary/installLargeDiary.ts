import type { Media } from '../../src/domain/visit';
import type { Services } from '../../src/services/services';
import { getMediaPath } from '../../src/storage/mediaFiles';
import type { Volume } from '../preview/services/volume';
import { getCyclicItem } from '../random';
import {
  createDishRenderer,
  IMAGE_SIZE,
} from '../sampleDiary/images/dishRenderer';
import { FOODS, type FoodName } from '../sampleDiary/images/foods';
import { generateDiary, LARGE_PLACE_COUNT } from './generateDiary';
import { writeGeneratedDiary } from './writeGeneratedDiary';

const SEED = 1;

type PhotoFiles = Pick<Media, 'fileName' | 'thumbnailFileName'>;

async function writePhotos(
  { fileSystem, mediaProcessor }: Services,
  volume: Volume,
): Promise<PhotoFiles[]> {
  const renderDish = createDishRenderer();
  const photos: PhotoFiles[] = [];
  for (const foodName of Object.keys(FOODS) as FoodName[]) {
    const fileName = `${foodName}.jpg`;
    const thumbnailFileName = `${foodName}-thumbnail.jpg`;
    const path = getMediaPath(fileSystem, fileName);
    await volume.write(path, await renderDish(foodName, photos.length));
    const thumbnail = await mediaProcessor.resizeImage(
      path,
      IMAGE_SIZE.width / 2,
    );
    await fileSystem.moveFile(
      thumbnail.path,
      getMediaPath(fileSystem, thumbnailFileName),
    );
    photos.push({ fileName, thumbnailFileName });
  }
  return photos;
}

/** Writes the benchmark's large diary into the preview. Its media rows share a few files, to fit in memory. */
export function installLargeDiary(
  services: Services,
  volume: Volume,
): Promise<void> {
  return volume.runBatch(async () => {
    const photos = await writePhotos(services, volume);
    const diary = generateDiary(LARGE_PLACE_COUNT, SEED, services.clock.now());
    diary.visits
      .flatMap(visit => visit.media)
      .forEach((media, index) =>
        Object.assign(media, getCyclicItem(photos, index)),
      );
    await writeGeneratedDiary(services, diary);
  });
}
