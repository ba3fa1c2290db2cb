import { Linking, Platform } from 'react-native';
import type { Coordinates } from '../domain/geo';
import { encodeGeoUriText } from '../domain/mapsSearchUrl';
import type { Links } from '../services/device';
import NativePendingLink from './specs/NativePendingLink';

function getDirectionsUrl({ lat, lng }: Coordinates, name: string): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${destination}`;
  }

  return `geo:${destination}?q=${destination}(${encodeGeoUriText(name)})`;
}

/** Reads the launch URL once, and queues each link that arrives while nothing is subscribed. */
export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  const queuedUrls: string[] = [];

  function deliverUrl(url: string | null): void {
    if (!url) {
      return;
    }
    if (listeners.size === 0) {
      queuedUrls.push(url);
    }
    listeners.forEach(listener => listener(url));
  }

  function deliverPendingLink(): void {
    void NativePendingLink?.consumePendingLink().then(deliverUrl);
  }

  // `Linking` drops a URL that has no listener, and the app subscribes only after it has loaded.
  Linking.addEventListener('url', ({ url }) => deliverUrl(url));
  void Linking.getInitialURL().then(deliverUrl);

  return {
    subscribe(listener) {
      listeners.add(listener);
      queuedUrls.splice(0).forEach(deliverUrl);
      const subscription = NativePendingLink?.onPendingLink(deliverPendingLink);
      deliverPendingLink();
      return () => {
        listeners.delete(listener);
        subscription?.remove();
      };
    },

    async openUrl(url) {
      await Linking.openURL(url);
    },

    async openDirections(destination, name) {
      await Linking.openURL(getDirectionsUrl(destination, name));
    },

    openDeviceSettings: () => Linking.openSettings(),
  };
}
