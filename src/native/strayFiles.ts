/** Android's image picker leaves one or two unreported copies of each item in the cache under this prefix. */
export const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** The cache directory of expo-video-thumbnails. */
const VIDEO_FRAME_DIRECTORY_NAME = 'VideoThumbnails';

/** The names that `moveToCache`, the image resizer and the document picker generate. */
const UUID_NAME = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(\.\w+)?$/i;

/** Whether an entry of the cache directory holds the user's content, as opposed to map tiles or system data. */
export function isStrayCacheEntry(name: string): boolean {
  return (
    UUID_NAME.test(name) ||
    name.startsWith(IMAGE_PICKER_FILE_PREFIX) ||
    name === VIDEO_FRAME_DIRECTORY_NAME
  );
}
