import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RootScreenProps } from '../../navigation/types';

type EditorProps = RootScreenProps<'VisitEditor'>;

/** The widget can find an editor that was opened days ago. Unless it `isInUse`, it restarts with the current time and place. */
export function useRestartRequest(isInUse: boolean): void {
  const navigation = useNavigation<EditorProps['navigation']>();
  const isRequested =
    useRoute<EditorProps['route']>().params?.isRestartRequested;

  const handleRequest = useEffectEvent(() => {
    if (isInUse) {
      navigation.setParams({ isRestartRequested: false });
    } else {
      navigation.replace('VisitEditor');
    }
  });

  useEffect(() => {
    if (isRequested) {
      handleRequest();
    }
  }, [isRequested]);
}
