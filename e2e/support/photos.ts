import { PNG } from 'pngjs';

/** Creates `photoCount` small images of different colours for `Phone.chooseFiles`. */
export function createPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => {
    const image = new PNG({ width: 400, height: 300 });
    image.data.fill(Buffer.from([220, (60 + index * 45) % 256, 70, 255]));
    return {
      name: `photo-${index + 1}.png`,
      mimeType: 'image/png',
      buffer: PNG.sync.write(image),
    };
  });
}
