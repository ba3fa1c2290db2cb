import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Diary, DiaryState } from './diary';

export const DiaryContext = createContext<Diary | null>(null);

/** Replaces the diary's store for `useDiaryState` in a hidden part of the app. Actions always use the live store. */
export const StoreSnapshotContext = createContext<StoreApi<DiaryState> | null>(
  null,
);

export function useDiary(): Diary {
  const diary = useContext(DiaryContext);
  if (!diary) {
    throw new Error('useDiary was called outside DiaryContext.');
  }
  return diary;
}

/** `selector` must return the same reference while its inputs are unchanged. */
export function useDiaryState<Selected>(
  selector: (state: DiaryState) => Selected,
): Selected {
  const { store } = useDiary();
  return useStore(useContext(StoreSnapshotContext) ?? store, selector);
}
