import { Base64 } from 'js-base64';
import { createRandom, getCyclicItem } from '../../random';
import { ART_URLS, type ArtName } from './artUrls';
import { HEIGHT, WIDTH } from './drawing';
import { FOODS, type Food, type FoodName } from './foods';
import { drawPlateScene, drawTabletopScene } from './scenes';
import { TABLES } from './tables';

export const IMAGE_SIZE = { width: WIDTH, height: HEIGHT };

/** Resolves to a JPEG. Images with the same `sceneIndex` share a table and crockery. */
export type DishRenderer = (
  foodName: FoodName,
  sceneIndex: number,
) => Promise<Uint8Array>;

async function loadArt(name: ArtName): Promise<ImageBitmap> {
  const response = await fetch(ART_URLS[name]);
  return createImageBitmap(await response.blob());
}

function getCached<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

export function createDishRenderer(): DishRenderer {
  const canvas = Object.assign(document.createElement('canvas'), IMAGE_SIZE);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('The canvas has no 2d context.');
  }
  const artCache = new Map<ArtName, Promise<ImageBitmap>>();
  const jpegCache = new Map<string, Promise<Uint8Array>>();
  const getArt = (name: ArtName) =>
    getCached(artCache, name, () => loadArt(name));

  const renderDish: DishRenderer = async (foodName, sceneIndex) => {
    const { portionCount, sides }: Food = FOODS[foodName];
    const [art, ...sideArt] = await Promise.all([
      getArt(foodName),
      getArt(sides[0]),
      getArt(sides[1]),
    ]);
    const drawScene = portionCount > 0 ? drawPlateScene : drawTabletopScene;
    const table = getCyclicItem(TABLES, sceneIndex);
    const random = createRandom(sceneIndex);
    drawScene(context, { table, random, art, sideArt, portionCount });
    // `toBlob` encodes only in idle time, of which there is none while seeding.
    const dataUrl = canvas.toDataURL('image/jpeg', 0.82);
    return Base64.toUint8Array(dataUrl.slice(dataUrl.indexOf(',') + 1));
  };

  return (foodName, sceneIndex) =>
    getCached(jpegCache, `${foodName}/${sceneIndex}`, () =>
      renderDish(foodName, sceneIndex),
    );
}
