import type { View } from 'react-native';
import type { Result } from '../domain/result';
import type { MediaKind } from '../domain/visit';

/** A temporary copy of an item of the camera roll, which the caller removes. */
export interface PickedMedia {
  kind: MediaKind;
  path: string;
  durationSec: number | null;
}

export interface MediaPicker {
  /** Resolves to no items if the user cancels. The result can exceed `selectionLimit`. */
  pickMedia(options: {
    selectionLimit: number;
    includesVideos: boolean;
  }): Promise<Result<PickedMedia[], 'permissionDenied'>>;
}

/** A new temporary JPEG file, which the caller removes. */
export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

export interface MediaProcessor {
  /** Scales down to at most `maxEdgePixels`, applies the orientation and drops all metadata. */
  resizeImage(path: string, maxEdgePixels: number): Promise<ImageFile>;
  /** Extracts the first frame, upright, at the video's size. */
  extractVideoFrame(path: string): Promise<ImageFile>;
  /** Renders `view` as a PNG of `size` pixels at `targetPath`, whose directory must exist. */
  captureView(
    view: View,
    size: { width: number; height: number },
    targetPath: string,
  ): Promise<void>;
}
