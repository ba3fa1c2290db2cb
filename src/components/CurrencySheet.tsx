import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useDiaryState } from '../store/DiaryContext';
import { OptionSheet } from './overlays/OptionSheet';

const COMMON_CODES = ['USD', 'EUR', 'GBP'];

interface CurrencySheetProps {
  isOpen: boolean;
  /** An ISO 4217 code. */
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** Picks a currency. The selected, default, local and common ones come first. */
export function CurrencySheet({
  isOpen,
  selectedCode,
  onSelect,
  onClose,
}: CurrencySheetProps) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const defaultCode = useDiaryState(state => state.settings.currency);

  const options = useMemo(() => {
    const namesByCode = new Map<string, string>(
      Object.entries(t('currencies', { returnObjects: true })),
    );
    const leadingCodes = [defaultCode, locale.getCurrency(), ...COMMON_CODES];
    const codes = new Set([
      selectedCode,
      ...leadingCodes.filter(code => namesByCode.has(code)),
      ...namesByCode.keys(),
    ]);
    return [...codes].map(code => ({
      value: code,
      label: namesByCode.get(code) ?? code,
      description: code,
    }));
  }, [t, locale, defaultCode, selectedCode]);

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('visitEditor.currency.title')}
      searchPlaceholder={t('visitEditor.currency.search')}
      options={options}
      value={selectedCode}
      onChange={onSelect}
    />
  );
}
