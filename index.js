// Polyfills: TextDecoder, URL and structuredClone, then crypto.getRandomValues.
import 'expo';
import 'react-native-get-random-values';

import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';

function Root() {
  const [services] = useState(createNativeServices);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
