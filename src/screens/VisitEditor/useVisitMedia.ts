import { useEffect, useRef, useState } from 'react';
import { applyMediaLimits, getMediaLimit } from '../../domain/mediaLimits';
import type { Media } from '../../domain/visit';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { useSubmit } from '../../hooks/useSubmit';
import type { PickedMedia } from '../../services/media';
import { discardStagedMedia, stageMedia } from '../../store/actions/media';
import { useDiary } from '../../store/DiaryContext';
import { runInBackground } from '../../store/runInBackground';
import { useIsPro } from '../../store/useIsPro';
import { useMediaRefusalDialog } from './useMediaRefusalDialog';

export type VisitMedia = ReturnType<typeof useVisitMedia>;

/** The photos and videos in the editor. Files that were staged are removed when it closes. */
export function useVisitMedia(storedItems: readonly Media[]) {
  const diary = useDiary();
  const isPro = useIsPro();
  const pickMedia = useMediaPicker();
  const explainRefusal = useMediaRefusalDialog();
  const [items, setItems] = useState(storedItems);
  const [pendingCount, setPendingCount] = useState(0);
  const [failedCount, setFailedCount] = useState(0);
  /** Null once the editor has closed. */
  const stagedItems = useRef<Media[] | null>(null);

  useEffect(() => {
    const staged: Media[] = [];
    stagedItems.current = staged;
    return () => {
      stagedItems.current = null;
      void discardStagedMedia(diary, staged);
    };
  }, [diary]);

  async function stageItem(picked: PickedMedia) {
    try {
      const item = await stageMedia(diary, picked);
      if (stagedItems.current) {
        stagedItems.current.push(item);
        setItems(current => [...current, item]);
      } else {
        await discardStagedMedia(diary, [item]);
      }
    } catch {
      setFailedCount(count => count + 1);
    }
    setPendingCount(count => count - 1);
  }

  async function pickItems() {
    const selectionLimit = getMediaLimit(isPro) - items.length;
    if (selectionLimit <= 0) {
      void explainRefusal(isPro ? 'proLimit' : 'freeLimit');
      return;
    }
    const picked = await pickMedia({ selectionLimit, includesVideos: isPro });
    const { accepted, refusal } = applyMediaLimits(picked, items.length, isPro);
    const refused = picked.filter(item => !accepted.includes(item));
    for (const { path } of refused) {
      runInBackground(diary.services.fileSystem.remove(path));
    }
    if (refusal) {
      void explainRefusal(refusal, refused.length);
    }
    setFailedCount(0);
    setPendingCount(accepted.length);
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const item of accepted) {
      await stageItem(item);
    }
  }

  const { submit: addItems, isBusy: isAdding } = useSubmit(pickItems);

  function removeItem(item: Media) {
    setItems(current => current.filter(({ id }) => id !== item.id));
    void discardStagedMedia(diary, [item]);
  }

  const hasChanges =
    pendingCount > 0 ||
    items.length !== storedItems.length ||
    items.some(item => !storedItems.includes(item));

  return {
    items,
    pendingCount,
    failedCount,
    isAdding,
    hasChanges,
    addItems,
    removeItem,
  };
}
