import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { containsListLink } from '../../domain/decodeListLink';
import { isLogVisitLink } from '../../domain/logVisitLink';
import { useServices } from '../../services/ServicesContext';

/** A visit editor that is already open keeps what the user has typed. */
export function useIncomingLinks(isVisitEditorOpen: boolean): void {
  const { links } = useServices();
  const navigation = useNavigation();

  function openVisitEditor() {
    if (!isVisitEditorOpen) {
      navigation.navigate('VisitEditor');
    } else if (navigation.getState()?.routes.at(-1)?.name === 'VisitEditor') {
      navigation.navigate(
        'VisitEditor',
        { isRestartRequested: true },
        { merge: true },
      );
    }
  }

  const openLink = useEffectEvent((url: string) => {
    if (containsListLink(url)) {
      navigation.dispatch(StackActions.push('ImportList', { text: url }));
    } else if (isLogVisitLink(url)) {
      openVisitEditor();
    }
  });

  useEffect(() => links.subscribe(url => openLink(url)), [links]);
}
