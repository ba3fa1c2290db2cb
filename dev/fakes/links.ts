import type { Coordinates } from '../../src/domain/geo';
import type { Links } from '../../src/services/device';
import { createEmitter } from './emitter';

export type OutgoingLink =
  | { kind: 'url'; url: string }
  | { kind: 'directions'; destination: Coordinates; name: string }
  | { kind: 'deviceSettings' };

interface FakeLinks extends Links {
  /** Delivers `url` to the app. With no subscriber yet, it waits for the first one, as a launch link does. */
  deliverLink(url: string): void;
  /** Everything that the app has opened, oldest first. */
  getOutgoingLinks(): readonly OutgoingLink[];
}

export function createFakeLinks(
  onOpen?: (link: OutgoingLink) => void,
): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const pendingUrls: string[] = [];
  const outgoingLinks: OutgoingLink[] = [];

  function openLink(link: OutgoingLink): Promise<void> {
    outgoingLinks.push(link);
    onOpen?.(link);
    return Promise.resolve();
  }

  return {
    subscribe(listener) {
      pendingUrls.splice(0).forEach(url => listener(url));
      return incomingUrls.subscribe(listener);
    },
    openUrl: url => openLink({ kind: 'url', url }),
    openDirections: (destination, name) =>
      openLink({ kind: 'directions', destination, name }),
    openDeviceSettings: () => openLink({ kind: 'deviceSettings' }),
    deliverLink(url) {
      if (incomingUrls.hasListeners()) {
        incomingUrls.emit(url);
      } else {
        pendingUrls.push(url);
      }
    },
    getOutgoingLinks: () => outgoingLinks,
  };
}
