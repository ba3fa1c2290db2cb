import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import type {
  Option,
  OptionValue,
} from '../../../components/overlays/OptionList';
import { OptionSheet } from '../../../components/overlays/OptionSheet';

interface ChoiceChipProps<Value extends OptionValue> {
  title: string;
  message?: string;
  /** The wording of `value`. */
  label: string;
  /** Null means Any. */
  value: Value;
  options: readonly Option<Value>[];
  onChange: (value: Value) => void;
  searchPlaceholder?: string;
}

/** A chip that shows the one value of a filter and opens the sheet that changes it. */
export function ChoiceChip<Value extends OptionValue>({
  label,
  ...sheetProps
}: ChoiceChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        aria-label={t('decide.filterSelection', {
          title: sheetProps.title,
          selection: label,
        })}
        isSelected={sheetProps.value !== null}
        isDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...sheetProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
