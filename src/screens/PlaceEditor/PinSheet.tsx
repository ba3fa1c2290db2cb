import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { PinPicker } from '../../components/pin/PinPicker';
import type { Camera, Coordinates } from '../../domain/geo';
import type { PlaceDraft } from '../../domain/place';

/** `save` is the last step of saving a new place that has no pin yet. */
export type PinSheetPurpose = 'move' | 'save';

interface PinSheetProps {
  purpose: PinSheetPurpose;
  place: PlaceDraft;
  startCamera: Camera;
  /** Null means that the user chose to have no pin. */
  onSelect: (location: Coordinates | null) => void;
  onClose: () => void;
}

export function PinSheet({
  purpose,
  place,
  startCamera,
  onSelect,
  onClose,
}: PinSheetProps) {
  const { t } = useTranslation();
  const isSaving = purpose === 'save';
  const noPinAction = {
    label: t(
      isSaving
        ? 'placeEditor.location.saveWithoutPin'
        : 'placeEditor.location.remove',
    ),
    onPress: () => onSelect(null),
  };
  return (
    <Sheet
      isOpen
      title={t('placeEditor.location.sheetTitle')}
      layout="fixed"
      isFullHeight
      onClose={onClose}
    >
      <PinPicker
        place={place}
        startCamera={startCamera}
        confirmLabel={t(
          isSaving ? 'placeEditor.location.confirmAndSave' : 'pin.confirm',
        )}
        onConfirm={onSelect}
        secondaryAction={isSaving || place.location ? noPinAction : undefined}
      />
    </Sheet>
  );
}
