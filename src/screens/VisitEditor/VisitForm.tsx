import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Sheet } from '../../components/overlays/Sheet';
import { Screen } from '../../components/Screen';
import type { Visit } from '../../domain/visit';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useSubmit } from '../../hooks/useSubmit';
import { saveVisit } from '../../store/actions/visits';
import { useDiary } from '../../store/DiaryContext';
import { getPlaceRank } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { AmountField } from './AmountField';
import { CompanionsField } from './CompanionsField';
import { DateField } from './DateField';
import { DeleteVisitButton } from './DeleteVisitButton';
import { DishesField } from './DishesField';
import { getSavedVisitRoutes } from './getSavedVisitRoutes';
import { MediaField } from './MediaField';
import { NoteField } from './NoteField';
import { PlaceField } from './PlaceField';
import { PlacePicker } from './PlacePicker';
import { useErrorScroll } from './useErrorScroll';
import { useRestartRequest } from './useRestartRequest';
import { useVisitForm } from './useVisitForm';
import { useVisitMedia } from './useVisitMedia';
import { useVisitPlace } from './useVisitPlace';
import type { VisitFormOutput } from './visitFormValues';

interface VisitFormProps {
  /** Null logs a new visit. */
  visit: Visit | null;
}

export function VisitForm({ visit }: VisitFormProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const diary = useDiary();
  const { scrollRef, registerSection, scrollToError } = useErrorScroll();
  const { control, formState, handleSubmit, setFocus } = useVisitForm(visit);
  const media = useVisitMedia(visit?.media ?? []);
  const visitPlace = useVisitPlace(visit?.placeId);
  const { place } = visitPlace;
  const isNewToPlace = place?.id !== visit?.placeId;
  const hasChanges =
    formState.isDirty || media.hasChanges || (visit !== null && isNewToPlace);
  const { allowLeaving } = useDiscardPrompt(hasChanges);

  async function saveFields(fields: VisitFormOutput) {
    if (!place) {
      visitPlace.openPicker();
      return;
    }
    await saveVisit(diary, {
      ...fields,
      id: visit?.id,
      placeId: place.id,
      media: media.items,
    });
    diary.services.haptics.trigger('success');
    const isNewlyBeen =
      isNewToPlace && (place.status === 'want' || visitPlace.isJustAdded);
    const isRanked = getPlaceRank(diary.store.getState(), place.id) !== null;
    allowLeaving();
    closeScreen(routes =>
      getSavedVisitRoutes(routes, place.id, isNewlyBeen && !isRanked),
    );
  }

  const { submit, isBusy } = useSubmit(() =>
    handleSubmit(saveFields, scrollToError)(),
  );
  useRestartRequest(hasChanges || isBusy || media.isAdding);

  function handleDeleted() {
    allowLeaving();
    closeScreen();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <NavigationHeader
          leading="cancel"
          title={t(visit ? 'visitEditor.editTitle' : 'common.logVisit')}
        />
      }
      footer={
        <Button
          label={t('visitEditor.save')}
          isBusy={isBusy}
          isDisabled={visitPlace.isLocating || media.isAdding}
          onPress={submit}
        />
      }
    >
      <View ref={registerSection('date')}>
        <Card padding="none">
          <PlaceField
            place={place}
            position={visit ? null : visitPlace.position}
            isLocating={visitPlace.isLocating}
            onPress={visitPlace.openPicker}
          />
          <View style={styles.divider}>
            <Divider />
          </View>
          <DateField control={control} />
        </Card>
      </View>
      <MediaField media={media} />
      <View ref={registerSection('dishes')}>
        <DishesField
          control={control}
          setFocus={setFocus}
          placeId={place?.id}
        />
      </View>
      <CompanionsField control={control} />
      <View ref={registerSection('spent')}>
        <AmountField control={control} isNewVisit={visit === null} />
      </View>
      <View ref={registerSection('note')}>
        <NoteField control={control} />
      </View>
      {visit && (
        <DeleteVisitButton visitId={visit.id} onDeleted={handleDeleted} />
      )}
      <Sheet
        isOpen={visitPlace.isPickerOpen}
        onClose={visitPlace.closePicker}
        title={t('placePicker.title')}
        layout="fixed"
        isFullHeight
      >
        <PlacePicker
          position={visitPlace.position}
          reason={visitPlace.pickerReason}
          onSelect={visitPlace.selectPlace}
          onAddPlace={visitPlace.openAddPlace}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  divider: { paddingHorizontal: SPACING.md },
});
