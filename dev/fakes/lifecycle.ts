import type { Lifecycle } from '../../src/services/device';
import { createEmitter } from './emitter';

interface FakeLifecycle extends Lifecycle {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foregroundEvents = createEmitter();
  return {
    subscribeToForeground: foregroundEvents.subscribe,
    enterForeground: () => foregroundEvents.emit(),
  };
}
