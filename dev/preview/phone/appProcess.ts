import type { ComponentType } from 'react';
import { create } from 'zustand';
import type { Services } from '../../../src/services/services';

/** The query parameter that loads the phone on its home screen, with the app closed. */
const CLOSED_PARAMETER = 'closed';

/** `App` is null while the app is closed. */
export const useAppProcess = create<{
  App: ComponentType<{ services: Services }> | null;
}>(() => ({ App: null }));

export function isAppRunning(): boolean {
  return useAppProcess.getState().App !== null;
}

export function shouldStartApp(): boolean {
  return !new URLSearchParams(location.search).has(CLOSED_PARAMETER);
}

export async function startApp(): Promise<void> {
  const url = new URL(location.href);
  url.searchParams.delete(CLOSED_PARAMETER);
  history.replaceState(null, '', url);
  const { App } = await import('../../../src/App');
  useAppProcess.setState({ App });
}

/** Reloads the document, because only that discards all of the app's state. */
export function quitApp(): void {
  const url = new URL(location.href);
  url.searchParams.set(CLOSED_PARAMETER, '');
  location.replace(url);
}
