import { Platform } from 'react-native';
import {
  createNativeEvent,
  registerNativeModule,
} from './registerNativeModule';

export const purchasesChangeEvent = createNativeEvent();

export const billingModule = registerNativeModule('NativeBilling', {
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getActivePurchases: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChange: purchasesChangeEvent.addListener,
});

export const widgetModule = registerNativeModule('NativeWidget', {
  writeContent: jest.fn<Promise<void>, [json: string]>(),
});

export const appIconModule = registerNativeModule('NativeAppIcon', {
  setIcon: jest.fn(),
});

const pendingLinkEvent = createNativeEvent();
let pendingLink: string | null = null;

/** Does what an App Intent does on iOS. */
export function storePendingLink(url: string): void {
  pendingLink = url;
  pendingLinkEvent.emit();
}

if (Platform.OS === 'ios') {
  registerNativeModule('NativePendingLink', {
    consumePendingLink() {
      const url = pendingLink;
      pendingLink = null;
      return Promise.resolve(url);
    },
    onPendingLink: pendingLinkEvent.addListener,
  });
}
