import type { RootScreenProps } from '../../navigation/types';
import { StoredVisitForm } from './StoredVisitForm';
import { VisitForm } from './VisitForm';

export function VisitEditorScreen({ route }: RootScreenProps<'VisitEditor'>) {
  const visitId = route.params?.visitId;
  return visitId === undefined ? (
    <VisitForm visit={null} />
  ) : (
    <StoredVisitForm key={visitId} visitId={visitId} />
  );
}
