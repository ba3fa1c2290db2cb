import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Diary, DiaryState } from './diary';

export const DiaryContext = createContext<Diary | null>(null);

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
  return useStore(useDiary().store, selector);
}
