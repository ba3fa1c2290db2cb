// Polyfills: TextDecoder, URL and structuredClone, then crypto.getRandomValues.
import 'expo';
import 'react-native-get-random-values';

import { useState } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { clock } from '../../src/native/clock';
import { createNativeServices } from '../../src/native/createNativeServices';
import { BILLING_MODES, createFakeBilling } from '../fakes/billing';

const billing = createFakeBilling(clock);

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing mode: ${mode}`, () => billing.setMode(mode));
}
DevSettings.addMenuItem('Billing: complete the pending purchase', () =>
  billing.completePendingPurchase(),
);
DevSettings.addMenuItem('Billing: revoke the purchase', () =>
  billing.revokePurchase(),
);

function Root() {
  const [services] = useState(() => ({ ...createNativeServices(), billing }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
