import { act } from '@testing-library/react-native';

/** Advances the fake timers by `durationMs` and renders the updates. With 0, it only settles pending promises. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
