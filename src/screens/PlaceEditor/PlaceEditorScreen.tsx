import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { createPlaceDraft } from '../../domain/place';
import type { RootScreenProps } from '../../navigation/types';
import { useDiary } from '../../store/DiaryContext';
import { PlaceForm } from './PlaceForm';
import type { EditorTarget } from './useSavePlace';

export function PlaceEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PlaceEditor'>) {
  const { t } = useTranslation();
  const diary = useDiary();

  // Read once: the form must outlive a merge that removes the edited place.
  const [target] = useState((): EditorTarget | null => {
    if ('draft' in params) {
      return {
        initialDraft: createPlaceDraft({ name: '', ...params.draft }),
        placeId: null,
        isForVisit: params.isForVisit ?? false,
      };
    }
    const place = diary.store.getState().places.get(params.placeId);
    return place
      ? { initialDraft: place, placeId: place.id, isForVisit: false }
      : null;
  });

  if (!target) {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState
          title={t('placeEditor.missing')}
          action={{
            label: t('common.done'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  return <PlaceForm target={target} />;
}
