import type { ImagePickerResponse } from 'react-native-image-picker';
import { registerNativeModule } from './registerNativeModule';

export const imagePickerModule = registerNativeModule('ImagePicker', {
  launchImageLibrary: jest.fn<
    undefined,
    [options: object, callback: (response: ImagePickerResponse) => void]
  >(),
});

export const imageResizerModule = registerNativeModule('ImageResizer', {
  createResizedImage: jest.fn(),
});

export const viewShotModule = registerNativeModule('RNViewShot', {
  captureRef: jest.fn(),
});
