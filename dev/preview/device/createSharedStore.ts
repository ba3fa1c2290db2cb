import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { STORAGE_PREFIX } from './scenario';

/** Creates a store in localStorage that stays in sync between the panel's document and the phone's. */
export function createSharedStore<State>(name: string, initialState: State) {
  const storageKey = `${STORAGE_PREFIX}.${name}`;
  const store = create<State>()(
    persist(() => initialState, { name: storageKey }),
  );
  window.addEventListener('storage', event => {
    if (event.key === storageKey) {
      void store.persist.rehydrate();
    }
  });
  return store;
}
