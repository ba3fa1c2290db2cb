import type { Connectivity } from '../../src/services/device';
import { createEmitter } from './emitter';

interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** Starts online. */
export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(isOnline);
      }
    },
  };
}
