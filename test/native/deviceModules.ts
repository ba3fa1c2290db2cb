import { registerNativeModule } from './registerNativeModule';

type Callback = (result: object) => void;

export const locationModule = registerNativeModule('RNFusedLocation', {
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn<
    undefined,
    [options: object, onSuccess: Callback, onError: Callback]
  >(),
});

export const permissionsModule = registerNativeModule('PermissionsAndroid', {
  requestMultiplePermissions: jest.fn(),
});

export const netInfoModule = registerNativeModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
});

export const hapticsModule = registerNativeModule('RNHapticFeedback', {
  trigger: jest.fn(),
});

export const localizeModule = registerNativeModule('RNLocalize', {
  getCurrencies: jest.fn(),
  getLocales: jest.fn(),
  getNumberFormatSettings: jest.fn(),
  uses24HourClock: jest.fn(),
});

export const datePickerModule = registerNativeModule('RNCDatePicker', {
  open: jest.fn(),
});

export const timePickerModule = registerNativeModule('RNCTimePicker', {
  open: jest.fn(),
});

registerNativeModule('RNCMaterialDatePicker', {});
registerNativeModule('RNCMaterialTimePicker', {});
