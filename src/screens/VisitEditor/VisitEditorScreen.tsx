import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/types';
import { StoredVisitForm } from './StoredVisitForm';
import { VisitForm } from './VisitForm';

export function VisitEditorScreen({ route }: RootScreenProps<'VisitEditor'>) {
  // Navigating to an editor that is already open replaces its params, and must not reset the form.
  const [visitId] = useState(route.params?.visitId);
  return visitId === undefined ? (
    <VisitForm visit={null} />
  ) : (
    <StoredVisitForm visitId={visitId} />
  );
}
