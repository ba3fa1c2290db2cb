import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. Its children update one render after their owner, so
 * a text input's state belongs in a component inside the sheet.
 */
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
