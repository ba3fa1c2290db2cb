import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { OptionSheet } from './overlays/OptionSheet';

interface YearChipProps<Year> {
  /** Null stands for all time. */
  years: readonly Year[];
  year: Year;
  onChange: (year: Year) => void;
}

/** Shows the selected year and opens a sheet to pick another. */
export function YearChip<Year extends number | null>({
  years,
  year,
  onChange,
}: YearChipProps<Year>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const formatYear = (value: Year) =>
    value === null ? t('stats.allTime') : String(value);
  return (
    <>
      <Chip
        label={formatYear(year)}
        aria-label={t('stats.yearLabel', { year: formatYear(year) })}
        isDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('stats.year')}
        options={years.map(value => ({ value, label: formatYear(value) }))}
        value={year}
        onChange={onChange}
      />
    </>
  );
}
