import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Diary, DiaryState } from './diary';

export const DiaryContext = createContext<Diary | null>(null);

export type StoreView = Pick<
  StoreApi<DiaryState>,
  'getInitialState' | 'getState' | 'subscribe'
>;

/** Replaces the diary's store for `useDiaryState`, so that a hidden part of the app can lag. Actions always use the store itself. */
export const StoreViewContext = createContext<StoreView | null>(null);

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
  return useStore(useContext(StoreViewContext) ?? store, selector);
}
