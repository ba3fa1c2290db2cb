import { useNavigation } from '@react-navigation/native';
import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useDuplicatePrompt } from '../../hooks/useDuplicatePrompt';
import { useToast } from '../../hooks/useToast';
import {
  mergeInbox,
  saveSharedPlace,
  takeSharedList,
  type InboxOutcome,
} from '../../store/actions/inbox';
import { useDiary } from '../../store/DiaryContext';
import { requirePlace } from '../../store/selectors';
import { useSavedPlacesResponse } from './useSavedPlacesResponse';

/**
 * Merges the inbox at launch and on each return to the foreground. Places are saved at once;
 * prompts and the ranking flow wait while `isTaskOpen`.
 */
export function useInbox(isTaskOpen: boolean): void {
  const { t } = useTranslation();
  const diary = useDiary();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { showToast } = useToast();
  const promptForDuplicate = useDuplicatePrompt();
  const respondToSavedPlaces = useSavedPlacesResponse();
  const [mutex] = useState(() => new Mutex());
  /** Saved places that the user has not been told about. */
  const savedPlaceIds = useRef(new Set<string>());
  /** Shares whose duplicate prompt was dismissed. The next launch asks again. */
  const dismissedItemIds = useRef(new Set<string>());
  const isTaskOpenNow = useEffectEvent(() => isTaskOpen);

  async function resolveDuplicates(duplicates: InboxOutcome['duplicates']) {
    for (const { file, existingPlaceId } of duplicates) {
      if (dismissedItemIds.current.has(file.item.id)) {
        continue;
      }
      const choice = await promptForDuplicate(
        requirePlace(diary.store.getState(), existingPlaceId),
      );
      if (choice === null) {
        dismissedItemIds.current.add(file.item.id);
      } else {
        const targetId = choice === 'merge' ? existingPlaceId : null;
        savedPlaceIds.current.add(await saveSharedPlace(diary, file, targetId));
      }
    }
  }

  const processInbox = useEffectEvent(async () => {
    const outcome = await mergeInbox(diary);
    outcome.addedPlaceIds.forEach(id => savedPlaceIds.current.add(id));
    if (outcome.failedCount > 0) {
      showToast(t('inbox.failed'), { tone: 'error' });
    }
    if (outcome.unreadableCount > 0) {
      await dialogs.showNotice({
        title: t('inbox.unreadable.title', { count: outcome.unreadableCount }),
        message: t('inbox.unreadable.message'),
      });
    }
    if (isTaskOpenNow()) {
      return;
    }
    await resolveDuplicates(outcome.duplicates);
    const [list] = outcome.lists;
    if (list) {
      // Closing the screen runs the next merge, which continues with the rest.
      navigation.navigate('ImportList', {
        text: await takeSharedList(diary, list),
      });
    } else if (savedPlaceIds.current.size > 0) {
      respondToSavedPlaces(savedPlaceIds.current);
      savedPlaceIds.current = new Set();
    }
  });

  const queueMerge = useEffectEvent(() => {
    mutex
      .runExclusive(() => processInbox())
      .catch(() => showToast(t('inbox.failed'), { tone: 'error' }));
  });

  useEffect(() => {
    if (!isTaskOpen) {
      queueMerge();
    }
  }, [isTaskOpen]);

  useEffect(
    () => diary.services.lifecycle.subscribeToForeground(() => queueMerge()),
    [diary],
  );
}
