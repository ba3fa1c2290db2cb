import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { areCoordinatesEqual, type Coordinates } from '../../domain/geo';
import {
  MAX_AREA_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from '../../domain/place';
import {
  createPlaceFormSchema,
  getNoteLimit,
  toPlaceFormValues,
} from '../../domain/placeForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useStartCamera } from '../../hooks/useStartCamera';
import { useSubmit } from '../../hooks/useSubmit';
import { CategoryField, PriceField, StatusField } from './choiceFields';
import { CuisineField } from './CuisineField';
import { LocationCard } from './LocationCard';
import { PinSheet, type PinSheetPurpose } from './PinSheet';
import { PlaceTextField } from './PlaceTextField';
import { useAreaPreview } from './useAreaPreview';
import { useSavePlace, type EditorTarget } from './useSavePlace';

interface PlaceFormProps {
  target: EditorTarget;
}

export function PlaceForm({ target }: PlaceFormProps) {
  const { t } = useTranslation();
  const { initialDraft, placeId, isForVisit } = target;
  const isNew = placeId === null;
  const [schema] = useState(() => createPlaceFormSchema(initialDraft.note));
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: toPlaceFormValues(initialDraft),
  });
  const location = useWatch({ control, name: 'location' });
  const [category, cuisines, status, typedAreaName] = useWatch({
    control,
    name: ['category', 'cuisines', 'status', 'areaName'],
  });
  const place = { ...initialDraft, location, category, cuisines, status };
  const camera = useStartCamera(place, { prefersDevice: isForVisit });
  const foundAreaName = useAreaPreview(location);
  const [sheetPurpose, setSheetPurpose] = useState<PinSheetPurpose | null>(
    null,
  );

  const { allowLeaving } = useDiscardPrompt(formState.isDirty);
  const savePlace = useSavePlace(target, allowLeaving);
  const { submit, isBusy } = useSubmit((asksForPin: boolean) =>
    handleSubmit(async draft => {
      if (asksForPin && !draft.location) {
        setSheetPurpose('save');
      } else {
        await savePlace(draft);
      }
    })(),
  );

  function setLocation(newLocation: Coordinates | null) {
    if (areCoordinatesEqual(location, newLocation)) {
      return;
    }
    // The saved area described the old pin. An area typed in this form stays.
    if (location && getValues('areaName') === initialDraft.areaName) {
      setValue('areaName', '', { shouldDirty: true });
    }
    setValue('location', newLocation, { shouldDirty: true });
  }

  function handlePinSelect(newLocation: Coordinates | null) {
    setLocation(newLocation);
    setSheetPurpose(null);
    if (sheetPurpose === 'save') {
      submit(false);
    }
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={t(isNew ? 'placeEditor.addTitle' : 'placeEditor.editTitle')}
          leading="cancel"
        />
      }
      footer={
        <Button
          label={t('placeEditor.save')}
          isBusy={isBusy}
          onPress={() => submit(isNew)}
        />
      }
    >
      <PlaceTextField
        control={control}
        name="name"
        label={t('placeEditor.name')}
        placeholder={t('placeEditor.namePlaceholder')}
        characterLimit={MAX_PLACE_NAME_LENGTH}
        autoFocus={initialDraft.name === ''}
      />
      {/* Saving the visit is what makes its place Been. */}
      {!isForVisit && <StatusField control={control} />}
      <LocationCard
        place={place}
        camera={camera}
        isPinned={location !== null}
        areaName={typedAreaName || foundAreaName}
        onConfirm={setLocation}
        onOpenMap={() => setSheetPurpose('move')}
      />
      <CategoryField control={control} />
      <CuisineField control={control} />
      <PriceField control={control} />
      <PlaceTextField
        control={control}
        name="areaName"
        label={t('placeEditor.area')}
        placeholder={foundAreaName ?? t('placeEditor.areaPlaceholder')}
        characterLimit={MAX_AREA_NAME_LENGTH}
      />
      <PlaceTextField
        control={control}
        name="note"
        label={t('placeEditor.note')}
        placeholder={t('placeEditor.notePlaceholder')}
        characterLimit={getNoteLimit(initialDraft.note)}
        multiline
      />
      {sheetPurpose && (
        <PinSheet
          purpose={sheetPurpose}
          place={{ ...place, name: getValues('name') }}
          startCamera={camera}
          onSelect={handlePinSelect}
          onClose={() => setSheetPurpose(null)}
        />
      )}
    </Screen>
  );
}
