import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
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
  const navigation = useContext(NavigationContext);
  const { onClose } = panelProps;

  // A sheet is drawn above every screen, so it would cover one that a link or the widget opens.
  useEffect(
    () =>
      isOpen ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isOpen, navigation, onClose],
  );

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
