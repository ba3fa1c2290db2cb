import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import type { Option, OptionValue } from './overlays/OptionList';
import { MultiOptionSheet } from './overlays/OptionSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface FilterChipProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  /** Adds a search field to a long list of options. */
  searchPlaceholder?: string;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
  isFloating?: boolean;
}

/** A chip that summarizes a multiple selection and opens the sheet that edits it. */
export function FilterChip<Value extends OptionValue>({
  searchPlaceholder,
  isFloating,
  ...sheetProps
}: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, values } = sheetProps;
  const selectedLabels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const [firstLabel = title, ...otherLabels] = selectedLabels;
  const hasSelection = selectedLabels.length > 0;
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  return (
    <>
      <Chip
        label={
          otherLabels.length > 0
            ? t('map.filter.summary', {
                firstLabel,
                otherCount: otherLabels.length,
              })
            : firstLabel
        }
        aria-label={
          hasSelection
            ? t('map.filter.selection', {
                title,
                labels: selectedLabels.join(', '),
              })
            : title
        }
        isSelected={hasSelection}
        isDropdown
        isFloating={isFloating}
        onPress={() => setIsOpen(true)}
      />
      <MultiOptionSheet
        {...sheetProps}
        searchPlaceholder={isSearchable ? searchPlaceholder : undefined}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
