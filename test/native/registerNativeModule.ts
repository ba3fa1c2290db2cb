import { NativeModules } from 'react-native';

/**
 * Makes `nativeModule` the module that a library finds under `name`. Libraries look their module
 * up when they load, so a test imports the file that calls this before it imports the adapter.
 */
export function registerNativeModule<NativeModule extends object>(
  name: string,
  nativeModule: NativeModule,
): NativeModule {
  const emitterMethods = { addListener() {}, removeListeners() {} };
  Object.defineProperty(NativeModules, name, {
    configurable: true,
    value: Object.assign(nativeModule, emitterMethods),
  });
  return nativeModule;
}

/** The `EventEmitter<void>` member of a Turbo Module, and a function that emits its event. */
export function createNativeEvent() {
  const listeners = new Set<() => void>();
  return {
    addListener: (listener: () => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: () => listeners.forEach(listener => listener()),
  };
}
