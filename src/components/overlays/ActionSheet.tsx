import type { ReactNode } from 'react';
import type { ButtonAction } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends ButtonAction {
  description?: string;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

/** A menu that closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          {...action}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
