import { registerNativeModule } from './registerNativeModule';

export const documentPickerModule = registerNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  /** Shows the save dialog on Android. */
  saveDocument: jest.fn(),
  /** Writes the file, and on iOS also shows the save dialog. */
  writeDocuments: jest.fn(),
});

export const shareModule = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: () => Promise.resolve(false),
  open: jest.fn(),
});
