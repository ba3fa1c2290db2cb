import { DialogCard, type DialogCardProps } from './DialogCard';
import { Overlay } from './Overlay';

interface DialogProps extends DialogCardProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A dialog with custom content. `useDialogs` covers questions and notices. */
export function Dialog({ isOpen, onClose, ...cardProps }: DialogProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onClose={onClose} closesOnBackdropPress={false}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}
