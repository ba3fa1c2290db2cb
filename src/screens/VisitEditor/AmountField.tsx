import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { CurrencySheet } from '../../components/CurrencySheet';
import { TextField } from '../../components/TextField';
import {
  MAX_AMOUNT,
  toAmountText,
  type AmountError,
} from '../../domain/parseAmount';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { CurrencySuggestion } from './CurrencySuggestion';
import type { VisitFormControl } from './useVisitForm';

const EXAMPLE_AMOUNT = 1250;

interface AmountFieldProps {
  control: VisitFormControl;
  isNewVisit: boolean;
}

export function AmountField({ control, isNewVisit }: AmountFieldProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const decimalSeparator = useServices().locale.getDecimalSeparator();
  const { field, fieldState } = useController({ control, name: 'spent' });
  const { field: currencyField } = useController({ control, name: 'currency' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const errorCode = fieldState.error?.message as AmountError | undefined;

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('visitEditor.amount.label')}
        placeholder={toAmountText(0, decimalSeparator)}
        inputMode="decimal"
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={
          errorCode &&
          t(`visitEditor.amount.${errorCode}`, {
            limit: formatAmount(MAX_AMOUNT, currencyField.value),
            example: toAmountText(EXAMPLE_AMOUNT, decimalSeparator),
          })
        }
        trailing={
          <Chip
            label={currencyField.value}
            aria-label={t('visitEditor.currency.label', {
              code: currencyField.value,
            })}
            isDropdown
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isNewVisit && (
        <CurrencySuggestion
          selectedCode={currencyField.value}
          onSelect={currencyField.onChange}
        />
      )}
      <CurrencySheet
        isOpen={isSheetOpen}
        selectedCode={currencyField.value}
        onSelect={currencyField.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
