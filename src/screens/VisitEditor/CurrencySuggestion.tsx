import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useDiaryState } from '../../store/DiaryContext';
import { getLatestCurrency } from '../../store/queries/visits';
import { useVisitQuery } from '../../store/useVisitQuery';

interface CurrencySuggestionProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** Offers the latest visit's currency in place of the default, as on a trip. Renders nothing if they are the same. */
export function CurrencySuggestion({
  selectedCode,
  onSelect,
}: CurrencySuggestionProps) {
  const { t } = useTranslation();
  const defaultCode = useDiaryState(state => state.settings.currency);
  const result = useVisitQuery(getLatestCurrency);
  const code = result.status === 'success' ? result.data : null;
  if (code === null || code === defaultCode || selectedCode !== defaultCode) {
    return null;
  }
  return (
    <ChipRow layout="wrap">
      <Chip
        label={t('visitEditor.currency.useLatest', { code })}
        onPress={() => onSelect(code)}
      />
    </ChipRow>
  );
}
