import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from './useCloseScreen';
import { useDialogs } from './useDialogs';

/**
 * Asks before the screen is left while `hasChanges`. Call `allowLeaving`
 * after a successful save and before navigating.
 */
export function useDiscardPrompt(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const dialogs = useDialogs();
  const isLeavingAllowed = useRef(false);
  const isPromptOpen = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    isPromptOpen.current = true;
    const isConfirmed = await dialogs.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    isPromptOpen.current = false;
    return isConfirmed;
  }

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardChanges(action: NavigationAction) {
    if (action.type === 'GO_BACK') {
      allowLeaving();
      closeScreen();
    } else {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (!isPromptOpen.current) {
      void confirmDiscard().then(isConfirmed => {
        if (isConfirmed) {
          discardChanges(data.action);
        }
      });
    }
  });

  return { allowLeaving };
}
